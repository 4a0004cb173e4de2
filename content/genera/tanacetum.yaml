scientific_name: Tanacetum
family: Asteraceae
common_names:
  de: Rainfarn und Straußmargeriten
  en: Tansies
intro:
  de: >-
    Meist stark riechende Stauden mit gefiedertem Laub, deren Vielfalt in Vorderasien am größten
    ist. Neben dem zungenlosen Rainfarn gehören weißstrahlige Arten wie das Mutterkraut dazu.
    Früher standen sie in der Gattung Chrysanthemum.
  en: >-
    Mostly strong-smelling perennials with pinnate foliage, most diverse in south-west Asia. Besides
    rayless Tansy they include white-rayed species such as Feverfew. They were formerly placed
    in the genus Chrysanthemum.
features:
  - organ: flower
    de: Köpfchen in Doldenrispen, ohne Spreublätter
    en: Heads in corymbs, without receptacle scales
  - organ: leaf
    de: Blätter gefiedert, mit flächigen, gesägten Abschnitten
    en: Leaves pinnate, with flat, serrate segments
  - organ: fruit
    de: Früchte mit kurzem Krönchen statt Haaren
    en: Fruits with a short crown instead of hairs
