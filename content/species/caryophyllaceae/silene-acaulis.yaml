id: 696
scientific_name: Silene acaulis
author: (L.) Jacq.
synonyms: []
common_names:
  de: Stängelloses Leimkraut
  de_ch: Kalk-Polsternelke
  en: Moss Campion
levels: [L3]
height_cm: [1, 5]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Dichte, hellgrüne Flachpolster
    en: Dense, flat, bright green cushions
  - organ: flower
    de: Blüten rosa, einzeln, kurz gestielt, mit freien Kronblättern
    en: Flowers pink, solitary, short-stalked, with free petals
  - organ: leaf
    de: Blätter pfriemlich, gegenständig, am Rand bewimpert
    en: Leaves awl-shaped, opposite, fringed at the edge
morphology:
  de: >-
    Über einer langen Pfahlwurzel wölbt sich ein festes, moosähnliches Polster aus dicht beblätterten
    Trieben. Die lineal-pfriemlichen Blätter sind am Rand kurz bewimpert. Jeder Trieb trägt höchstens
    eine kurz gestielte, rosa bis purpurne Blüte mit leicht ausgerandeten Kronblättern, drei Griffeln
    und kahlem, meist rötlichem, verwachsenem Kelch.
  en: >-
    A firm, moss-like cushion of densely leafy shoots swells above a long taproot. The linear,
    awl-shaped leaves are shortly fringed. Each shoot carries at most one short-stalked, pink
    to magenta flower with slightly notched petals, three styles and a hairless, usually reddish,
    fused calyx.
facts:
  de: >-
    Große Polster können über hundert Jahre alt sein und sind in der Sonne deutlich wärmer als
    die Luft. Oft blüht ihre Südseite zuerst, was der Art den Beinamen Kompasspflanze eintrug.
  en: >-
    Large cushions can be over a century old and in sunshine are much warmer than the air. Their
    south side often flowers first, which has earned the species the nickname compass plant.
traits:
  plant_group: [herb]
  growth_form: [cushion]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [dioecious, bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, needle]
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
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland, rock, scree]
  altitude: [alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
