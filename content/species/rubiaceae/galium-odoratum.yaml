id: 308
scientific_name: Galium odoratum
author: (L.) Scop.
synonyms: [Asperula odorata]
common_names:
  de: Waldmeister
  de_ch: Echter Waldmeister
  en: Woodruff
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 30]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: 'Schwach giftig: Cumarin verursacht Kopfschmerzen und kann die Leber belasten.'
  en: 'Mildly poisonous: coumarin causes headaches and can harm the liver.'
key_features:
  - organ: leaf
    de: Blätter zu sechs bis neun in Etagen, welk süß duftend
    en: Leaves six to nine per tier, sweet-scented on wilting
  - organ: flower
    de: Weiße, vierzipflige Blüten mit kurzer Röhre, in endständiger Trugdolde
    en: White, four-lobed, short-tubed flowers in a terminal cyme
  - organ: fruit
    de: Früchte mit hakigen Borsten
    en: Fruits with hooked bristles
morphology:
  de: >-
    Dünne, kriechende Rhizome treiben unverzweigte, glatte, vierkantige Stängel, die nur unter
    den Quirlen einen Haarkranz tragen. Die lanzettlichen, glänzend grünen Blätter sind 2–4 cm
    lang und am Rand etwas rau. Die etwa 5 mm breiten, vierzipfligen Blüten haben eine für die
    Gattung ungewöhnlich deutliche Röhre.
  en: >-
    Thin, creeping rhizomes send up unbranched, smooth, square stems with a ring of hairs only
    beneath each whorl. The lanceolate, glossy green leaves are 2–4 cm long and slightly rough
    at the edge. The four-lobed flowers, about 5 mm wide, have a tube that is unusually distinct
    for the genus.
facts:
  de: >-
    Er überzieht mullreiche Böden in Teppichen und gab dem Waldmeister-Buchenwald den Namen. Der
    Duft nach frischem Heu entsteht erst beim Welken, wenn verletzte Zellen aus einer geruchlosen
    Vorstufe Cumarin freisetzen.
  en: >-
    It carpets mull-rich soils and has given its name to the woodruff beech forest. The scent
    of new-mown hay develops only on wilting, when damaged cells release coumarin from an odourless
    precursor.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [cyme, corymb]
  inflorescence_outline: [spray, plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [hooks]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade]
