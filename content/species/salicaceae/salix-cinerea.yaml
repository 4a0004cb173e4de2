id: 642
scientific_name: Salix cinerea
author: L.
synonyms: []
common_names:
  de: Grau-Weide
  de_ch: Grau-Weide
  en: Grey Willow
levels: [BRONZE, SILVER]
height_cm: [200, 600]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Zweige und Knospen grausamtig, Holz mit Striemen
    en: Twigs and buds grey-velvety, wood ridged
  - organ: leaf
    de: Blätter verkehrt eilanzettlich, matt graugrün
    en: Leaves oblanceolate to obovate, dull grey-green
morphology:
  de: >-
    Der dichte Strauch wächst zu einer flachen Halbkugel heran. Seine kräftigen Zweige bleiben
    bis ins zweite Jahr samtig grau; geschält zeigen sie lange, scharfe Längsleisten. Die fünf
    bis zehn Zentimeter langen Blätter sind über der Mitte am breitesten, oben trübgrün und unten
    grau behaart. Die Kätzchen erscheinen vor dem Laub.
  en: >-
    This dense shrub grows into a flattened dome. Its stout twigs stay velvety grey into their
    second year; peeled, they show long, sharp ridges. The leaves, five to ten centimetres long,
    are broadest above the middle, dull green on top and grey-haired beneath. The catkins appear
    before the foliage.
facts:
  de: >-
    Die auch Asch-Weide genannte Art erträgt dauernde Staunässe und leitet in Flachmooren und
    ungemähten Streuwiesen die Verbuschung ein. Ihre runden Kuppeln im Schilf erkennt man schon
    von Weitem; cinerea heißt aschgrau.
  en: >-
    It tolerates permanent waterlogging and begins the spread of scrub in fens and uncut litter
    meadows. Its rounded domes among the reeds can be recognised from afar; cinerea means ash-grey.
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
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [wavy, crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [gray]
  leaf_underside: [white_hairy]
  leaf_texture: [wrinkled]
  stipules: [leaf_like]
  leaf_persistence: [deciduous]
  stem_hairs: [felted]
  bark: [smooth]
  bud_color: [gray]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral, acidic]
  light: [sun]
