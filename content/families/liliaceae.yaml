scientific_name: Liliaceae
synonyms: []
common_names:
  de: Liliengewächse
  en: Lily family
intro:
  de: >-
    Einst umfasste die Familie fast alle Einkeimblättrigen mit sechs bunten Perigonblättern und
    oberständigem Fruchtknoten. Heute ist sie auf etwa 700 Arten der Nordhalbkugel beschränkt,
    darunter Lilien, Tulpen, Gelbsterne und Schachblumen. Ältere Floren führen hier noch Lauch,
    Maiglöckchen, Germer und Zeitlose, die nun zu anderen Familien gehören.
  en: >-
    The family once took in nearly all monocots with six coloured tepals and a superior ovary.
    Today it is limited to about 700 species of the northern hemisphere, including lilies, tulips,
    gageas and fritillaries. Older floras still list onions, Lily-of-the-valley, false-helleborine
    and Meadow Saffron here, all now in other families.
features:
  - organ: flower
    de: Sechs freie, oft große oder gefleckte Perigonblätter
    en: Six free tepals, often large or spotted
  - organ: flower
    de: Sechs Staubblätter, Fruchtknoten oberständig, höchstens ein Griffel
    en: Six stamens, ovary superior, at most one style
  - organ: habit
    de: Zwiebelpflanzen mit beblättertem Stängel
    en: Bulbous plants with leaves on the stem
  - organ: fruit
    de: Kapsel mit braunen, oft flachen Samen
    en: Capsule with brown, often flat seeds
