id: 154
scientific_name: Carex nigra
author: (L.) Reichard
synonyms: [Carex fusca]
common_names:
  de: Wiesen-Segge
  de_ch: Braune Segge
  en: Common Sedge
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 50]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kurze, aufrechte Ähren schwarz-grün gescheckt
    en: Short, upright spikes chequered black and green
  - organ: fruit
    de: Schläuche flach, fast schnabellos, zwei Narben
    en: Utricles flat, almost beakless, two stigmas
morphology:
  de: >-
    Meist lockerrasige Segge mit Ausläufern, dünnen, scharf dreikantigen Stängeln und graugrünen,
    2–3 mm breiten Blättern, die sich trocken nach oben einrollen. Unter meist einer männlichen
    Ähre sitzen zwei bis drei kurz walzliche weibliche. Ihre stumpfen, schwarzen Spelzen sind
    kürzer als die grünen Schläuche; das Hüllblatt ist scheidenlos.
  en: >-
    A usually loosely creeping sedge with thin, sharply triangular stems and grey-green leaves
    2–3 mm wide that roll inwards on drying. Below a mostly solitary male spike sit two or three
    shortly cylindrical female ones. Their blunt black glumes are shorter than the green utricles;
    the bract has no sheath.
facts:
  de: >-
    Sie prägt das Braunseggenried, das saure Gegenstück zum kalkreichen Davallseggenried, und
    säumt Bergtümpel bis über die Waldgrenze. Anders als bei den meisten Seggen liegen ihre Spaltöffnungen
    blattoberseits.
  en: >-
    It dominates acid fens, the counterpart of the lime-rich fens of Davall's Sedge, and fringes
    mountain pools to above the tree line. Unlike most sedges it has its stomata on the upper
    leaf surface.
traits:
  plant_group: [sedge]
  growth_form: [upright, tuft]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown, green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [two]
  spike_posture: [upright]
  female_spike_shape: [short_cylindrical]
  glume_color: [blackish]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [wetland, bog]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [damp, wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
