id: 346
scientific_name: Hedera helix
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Efeu
  de_ch: Efeu
  en: Common Ivy
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [50, 2000]
flowering_months: [9, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Beeren und Blätter enthalten giftige Saponine; der Saft kann Hautentzündungen auslösen.
  en: Berries and leaves contain poisonous saponins, and the sap can inflame the skin.
key_features:
  - organ: habit
    de: Immergrün, mit Haftwurzeln kletternd
    en: Evergreen, climbing by clinging roots
  - organ: leaf
    de: Blätter ledrig, drei- bis fünflappig, an Blühtrieben ungelappt
    en: Leaves leathery, three- to five-lobed, unlobed on flowering shoots
  - organ: flower
    de: Gelbgrüne, kugelige Dolden im Herbst
    en: Yellow-green globular umbels in autumn
morphology:
  de: >-
    Die Triebe kriechen am Boden oder klettern mit kurzen Haftwurzeln an Bäumen und Mauern empor.
    Ihre dunkelgrünen, ledrigen Blätter sind eckig gelappt und hell geadert. Im Licht entstehen
    abstehende Blühtriebe mit ei- bis rautenförmigen Blättern und halbkugeligen Dolden fünfzähliger
    Blüten. Die schwarzen Beeren reifen erst im folgenden Frühjahr.
  en: >-
    The shoots creep over the ground or climb trees and walls with short clinging roots. Their
    dark green, leathery leaves are angularly lobed and pale-veined. In good light, spreading
    flowering shoots develop with ovate to diamond-shaped leaves and domed umbels of five-parted
    flowers. The black berries ripen only the following spring.
facts:
  de: >-
    Efeu ist kein Schmarotzer, sondern nutzt Bäume nur als Stütze. Seine späte Blüte versorgt
    Wespen, Schwebfliegen und die Efeu-Seidenbiene, die Beeren ernähren im Spätwinter Drosseln.
    Strenge Fröste begrenzen sein Areal nach Osten.
  en: >-
    Ivy is no parasite and uses trees only for support. Its late flowers feed wasps, hoverflies
    and the Ivy Bee, and the berries sustain thrushes in late winter. Hard frosts limit its range
    to the east.
traits:
  plant_group: [woody]
  growth_form: [climber, creeping]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [umbel]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular, ovate]
  leaf_division: [palmately_lobed, simple]
  foliage_type: [hand_like, oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless, appressed]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest, rock]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [shade, half_shade]
