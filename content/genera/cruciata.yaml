scientific_name: Cruciata
family: Rubiaceae
common_names:
  de: Kreuzlabkräuter
  en: Crossworts
intro:
  de: >-
    Die kleine eurasische Gattung wurde von Galium abgetrennt. Ihre gelbgrünen Triebe blühen schon
    im Frühling und bleiben bis zur Spitze gleichmäßig beblättert. In jedem Büschel stehen zwittrige
    und männliche Blüten beisammen.
  en: >-
    This small Eurasian genus was split from Galium. Its yellow-green shoots flower as early as
    spring and stay evenly leafy to the tip. Bisexual and male flowers stand together in each
    cluster.
features:
  - organ: leaf
    de: Blätter stets zu viert im Quirl
    en: Leaves always four to a whorl
  - organ: flower
    de: Blüten gelb, nur blattachselständig, kürzer als die Blätter
    en: Flowers yellow, only in the axils, shorter than the leaves
