id: 117
scientific_name: Campanula barbata
author: L.
synonyms: []
common_names:
  de: Bärtige Glockenblume
  de_ch: Bärtige Glockenblume
  en: Bearded Bellflower
levels: [L3]
height_cm: [10, 40]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Hellblaue Glocken, Zipfel innen lang behaart
    en: Pale blue bells, lobes long-haired inside
  - organ: flower
    de: Kelchbuchten mit zurückgeschlagenen Anhängseln
    en: Reflexed appendages between the calyx lobes
morphology:
  de: >-
    Die rauhaarige Pflanze hat eine Rosette länglich lanzettlicher, fast ganzrandiger, oft welliger
    Blätter und nur wenige kleine Stängelblätter. Zwei bis zwölf nickende Blüten stehen in einer
    einseitswendigen Traube. Die 2–3 cm lange, blassblaue Krone trägt an den Zipfeln einen weißen
    Bart; zwischen den Kelchzipfeln sitzen herabgeschlagene Läppchen.
  en: >-
    This rough-haired plant has a rosette of oblong-lanceolate, nearly entire, often wavy leaves
    and only a few small stem leaves. Two to twelve nodding flowers stand in a one-sided raceme.
    The pale blue corolla, 2–3 cm long, has a white beard on its lobes, and small flaps are folded
    back between the sepals.
facts:
  de: >-
    Mit Arnika und Borstgras zeigt sie saure, magere Bergweiden an. Der Bart soll kriechende Nektardiebe
    fernhalten, während kleine Insekten die Glocken als Nachtquartier nutzen. Weiße Exemplare
    sind nicht selten.
  en: >-
    With Arnica and Mat-grass it indicates acid, unfertilised mountain pasture. The beard is thought
    to keep out crawling nectar thieves, while small insects use the bells as night shelters.
    White plants are not rare.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [blue]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle, spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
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
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
