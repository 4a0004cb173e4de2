scientific_name: Cytisus
family: Fabaceae
common_names:
  de: Geißklee
  en: Brooms
intro:
  de: >-
    Die dornenlosen Sträucher haben meist grüne Zweige, die einen Teil der Photosynthese übernehmen.
    Die Gattung ist in Süd- und Westeuropa artenreich und schließt heute den früher als Sarothamnus
    abgetrennten Besenginster ein.
  en: >-
    These thornless shrubs mostly have green twigs that take over part of the photosynthesis.
    The genus is rich in species in southern and western Europe and now includes the Broom, once
    separated as Sarothamnus.
features:
  - organ: leaf
    de: Wenigstens die unteren Blätter dreizählig
    en: At least the lower leaves trifoliate
  - organ: flower
    de: Blüten gelb, Kelch zweilippig mit sehr kurzen Zähnen
    en: Flowers yellow, calyx two-lipped with very short teeth
