id: 49
scientific_name: Angelica sylvestris
author: L.
synonyms: []
common_names:
  de: Wald-Engelwurz
  de_ch: Wilde Brustwurz
  en: Wild Angelica
levels: [BRONZE, SILVER]
height_cm: [80, 200]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Der Saft kann im Sonnenlicht Hautentzündungen auslösen; zudem droht Verwechslung mit Geflecktem
    Schierling, Wasserschierling und Riesen-Bärenklau.
  en: >-
    The sap can inflame skin in sunlight, and the plant can be confused with Hemlock, Cowbane
    and Giant Hogweed.
key_features:
  - organ: leaf
    de: Blattscheiden bauchig aufgeblasen, Fiedern eiförmig, gesägt
    en: Sheaths strongly inflated, leaflets ovate and serrate
  - organ: stem
    de: Stängel rund, glatt, bereift, oft purpurn
    en: Stem round, smooth, with a bloom, often purple
  - organ: flower
    de: Halbkugelige Dolden mit 20 bis 40 flaumigen Strahlen
    en: Domed umbels with 20 to 40 downy rays
morphology:
  de: >-
    Der dicke, röhrige Stängel ist weißlich bereift und oft violett überlaufen. Die sehr großen
    Blätter sind zwei- bis dreifach gefiedert, mit eiförmigen, fein gesägten Abschnitten, rinnigem
    Stiel und bauchiger Scheide. Die stark gewölbten Dolden blühen weiß bis rötlich und haben
    viele fädliche Hüllchenblätter. Die flachen Früchte sind breit geflügelt.
  en: >-
    The thick, tubular stem has a whitish bloom and is often flushed violet. The very large leaves
    are two to three times pinnate, with ovate, finely serrate leaflets, a channelled stalk and
    a swollen sheath. The strongly domed umbels are white to pinkish and have many thread-like
    bracteoles. The flat fruits are broadly winged.
facts:
  de: >-
    Die jungen Dolden stecken in den Blattscheiden wie in einer Tüte. Nach einigen Jahren als
    Rosette blüht die Pflanze in Nasswiesen und Auwäldern meist nur einmal und ist dann dicht
    von Fliegen und Käfern besucht.
  en: >-
    The young umbels are packed inside the leaf sheaths as if in a bag. After some years as a
    rosette in wet meadows and riverside woods, the plant usually flowers just once, thronged
    with flies and beetles.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [over_15]
  umbel_bracts: [none, one_or_two]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, triangular]
  leaf_division: [multiply_divided]
  foliage_type: [celery_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, asymmetric]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [wetland, tall_herbs, forest]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [half_shade, sun]
