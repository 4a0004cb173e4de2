id: 301
scientific_name: Gagea lutea
author: (L.) Ker Gawl.
synonyms: [Gagea sylvatica]
common_names:
  de: Wald-Goldstern
  de_ch: Wald-Gelbstern
  en: Yellow Star-of-Bethlehem
levels: [SILVER]
height_cm: [10, 30]
flowering_months: [3, 5]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Gelbe, außen grün gestreifte Sterne in Scheindolde
    en: Yellow stars, green-striped outside, in an umbel
  - organ: leaf
    de: Ein einziges flaches Grundblatt mit Kapuzenspitze
    en: A single flat basal leaf with a hooded tip
morphology:
  de: >-
    Kleine Zwiebelpflanze mit nur einem 5–12 mm breiten, gekielten Grundblatt, das plötzlich in
    eine kapuzenförmige Spitze zusammengezogen ist. Dicht unter dem Blütenstand stehen zwei ungleiche,
    am Rand bewimperte Hochblätter. Die zwei bis sieben Blüten sitzen auf kahlen Stielen und haben
    sechs stumpfe, innen glänzend gelbe Perigonblätter.
  en: >-
    A small bulbous plant with just one keeled basal leaf, 5–12 mm wide and abruptly contracted
    into a hooded tip. Two unequal bracts with fringed margins stand just below the inflorescence.
    The two to seven flowers are on hairless stalks and have six blunt tepals, glossy yellow inside.
facts:
  de: >-
    Der Frühblüher der Auenwälder wächst oft zwischen Lerchensporn und Scharbockskraut. Bei trübem
    Wetter schließen sich die Blüten und sind dann mit ihrer grünen Außenseite kaum zu entdecken.
  en: >-
    This early flower of riverside woods often grows among Corydalis and Lesser Celandine. In
    dull weather the flowers close, and their green backs make them very hard to spot.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [20_to_40_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [round, three_sided]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
