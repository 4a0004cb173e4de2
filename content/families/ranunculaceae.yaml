scientific_name: Ranunculaceae
synonyms: []
common_names:
  de: Hahnenfußgewächse
  en: Buttercup family
intro:
  de: >-
    Die rund 2500 Arten sind überwiegend Stauden der kühleren Nordhalbkugel. Ihre Blüten reichen
    von einfachen Schalen bis zu Helmen und Spornen, behalten aber viele freie Staubblätter und
    meist freie Fruchtblätter. Fast alle sind giftig. Von ähnlichen Rosengewächsen unterscheiden
    sie sich durch das Fehlen von Außenkelch, Blütenbecher und meist auch Nebenblättern.
  en: >-
    The roughly 2,500 species are mainly perennials of the cooler northern hemisphere. Their flowers
    range from simple bowls to hoods and spurs, but keep many free stamens and mostly free carpels.
    Nearly all are poisonous. They differ from similar members of the rose family in lacking an
    epicalyx, a floral cup and usually stipules.
features:
  - organ: flower
    de: Viele freie Staubblätter, kein Außenkelch
    en: Many free stamens, no epicalyx
  - organ: flower
    de: Meist mehrere bis viele freie, oberständige Fruchtblätter
    en: Usually several to many free, superior carpels
  - organ: leaf
    de: Blätter meist wechselständig, geteilt, ohne Nebenblätter
    en: Leaves mostly alternate, divided, without stipules
  - organ: fruit
    de: Bälge oder ein Köpfchen aus Nüsschen
    en: Follicles or a head of achenes
