scientific_name: Salicaceae
synonyms: []
common_names:
  de: Weidengewächse
  en: Willow family
intro:
  de: >-
    Bei uns vertreten nur Weiden und Pappeln die Familie, vom hohen Auenbaum bis zum fingerhohen
    Spalierstrauch. Es sind raschwüchsige, lichthungrige Pioniere mit weichem Holz. Ihre winzigen
    Flugsamen bleiben oft nur Tage keimfähig und brauchen offenen, feuchten Boden. Weiden werden
    meist von Insekten bestäubt, Pappeln vom Wind; Bastarde sind in beiden Gattungen häufig.
  en: >-
    Only willows and poplars represent the family here, from tall floodplain trees to finger-high
    espalier shrubs. They are fast-growing, light-hungry pioneers with soft wood. Their tiny airborne
    seeds often stay viable for just days and need bare, moist ground. Willows are mostly pollinated
    by insects and poplars by wind; hybrids are common in both genera.
features:
  - organ: flower
    de: Zweihäusige Gehölze, beide Geschlechter in Kätzchen
    en: Dioecious woody plants, both sexes in catkins
  - organ: fruit
    de: Kapseln mit winzigen Samen mit Haarschopf
    en: Capsules of tiny seeds with a tuft of hairs
  - organ: leaf
    de: Blätter einfach, fast immer wechselständig, sommergrün
    en: Leaves simple, nearly always alternate, deciduous
