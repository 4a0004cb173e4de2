id: 702
scientific_name: Silene vulgaris
author: (Moench) Garcke
synonyms: [Silene inflata, Silene cucubalus]
common_names:
  de: Taubenkropf-Leimkraut
  de_ch: Klatschnelke
  en: Bladder Campion
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 60]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kelch kahl, ballonartig aufgeblasen, netzadrig
    en: Calyx hairless, inflated like a balloon, net-veined
  - organ: leaf
    de: Blätter blaugrün, kahl, spitz eilanzettlich
    en: Leaves blue-green, hairless, pointed ovate-lanceolate
morphology:
  de: >-
    Meist kahle, bläulich bereifte und nicht klebrige Staude mit eilanzettlichen Blattpaaren.
    Die leicht nickenden Blüten stehen in lockeren Gabeln. Ihr bleicher, oft rötlicher Kelch ist
    stark aufgeblasen und von zwanzig netzig verbundenen Nerven durchzogen. Aus ihm ragen tief
    zweiteilige weiße Kronblätter und drei lange Griffel hervor.
  en: >-
    A usually hairless, glaucous, non-sticky perennial with pairs of ovate-lanceolate leaves.
    The slightly nodding flowers are borne in loose forks. Their pale, often reddish calyx is
    strongly inflated and crossed by twenty veins linked in a network. Deeply two-lobed white
    petals and three long styles project from it.
facts:
  de: >-
    Kinder lassen die zugehaltenen Kelche auf dem Handrücken knallen, daher «Klatschnelke». Der
    tief wurzelnde Rohbodenpionier wird von Nachtfaltern bestäubt; Hummeln beißen den Kelch oft
    seitlich auf.
  en: >-
    Children pinch the calyces shut and pop them on the back of the hand. This deep-rooted pioneer
    of raw soil is pollinated by moths, while bumblebees often bite in from the side.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [salver]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [inflated, fused]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [meadow, ruderal, scree]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
