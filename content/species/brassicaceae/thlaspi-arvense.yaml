id: 742
scientific_name: Thlaspi arvense
author: L.
synonyms: []
common_names:
  de: Acker-Hellerkraut
  de_ch: Acker-Täschelkraut
  en: Field Penny-cress
levels: [L2, L3, BRONZE, SILVER]
height_cm: [10, 50]
flowering_months: [4, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Frucht fast kreisrund, ringsum breit geflügelt, oben tief ausgerandet
    en: Fruit almost circular, broadly winged, deeply notched at the top
  - organ: leaf
    de: Blätter kahl, gelbgrün, pfeilförmig sitzend, keine Rosette
    en: Leaves hairless, yellow-green, arrow-based, no rosette
morphology:
  de: >-
    Völlig kahles, gelblich grünes Kraut mit kantigem Stängel, das zerrieben lauchartig riecht.
    Die länglichen, entfernt gezähnten Stängelblätter sitzen mit pfeilförmigem Grund; eine Rosette
    fehlt zur Blütezeit. Aus kleinen weißen Blüten werden flache, bis anderthalb Zentimeter breite
    Schötchen mit breitem Flügelsaum und engem, tiefem Einschnitt an der Spitze.
  en: >-
    A wholly hairless, yellowish-green herb with a ridged stem, smelling of leeks when crushed.
    The oblong, distantly toothed stem leaves have an arrow-shaped base; there is no rosette at
    flowering. Small white flowers become flat fruits up to one and a half centimetres wide, with
    a broad wing and a deep, narrow notch.
facts:
  de: >-
    Die reifen, strohgelben Früchte gleichen alten Hellermünzen, und im Gegenlicht lassen sich
    die Samen darin zählen. Die Art zeigt nährstoffreiche Lehmäcker an und begleitet den Ackerbau
    seit der Jungsteinzeit.
  en: >-
    The ripe, straw-coloured fruits look like old pennies, and against the light the seeds inside
    can be counted. The species indicates fertile loamy fields and has accompanied farming since
    the Neolithic.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [garlic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch, candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [yellow_green, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [silicle]
  fruit_shape: [flat, round]
  fruit_appendage: [wing]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
