id: 259
scientific_name: Epilobium palustre
author: L.
synonyms: []
common_names:
  de: Sumpf-Weidenröschen
  de_ch: Sumpf-Weidenröschen
  en: Marsh Willowherb
levels: [SILVER]
height_cm: [15, 60]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter schmal, ganzrandig, am Rand umgerollt
    en: Leaves narrow, entire, rolled under at the edge
  - organ: flower
    de: Blüten klein, blassrosa, nickend, mit keuliger Narbe
    en: Flowers small, pale pink, nodding, with a club-shaped stigma
morphology:
  de: >-
    Die schlanke Pflanze hat einen runden, oben kurz flaumigen Stängel ohne erhabene Leisten.
    Ihre lineal-lanzettlichen, sitzenden Blätter sind ungezähnt und größtenteils gegenständig.
    Die wenigen blassrosa bis weißlichen Blüten nicken anfangs; ihre Narbe ist ungeteilt. Am Grund
    entspringen fadendünne Ausläufer, die in einer zwiebelartigen Knospe enden.
  en: >-
    This slender plant has a round stem, shortly downy above and without raised lines. Its linear-lanceolate,
    sessile leaves are untoothed and mostly opposite. The few pale pink to whitish flowers nod
    at first, and their stigma is undivided. Thread-thin runners ending in a bulb-like bud arise
    at the base.
facts:
  de: >-
    Die Art wächst vereinzelt zwischen Seggen und Moosen in kalkarmen Flach- und Quellmooren und
    verschwindet bei Entwässerung. Im Herbst stirbt die Mutterpflanze ab; nur die Endknospen der
    Ausläufer überwintern.
  en: >-
    It grows scattered among sedges and mosses in lime-poor fens and flushes and vanishes with
    drainage. The parent plant dies in autumn, and only the end buds of the runners overwinter.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding, upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire, rolled]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [wetland, bog]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
