id: 448
scientific_name: Lysimachia nummularia
author: L.
synonyms: []
common_names:
  de: Pfennig-Gilbweiderich
  de_ch: Pfennigkraut
  en: Creeping-Jenny
levels: [BRONZE, SILVER]
height_cm: [2, 5]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter fast kreisrund, paarweise flach am Boden liegend
    en: Leaves almost circular, lying flat on the ground in pairs
  - organ: flower
    de: Gelbe Schalenblüten um 2 cm, Kelchzipfel herzförmig
    en: Cupped yellow flowers about 2 cm, calyx lobes heart-shaped
morphology:
  de: >-
    Die kahlen, kaum verzweigten Stängel kriechen bis einen halben Meter weit und wurzeln an vielen
    Knoten. Ihre kurz gestielten, stumpfen Blätter sind in einer Ebene ausgebreitet. Die sattgelben,
    innen oft fein rot punktierten Blüten stehen einzeln in den mittleren Blattachseln auf kräftigen,
    etwa blattlangen Stielen.
  en: >-
    The hairless, scarcely branched stems creep for up to half a metre and root at many nodes.
    Their short-stalked, blunt leaves are spread in one plane. The rich yellow flowers, often
    finely dotted red inside, stand singly in the middle axils on stout stalks about as long as
    the leaves.
facts:
  de: >-
    In Auen, Gräben und feuchten Rasen vermehrt er sich fast nur durch Sprossstücke, denn Kapseln
    reifen selten. Die Blätter liegen wie aufgereihte Münzen da; lateinisch nummulus ist das kleine
    Geldstück.
  en: >-
    On floodplains, in ditches and damp lawns it spreads almost wholly by stem fragments, since
    capsules seldom ripen. The leaves lie like two rows of coins; Latin nummulus is a small piece
    of money.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [round, elliptic]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [wetland, meadow, forest]
  altitude: [colline, montane]
  soil_moisture: [damp]
  soil_reaction: [neutral]
  light: [half_shade]
