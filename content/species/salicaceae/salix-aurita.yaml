id: 640
scientific_name: Salix aurita
author: L.
synonyms: []
common_names:
  de: Ohr-Weide
  de_ch: Ohr-Weide
  en: Eared Willow
levels: [SILVER]
height_cm: [50, 250]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter klein, stark runzelig, mit verdrehter Spitze
    en: Leaves small, strongly wrinkled, with a twisted tip
  - organ: stem
    de: Dünne, verkahlende, rotbraune Zweige mit großen Nebenblättern
    en: Thin, soon hairless, red-brown twigs with large stipules
morphology:
  de: >-
    Der niedrige Strauch verzweigt sich sparrig in dünne, bald kahle Zweige; unter der Rinde hat
    das Holz Längsstriemen. Die verkehrt eiförmigen, zwei bis fünf Zentimeter langen Blätter sind
    runzelig, am Rand gewellt und unterseits grauflaumig. Nierenförmige Nebenblätter bleiben bis
    zum Herbst. Die kleinen Kätzchen öffnen sich vor dem Laubaustrieb.
  en: >-
    This low shrub branches widely into thin twigs that soon lose their hairs; beneath the bark
    the wood is ridged lengthwise. The obovate leaves, two to five centimetres long, are wrinkled,
    wavy-edged and grey-downy below. Kidney-shaped stipules persist until autumn. The small catkins
    open before leafing.
facts:
  de: >-
    Die Nebenblätter sitzen wie zwei Öhrchen am Blattstiel und gaben der Art den Namen. Sie zeigt
    saure, staunasse Böden an Moorrändern und in Feuchtheiden an und bastardiert leicht mit der
    Grau-Weide.
  en: >-
    The stipules sit by the leaf stalk like two little ears and gave the species its name. It
    indicates acid, waterlogged soil on bog margins and wet heaths and readily hybridises with
    Grey Willow.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle, ball]
  inflorescence_size: [under_3_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [wavy, crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy, blue_green]
  leaf_texture: [wrinkled]
  stipules: [leaf_like]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [red, brown]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [wetland, bog, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [acidic]
  light: [sun]
