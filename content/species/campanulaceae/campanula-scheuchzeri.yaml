id: 124
scientific_name: Campanula scheuchzeri
author: Vill.
synonyms: []
common_names:
  de: Scheuchzers Glockenblume
  de_ch: Scheuchzers Glockenblume
  en: Scheuchzer's Bellflower
levels: [L3]
height_cm: [5, 30]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Eine bis wenige große, dunkelviolette Glocken, Knospen nickend
    en: One to few large, dark violet bells, buds nodding
  - organ: leaf
    de: Stängelblätter schmal, am Grund bewimpert
    en: Stem leaves narrow, fringed with hairs at the base
morphology:
  de: >-
    Die locker rasig wachsende Art hat aufsteigende Stängel, die kahl oder nur auf den Kanten
    behaart sind. Die lineal-lanzettlichen Stängelblätter sitzen und tragen am Grund feine Wimpern.
    Meist steht nur eine, seltener bis fünf Blüten an der Spitze. Die weite, dunkel blauviolette
    Krone wird 1,5–2,5 cm lang und nickt schon als Knospe.
  en: >-
    This loosely tufted species has ascending stems that are hairless or hairy only along the
    angles. The linear-lanceolate stem leaves are sessile and finely fringed at the base. There
    is usually one flower at the top, less often up to five. The wide, dark violet-blue corolla
    is 1.5–2.5 cm long and nods even in bud.
facts:
  de: >-
    Sie löst die Rundblättrige Glockenblume in Bergwiesen und alpinen Rasen ab, mit weniger, aber
    größeren und dunkleren Blüten. Ihr Name ehrt die Zürcher Naturforscherfamilie Scheuchzer,
    die um 1700 die Alpen bereiste.
  en: >-
    It takes over from the Harebell in mountain meadows and alpine turf, with fewer but larger
    and darker flowers. Its name honours the Scheuchzers, naturalists of Zurich who explored the
    Alps around 1700.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [bell]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [20_to_40_mm, 10_to_20_mm]
  inflorescence: [solitary, raceme]
  inflorescence_outline: [single, spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, in_lines]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, meadow]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
