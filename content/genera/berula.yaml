scientific_name: Berula
family: Apiaceae
common_names:
  de: Berle
  en: Lesser water-parsnips
intro:
  de: >-
    Sumpf- und Wasserpflanzen, die früher zur Gattung Merk, Sium, gezählt wurden. Die einzige
    europäische Art lebt in Bächen und Gräben, wo sie untergetaucht wie auch über dem Wasser wachsen
    kann.
  en: >-
    Marsh and water plants formerly included in the genus Sium. The only European species lives
    in streams and ditches, where it can grow both submerged and above the water.
features:
  - organ: leaf
    de: Blätter einfach gefiedert, auch unter Wasser
    en: Leaves once pinnate, even under water
  - organ: flower
    de: Dolden blattgegenständig, mit laubiger Hülle
    en: Umbels opposite the leaves, with leafy bracts
