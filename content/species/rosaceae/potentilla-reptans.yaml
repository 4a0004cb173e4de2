id: 570
scientific_name: Potentilla reptans
author: L.
synonyms: []
common_names:
  de: Kriechendes Fingerkraut
  de_ch: Kriechendes Fingerkraut
  en: Creeping Cinquefoil
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Meterlange, an den Knoten wurzelnde Ausläufer
    en: Metre-long runners rooting at the nodes
  - organ: leaf
    de: Blätter lang gestielt, fünfzählig gefingert, beiderseits grün
    en: Leaves long-stalked, five-fingered, green on both sides
morphology:
  de: >-
    Die oft roten Stängel kriechen bis über einen Meter weit und schlagen an den Knoten Wurzeln.
    Alle Blätter sind lang gestielt und in fünf, selten sieben fast ringsum gesägte, spärlich
    behaarte Blättchen geteilt. Die goldgelben, rund zwei Zentimeter breiten Blüten mit fünf herzförmigen
    Kronblättern stehen einzeln auf langen Stielen.
  en: >-
    The often red stems creep for a metre or more and strike root at the nodes. All leaves are
    long-stalked and divided into five, rarely seven, sparsely hairy leaflets, serrate nearly
    all round. The golden flowers, about two centimetres wide with five heart-shaped petals, stand
    singly on long stalks.
facts:
  de: >-
    Mit seinen Ausläufern erobert es in einem Sommer mehrere Quadratmeter Wegrand, Schotter oder
    Gartenbeet. Jede Tochterrosette verankert sich mit einer eigenen Pfahlwurzel und lässt sich
    darum kaum ausreißen.
  en: >-
    Its runners can conquer several square metres of verge, ballast or flower bed in one summer.
    Each daughter rosette anchors itself with its own taproot and is therefore very hard to pull
    up.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate]
  leaf_division: [digitate]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [5_to_9]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [ruderal, meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
