scientific_name: Senecio
family: Asteraceae
common_names:
  de: Greiskräuter
  en: Ragworts and groundsels
intro:
  de: >-
    Mit über tausend Arten eine der größten Pflanzengattungen, auch Kreuzkräuter genannt. Die
    heimischen blühen gelb und enthalten lebergiftige Pyrrolizidinalkaloide. Ein Teil, darunter
    das Jakobs-Greiskraut, wird heute oft als Jacobaea abgetrennt.
  en: >-
    With over a thousand species, this is one of the largest plant genera. Ours have yellow flowers
    and contain pyrrolizidine alkaloids toxic to the liver. Some, including Common Ragwort, are
    now often separated as Jacobaea.
features:
  - organ: flower
    de: Hüllblätter einreihig, am Grund mit kleiner Außenhülle
    en: Bracts in one row, with a few small outer ones
  - organ: leaf
    de: Blätter wechselständig, ohne Milchsaft
    en: Leaves alternate, without milky sap
  - organ: fruit
    de: Früchte walzlich, mit weichem Haarpappus
    en: Fruits cylindrical, with a soft pappus of hairs
