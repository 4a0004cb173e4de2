scientific_name: Polygonaceae
synonyms: []
common_names:
  de: Knöterichgewächse
  en: Knotweed family
intro:
  de: >-
    Zu den rund 1200 Arten gehören Ampfer, Knöteriche, Rhabarber und Buchweizen. Auch ohne Blüten
    verrät sie die Ochrea, eine aus den Nebenblättern gebildete Röhre über jedem Knoten. Viele
    enthalten Oxalsäure und Gerbstoffe und laufen rot an. Bei uns wachsen sie vor allem auf nährstoffreichen,
    gestörten oder nassen Böden.
  en: >-
    The roughly 1,200 species include docks, knotweeds, rhubarb and buckwheat. Even without flowers
    they are given away by the ochrea, a tube formed from the stipules above each node. Many contain
    oxalic acid and tannins and become flushed with red. Here they grow chiefly on fertile, disturbed
    or wet ground.
features:
  - organ: stem
    de: Stängel knotig, mit häutiger, röhriger Nebenblattscheide
    en: Stem knotted, with a membranous, tubular stipular sheath
  - organ: leaf
    de: Blätter wechselständig, ungeteilt, jung nach unten eingerollt
    en: Leaves alternate, simple, rolled backwards when young
  - organ: flower
    de: Blüten klein, mit einfacher, vier- bis sechsteiliger Hülle
    en: Flowers small, with a single perianth of four to six parts
  - organ: fruit
    de: Dreikantige oder linsenförmige Nuss
    en: Three-sided or lens-shaped nut
