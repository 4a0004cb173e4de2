id: 543
scientific_name: Plantago media
author: L.
synonyms: []
common_names:
  de: Mittel-Wegerich
  de_ch: Mittlerer Wegerich
  en: Hoary Plantain
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 45]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter breit elliptisch, flaumig, kaum gestielt, dem Boden anliegend
    en: Leaves broadly elliptic, downy, barely stalked, pressed to the ground
  - organ: flower
    de: Duftende Ähre mit langen, lila Staubfäden
    en: Scented spike with long lilac filaments
morphology:
  de: >-
    Die flache Rosette besteht aus graugrünen, ganzrandigen Blättern mit fünf bis neun Bogennerven.
    Der runde, ungefurchte Schaft ist um ein Mehrfaches länger als das Laub und als die 2–6 cm
    lange Ähre. Silbrig weiße Kronen und weit herausragende Staubblätter lassen diese wie eine
    zartrosa Flaschenbürste aussehen.
  en: >-
    The flat rosette is made up of grey-green, entire leaves with five to nine arching veins.
    The round, unfurrowed stalk is several times longer than both the foliage and the spike of
    2–6 cm. Silvery corollas and far-protruding stamens make the latter look like a pale pink
    bottle brush.
facts:
  de: >-
    Er zeigt magere, basenreiche Wiesen und Weiden an. Anders als seine windblütigen Verwandten
    lockt er mit Farbe und Duft auch Pollen sammelnde Insekten. Blattbreite und Ährenlänge liegen
    zwischen Spitz- und Breit-Wegerich.
  en: >-
    It indicates unimproved, base-rich meadows and pastures. Unlike its wind-pollinated relatives,
    it also attracts pollen-gathering insects by colour and scent. In leaf width and spike length
    it lies midway between Ribwort and Greater Plantain.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [lily_like, oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [parallel]
  leaf_hairs: [soft]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
