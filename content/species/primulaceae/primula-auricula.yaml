id: 574
scientific_name: Primula auricula
author: L.
synonyms: [Primula lutea]
common_names:
  de: Alpen-Aurikel
  de_ch: Aurikel
  en: Auricula
levels: [L3]
height_cm: [5, 25]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: The reference lists contact allergy only, not poisoning.
key_features:
  - organ: leaf
    de: Blätter fleischig, glatt, graugrün, mit hellem Knorpelrand
    en: Leaves fleshy, smooth, grey-green, with a pale horny edge
  - organ: flower
    de: Blüten leuchtend gelb mit mehlig weißem Schlundring
    en: Flowers bright yellow with a mealy white throat ring
morphology:
  de: >-
    Ein dicker Wurzelstock verankert die Rosette in der Felsspalte. Die verkehrt eiförmigen Blätter
    sind ganzrandig oder seicht gezähnt und jung mehlig bestäubt. Der kräftige Schaft trägt eine
    Dolde aus vier bis zwölf duftenden, etwa 2 cm breiten Blüten. Der kurze Kelch ist glockig
    und nicht kantig.
  en: >-
    A thick rootstock anchors the rosette in its crevice. The obovate leaves are entire or shallowly
    toothed and dusted with meal when young. The stout stalk bears an umbel of four to twelve
    fragrant flowers about 2 cm across. The short calyx is bell-shaped and not angled.
facts:
  de: >-
    Die geschützte Kalkfelspflanze heißt in der Schweiz auch Flühblümchen und speichert Wasser
    in ihren Blättern. Aus ihrer Kreuzung mit der rot blühenden Primula hirsuta entstanden die
    bunten Gartenaurikeln.
  en: >-
    This protected plant of limestone cliffs stores water in its leaves, whose shape earned it
    the old name Bear's Ear. Its cross with the pink Primula hirsuta gave rise to the many-coloured
    garden auriculas.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [notched]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, glandular]
  leaf_color: [gray, blue_green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [rock, alpine_grassland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
