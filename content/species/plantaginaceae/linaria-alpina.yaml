id: 423
scientific_name: Linaria alpina
author: (L.) Mill.
synonyms: []
common_names:
  de: Alpen-Leinkraut
  de_ch: Alpen-Leinkraut
  en: Alpine Toadflax
levels: [L3]
height_cm: [5, 15]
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
    de: Blüten violett mit meist orangem Gaumen und langem Sporn
    en: Flowers violet, usually with an orange palate, long-spurred
  - organ: leaf
    de: Blätter blaugrün, fleischig, schmal, zu drei bis vier quirlig
    en: Leaves blue-green, fleshy, narrow, in whorls of three to four
morphology:
  de: >-
    Zahlreiche kahle, bereifte Stängel liegen dem Geröll locker auf und richten sich nur an den
    Enden auf. Die ganzrandigen Blätter werden etwa 1 cm lang. Die Maskenblüten stehen in kurzen,
    dichten Trauben und messen mit dem Sporn rund 2 cm; manche Pflanzen blühen einfarbig violett.
  en: >-
    Numerous hairless, bloomed stems lie loosely on the stones and turn up only at their ends.
    The entire leaves are about 1 cm long. The snapdragon-like flowers stand in short, dense racemes
    and measure about 2 cm with the spur; some plants have plain violet flowers.
facts:
  de: >-
    Als Schuttüberkriecher legt es seine Triebe über bewegliches Geröll, während die Wurzel in
    der Tiefe Halt findet. Flüsse schwemmen die Samen auf Kiesbänke des Vorlands. Der orange Gaumen
    täuscht Hummeln reichlich Pollen vor.
  en: >-
    A scree creeper, it drapes its shoots over shifting stones while the root holds fast deep
    down. Rivers wash the seeds on to lowland gravel bars. The orange palate fools bumblebees
    into expecting plentiful pollen.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [long]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [closed_throat]
  leaf_arrangement: [whorled]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [scree]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
