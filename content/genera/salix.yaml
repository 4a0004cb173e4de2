scientific_name: Salix
family: Salicaceae
common_names:
  de: Weide
  en: Willows
intro:
  de: >-
    Rund dreißig Arten wachsen bei uns, von der Flussaue bis ins Schneetälchen. Da Blüten und
    ausgewachsene Blätter selten zugleich vorliegen, bestimmt man meist nach Sommerblättern normaler
    Triebe und meidet untypische Stockausschläge.
  en: >-
    About thirty species grow here, from floodplain to snowbed. As flowers and mature leaves are
    rarely present together, they are usually named from summer leaves of normal shoots, avoiding
    untypical stump sprouts.
features:
  - organ: stem
    de: Knospen mit einer einzigen, kapuzenartigen Schuppe
    en: Buds with a single, hood-like scale
  - organ: flower
    de: Meist aufrechte Kätzchen mit Nektar und ganzrandigen Tragblättern
    en: Mostly upright catkins with nectar and entire scales
  - organ: leaf
    de: Blätter meist kurz gestielt, nie gelappt
    en: Leaves mostly short-stalked, never lobed
