scientific_name: Grossulariaceae
synonyms: []
common_names:
  de: Stachelbeergewächse
  en: Gooseberry family
intro:
  de: >-
    Die einzige Gattung Ribes wurde früher zu den Steinbrechgewächsen gerechnet, ihren nächsten
    Verwandten. Es sind niedrige Sträucher der Auen, Schluchten und Bergwälder, die sehr früh
    austreiben. An den kleinen Blüten fällt vor allem der Kelch auf, während die Kronblätter schuppenartig
    bleiben. Mehrere Arten werden seit dem späten Mittelalter in Gärten gezogen.
  en: >-
    The only genus, Ribes, was formerly included in the saxifrages, its closest relatives. These
    are low shrubs of floodplains, ravines and mountain woods that come into leaf very early.
    In the small flowers it is mainly the calyx that shows, the petals remaining scale-like. Several
    species have been grown in gardens since the late Middle Ages.
features:
  - organ: leaf
    de: Sträucher mit wechselständigen, handförmig gelappten Blättern
    en: Shrubs with alternate, palmately lobed leaves
  - organ: flower
    de: Blüten fünfzählig, Kelchblätter größer als die Kronblätter
    en: Flowers five-parted, sepals larger than the petals
  - organ: fruit
    de: Vielsamige, unterständige Beere mit Kelchrest
    en: Many-seeded inferior berry with calyx remains
