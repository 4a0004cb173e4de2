id: 511
scientific_name: Pedicularis foliosa
author: L.
synonyms: []
common_names:
  de: Reichblättriges Läusekraut
  de_ch: Blattreiches Läusekraut
  en: Leafy Lousewort
levels: [L3]
height_cm: [20, 50]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig durch Iridoidglykoside; das Vieh meidet die Pflanze.
  en: Poisonous owing to iridoid glycosides; livestock avoid it.
key_features:
  - organ: flower
    de: Blüten blassgelb, Oberlippe stumpf, ungeschnäbelt, zottig
    en: Flowers pale yellow, upper lip blunt, beakless, shaggy
  - organ: leaf
    de: Gefiederte Tragblätter ragen weit aus dem Blütenstand
    en: Feathery bracts project far from the flower spike
morphology:
  de: >-
    Die stattliche Staude hat einen dicken, aufrechten, unverzweigten Stängel. Ihre bis 25 cm
    langen, farnartigen Blätter sind doppelt fiederteilig mit fein gesägten Abschnitten. Die 20–28
    mm langen Blüten stehen in einer dichten, walzigen Traube, die bis zur Spitze von Laub durchsetzt
    ist. Der Kelch hat fünf kurze, ganzrandige Zähne.
  en: >-
    This stately perennial has a thick, erect, unbranched stem. Its fern-like leaves, up to 25
    cm long, are twice pinnately cut into finely serrate segments. The flowers, 20–28 mm long,
    stand in a dense cylindrical raceme interspersed with foliage right to the top. The calyx
    has five short, entire teeth.
facts:
  de: >-
    Der Halbschmarotzer kennzeichnet Rostseggenhalden und Wildheuhänge auf frischem Kalkboden
    und wird von Hummeln bestäubt. Foliosa, blattreich, nennt das beste Merkmal: Der Blütenstand
    wirkt wie von Blättern durchwachsen.
  en: >-
    This hemiparasite is typical of rusty-sedge slopes and steep wild hay meadows on moist limestone
    soil, and is pollinated by bumblebees. Foliosa, leafy, names its best feature: leaves seem
    to grow through the spike.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [spike, raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, tall_herbs]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
