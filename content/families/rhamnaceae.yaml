scientific_name: Rhamnaceae
synonyms: []
common_names:
  de: Kreuzdorngewächse
  en: Buckthorn family
intro:
  de: >-
    Die heimischen Kreuzdorngewächse sind Sträucher, deren kleine, grünliche Blüten leicht übersehen
    werden. Mit der Lupe erkennt man ihr Kennzeichen: Die Staubblätter stehen vor den winzigen
    Kronblättern statt zwischen ihnen. Die schwarzen Früchte sind für Menschen giftig und werden
    von Vögeln verbreitet. Die Raupen des Zitronenfalters fressen nur an dieser Familie.
  en: >-
    The native buckthorns are shrubs whose small, greenish flowers are easily overlooked. A lens
    reveals their hallmark: the stamens stand in front of the tiny petals instead of between them.
    The black fruits are poisonous to people and are spread by birds. Caterpillars of the Brimstone
    feed on this family alone.
features:
  - organ: flower
    de: Blüten klein, grünlich, vier- oder fünfzählig, in Achselbüscheln
    en: Flowers small, greenish, four- or five-parted, in axillary clusters
  - organ: flower
    de: Staubblätter stehen vor den winzigen Kronblättern
    en: Stamens stand in front of the tiny petals
  - organ: fruit
    de: Sträucher mit schwarzen, mehrkernigen Steinfrüchten
    en: Shrubs with black, several-stoned drupes
