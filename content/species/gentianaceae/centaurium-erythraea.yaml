id: 175
scientific_name: Centaurium erythraea
author: Rafn
synonyms: [Centaurium umbellatum, Erythraea centaurium]
common_names:
  de: Echtes Tausendgüldenkraut
  de_ch: Echtes Tausendgüldenkraut
  en: Common Centaury
levels: [SILVER]
height_cm: [10, 40]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Rosa Sternblüten mit enger Röhre, in flacher Trugdolde
    en: Starry pink flowers with a narrow tube, in a flat-topped cyme
  - organ: leaf
    de: Grundrosette; Stängelblätter gegenständig, längsnervig, kahl
    en: Basal rosette; stem leaves opposite, parallel-veined, hairless
morphology:
  de: >-
    Über einer Rosette verkehrt eiförmiger Blätter steht ein vierkantiger Stängel, der sich erst
    oben gabelig verzweigt. Die sitzenden, länglichen Stängelblätter haben drei bis fünf Nerven.
    Die fast ungestielten, gut 1 cm breiten Blüten sind fünfzipflig; ihre gelben Staubbeutel drehen
    sich nach dem Stäuben schraubig ein.
  en: >-
    A square stem, forking only near the top, stands above a rosette of obovate leaves. The sessile,
    oblong stem leaves have three to five veins. The almost stalkless flowers, a little over 1
    cm wide, have five lobes; their yellow anthers twist into spirals after shedding pollen.
facts:
  de: >-
    Es besiedelt sonnige Waldschläge und lückige, wechselfrische Magerrasen und öffnet sich nur
    bei Wärme und Licht. Der Name des Kentauren Chiron wurde als centum aurei, hundert Goldstücke,
    missdeutet und im Deutschen auf tausend gesteigert.
  en: >-
    It colonises sunny clearings and open, seasonally moist grassland, opening only in warmth
    and light. Named after the centaur Chiron, it was misread as centum aurei, a hundred gold
    coins, which German inflated to a thousand.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial, annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme, corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [elliptic, obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest_edge, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
