scientific_name: Aphanes
family: Rosaceae
common_names:
  de: Ackerfrauenmantel
  en: Parsley-pierts
intro:
  de: >-
    Die winzigen Einjährigen wachsen auf Äckern und offenen Sandböden und werden leicht übersehen.
    Sie stehen dem Frauenmantel so nahe, dass manche Floren beide Gattungen unter Alchemilla vereinen.
  en: >-
    These tiny annuals grow in arable fields and on open sand and are easily overlooked. They
    are so close to the lady's-mantles that some floras unite both genera under Alchemilla.
features:
  - organ: flower
    de: Blütenknäuel den Blättern gegenüber, nur ein Staubblatt
    en: Flower clusters opposite the leaves, only one stamen
  - organ: habit
    de: Einjährig, mit kleinen, dreispaltigen Blättern
    en: Annual, with small, three-cleft leaves
