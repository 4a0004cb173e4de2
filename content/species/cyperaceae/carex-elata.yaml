id: 146
scientific_name: Carex elata
author: All.
synonyms: [Carex stricta]
common_names:
  de: Steife Segge
  de_ch: Steife Segge
  en: Tufted-sedge
levels: [L2, L3, SILVER]
height_cm: [40, 120]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Mächtige, säulenartige Bulte
    en: Massive, pillar-like tussocks
  - organ: leaf
    de: Grundscheiden gelbbraun, gekielt, netzfaserig
    en: Basal sheaths yellow-brown, keeled, splitting into a network
  - organ: flower
    de: Ähren steif aufrecht, Hüllblatt kurz, zwei Narben
    en: Spikes stiffly erect, bract short, two stigmas
morphology:
  de: >-
    Graugrüne Großsegge ohne Ausläufer, mit starren, scharf dreikantigen Stängeln und rauen, 3–6
    mm breiten Blättern. Über zwei bis drei fast sitzenden, walzlichen weiblichen Ähren stehen
    ein bis zwei männliche. Das unterste Hüllblatt bleibt kürzer als der Blütenstand. Die flachen,
    blaugrünen Schläuche sitzen hinter schwarzbraunen Spelzen.
  en: >-
    A tall, grey-green sedge without runners, with rigid, sharply triangular stems and rough leaves
    3–6 mm wide. One or two male spikes stand above two or three almost stalkless, cylindrical
    female ones. The lowest bract is shorter than the inflorescence. The flat, bluish-green utricles
    sit behind blackish-brown glumes.
facts:
  de: >-
    Landseits des Schilfgürtels trägt die Art zur Verlandung von Seen bei. Auf ihren bis meterhohen
    Bulten übersteht sie starke Schwankungen des Wasserstands; dazwischen liegen offene, nasse
    Schlenken.
  en: >-
    On the landward side of the reed belt it helps lakes to silt up. Perched on tussocks up to
    a metre high, with open pools between them, it survives large changes in water level.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [coarse_tussock]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown, green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [two]
  spike_posture: [upright]
  female_spike_shape: [long_cylindrical]
  glume_color: [blackish]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [keeled]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
