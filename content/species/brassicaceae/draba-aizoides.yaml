id: 243
scientific_name: Draba aizoides
author: L.
synonyms: []
common_names:
  de: Immergrünes Felsenblümchen
  de_ch: Immergrünes Felsenblümchen
  en: Yellow Whitlowgrass
levels: [L3]
height_cm: [3, 10]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter starr, linealisch, kammartig bewimpert, in kugeligen Rosetten
    en: Leaves stiff, linear, fringed with bristles, in rounded rosettes
  - organ: flower
    de: Blüten goldgelb, vierzählig, auf blattlosem, kahlem Schaft
    en: Flowers golden, four-petalled, on a leafless, hairless stalk
morphology:
  de: >-
    Die dichten, halbkugeligen Rosetten schließen sich zu kleinen Polstern zusammen. Ihre ledrigen,
    linealischen Blätter sind gekielt und am Rand mit steifen weißen Borsten besetzt. Auf kahlem,
    blattlosem Schaft steht eine gedrängte Traube goldgelber Kreuzblüten. Die flachen, elliptischen
    Schötchen laufen in einen deutlichen Griffel aus.
  en: >-
    Dense, hemispherical rosettes combine into small cushions. Their leathery, linear leaves are
    keeled and edged with stiff white bristles. A crowded raceme of golden flowers stands on a
    hairless, leafless stalk. The flat, elliptic fruits are tipped with a distinct style.
facts:
  de: >-
    Die Knospen werden schon im Herbst angelegt, sodass es an Jurafelsen bereits im März blühen
    kann. Seine dürren Fruchtstände streuen die Samen als Wintersteher erst über dem Schnee aus.
  en: >-
    The buds are formed in autumn, so on Jura cliffs it can flower as early as March. Its dry
    fruiting stalks remain standing and scatter their seeds over the winter snow.
traits:
  plant_group: [herb]
  growth_form: [rosette, cushion]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [silicle]
  fruit_shape: [flat, egg]
  fruit_appendage: [beak]
  habitat: [rock, alpine_grassland, scree]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
