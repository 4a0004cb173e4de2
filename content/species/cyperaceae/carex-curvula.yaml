id: 141
scientific_name: Carex curvula
author: All.
synonyms: []
common_names:
  de: Krumm-Segge
  de_ch: Krumm-Segge
  en: null
levels: [L3]
height_cm: [5, 25]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '0'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Borstenblätter gekrümmt, mit abgestorbenen, gelbbraunen Spitzen
    en: Bristle leaves curled, with dead yellow-brown tips
  - organ: flower
    de: Ähren zu einem länglichen braunen Kopf gedrängt
    en: Spikes crowded into one oblong brown head
morphology:
  de: >-
    Dichte, zähe Horste aus rinnigen, 1–2 mm breiten Blättern, die früh von der Spitze her absterben
    und sich einkrümmen. Auf dem oft gebogenen Stängel bilden mehrere gleichartige, oben männliche
    Ähren einen 1–2 cm langen Kopf. Die braunen, geschnäbelten Schläuche sind 5–8 mm lang und
    haben drei Narben.
  en: >-
    Dense, tough tufts of channelled leaves 1–2 mm wide that soon die back from the tip and curl.
    On the often curved stem several similar spikes, male at the top, form a head 1–2 cm long.
    The brown, beaked utricles are 5–8 mm long and have three stigmas.
facts:
  de: >-
    Krummseggenrasen bedecken die saure alpine Stufe der Silikatalpen und wirken selbst im Sommer
    herbstlich, weil ein Pilz die Blattspitzen besiedelt. Einzelne Klone werden auf mehrere tausend
    Jahre geschätzt.
  en: >-
    Its turf covers the acid alpine belt of the siliceous Alps and looks autumnal even in summer,
    because a fungus colonises the leaf tips. Single clones are estimated to be several thousand
    years old.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [ball, candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [uniform]
  stigma_count: [three]
  glume_color: [brown]
  leaf_arrangement: [basal]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [yellow_green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  stem_section: [triangular, round]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [alpine_grassland]
  altitude: [alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
