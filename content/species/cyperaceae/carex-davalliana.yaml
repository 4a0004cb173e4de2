id: 142
scientific_name: Carex davalliana
author: Sm.
synonyms: []
common_names:
  de: Davalls Segge
  de_ch: Davalls Segge
  en: Davall's Sedge
levels: [L2, L3]
height_cm: [10, 40]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Zweihäusig, nur eine endständige Ähre
    en: Dioecious, with a single terminal spike
  - organ: fruit
    de: Reife Schläuche braun, abstehend bis abwärts gekrümmt
    en: Ripe utricles brown, spreading or curved downwards
  - organ: habit
    de: Dichte Horste mit rauen Borstenblättern
    en: Dense tufts of rough bristle leaves
morphology:
  de: >-
    Dichthorstige Kleinsegge ohne Ausläufer, deren dünne Stängel oben rau sind. Die Blätter sind
    borstenförmig. Männliche Pflanzen tragen eine schmal walzliche Ähre, weibliche eine lockerere
    von 1–2 cm Länge. Die dunkelbraunen, lang geschnäbelten Schläuche haben zwei Narben und spreizen
    zur Reife sparrig ab.
  en: >-
    A small, densely tufted sedge without runners, its thin stems rough towards the top. The leaves
    are bristle-like. Male plants bear one narrowly cylindrical spike, female plants a looser
    one 1–2 cm long. The dark brown, long-beaked utricles have two stigmas and stick out stiffly
    when ripe.
facts:
  de: >-
    Die Kennart der Kalkflachmoore, des Caricion davallianae, verschwindet bei Entwässerung und
    Düngung. Benannt ist sie nach dem Engländer Edmund Davall, der im waadtländischen Orbe lebte
    und botanisierte.
  en: >-
    The character species of calcareous fens, the Caricion davallianae, it disappears with drainage
    and fertiliser. It is named after the Englishman Edmund Davall, who lived and botanised at
    Orbe in Vaud.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [single]
  stigma_count: [two]
  glume_color: [brown]
  leaf_arrangement: [basal]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [wetland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [calcareous]
  light: [sun]
