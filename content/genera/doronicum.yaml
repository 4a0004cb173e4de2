scientific_name: Doronicum
family: Asteraceae
common_names:
  de: Gämswurzen
  en: Leopard's-banes
intro:
  de: >-
    Gebirgsstauden Europas und Asiens mit großen gelben Köpfen; einige sind beliebte Frühlingsblumen
    in Gärten. Die alpinen Arten wachsen im Schutt und werden nach Grundblättern, Randbehaarung
    und Gestein unterschieden.
  en: >-
    Mountain perennials of Europe and Asia with large yellow heads, some of them popular spring
    flowers in gardens. The alpine species grow in scree and are told apart by basal leaves, marginal
    hairs and rock type.
features:
  - organ: leaf
    de: Stängelblätter wechselständig, ungeteilt, umfassend
    en: Stem leaves alternate, undivided, clasping
  - organ: flower
    de: Hüllblätter gleich lang, in zwei bis drei Reihen
    en: Bracts equal in length, in two or three rows
  - organ: flower
    de: Zungen und Scheibe gelb
    en: Rays and disc yellow
