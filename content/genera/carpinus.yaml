scientific_name: Carpinus
family: Betulaceae
common_names:
  de: Hainbuche
  en: Hornbeams
intro:
  de: >-
    Die meisten Arten dieser schattenverträglichen Hartholzbäume wachsen in Ostasien, bei uns
    nur eine. Anders als bei Hasel, Birke und Hopfenbuche überwintern die männlichen Kätzchen
    geschützt in den Knospen.
  en: >-
    Most species of these shade-tolerant hardwood trees grow in eastern Asia, and only one here.
    Unlike those of hazel, birch and hop-hornbeam, the male catkins overwinter protected inside
    the buds.
features:
  - organ: fruit
    de: Nüsschen offen an flachem, dreilappigem Hochblatt
    en: Nutlet exposed on a flat, three-lobed bract
  - organ: stem
    de: Stamm glatt, grau und wulstig
    en: Trunk smooth, grey and fluted
