id: 56
scientific_name: Apera spica-venti
author: (L.) P. Beauv.
synonyms: [Agrostis spica-venti]
common_names:
  de: Gewöhnlicher Windhalm
  de_ch: Acker-Windhalm
  en: Loose Silky-bent
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Winzige Ährchen mit drei- bis viermal längerer Granne
    en: Tiny spikelets with awn three to four times as long
  - organ: habitat
    de: Große, seidige Rispen über dem Getreide
    en: Large silky panicles above the corn
morphology:
  de: >-
    Einjähriges, büschelig wachsendes Gras mit flachen, etwas rauen Blättern und langem, zerschlitztem
    Blatthäutchen. Die reich verzweigte, lockere Rispe erreicht 30 cm und schimmert grün bis rötlich.
    Ihre zahllosen einblütigen Ährchen messen nur 2–3 mm, tragen aber eine feine, 5–10 mm lange
    Granne.
  en: >-
    A tufted annual with flat, somewhat rough leaves and a long, torn ligule. The much-branched,
    open panicle reaches 30 cm and has a green to reddish sheen. Its countless one-flowered spikelets
    measure only 2–3 mm, yet each bears a fine awn 5–10 mm long.
facts:
  de: >-
    Auf kalkarmen, sandig-lehmigen Äckern überragt das Gras oft Roggen und Winterweizen. Spica-venti
    heißt Ähre des Windes, denn die Rispen wogen schon beim leisesten Lufthauch hin und her.
  en: >-
    On lime-poor sandy loams this grass often overtops rye and winter wheat. Spica-venti means
    ear of the wind, for the panicles sway at the slightest breath of air.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [annual]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [one]
  spikelet_length: [under_4_mm]
  awn: [long]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [long]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [arable, ruderal]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
