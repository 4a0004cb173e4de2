scientific_name: Taraxacum
family: Asteraceae
common_names:
  de: Löwenzahn
  en: Dandelions
intro:
  de: >-
    Weltweit sind über zweitausend Kleinarten beschrieben, die sich meist ohne Befruchtung vermehren
    und zu Sektionen zusammengefasst werden. Neben den allgegenwärtigen Wiesensippen gibt es seltene
    Spezialisten der Moore, Trockenrasen und Schneetälchen.
  en: >-
    More than two thousand microspecies have been described, most reproducing without fertilisation,
    and are grouped into sections. Besides the ubiquitous meadow forms there are rare specialists
    of fens, dry grassland and snowbeds.
features:
  - organ: stem
    de: Röhrig hohler, schuppenloser Schaft mit einem Kopf
    en: Hollow, tubular, scaleless scape with one head
  - organ: fruit
    de: Früchte lang geschnäbelt, Pappus ungefiedert
    en: Fruits long-beaked, pappus simple
