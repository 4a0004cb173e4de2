id: 148
scientific_name: Carex firma
author: Host
synonyms: []
common_names:
  de: Polster-Segge
  de_ch: Polster-Segge
  en: null
levels: [L3]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Harte, halbkugelige Polster
    en: Hard, hemispherical cushions
  - organ: leaf
    de: Blätter kurz, starr, sternförmig abstehend
    en: Leaves short, rigid, spreading like a star
morphology:
  de: >-
    Dichte Polster aus Rosetten ledriger, glänzender, meist unter 5 cm langer Blätter, die fast
    waagrecht in drei Zeilen abstehen. Der blattlose Stängel überragt sie weit. Er trägt eine
    männliche und ein bis drei kurze, wenigblütige, aufrechte weibliche Ähren mit rotbraunen Spelzen
    und geschnäbelten, dreinarbigen Schläuchen.
  en: >-
    Dense cushions of rosettes whose leathery, glossy leaves, mostly under 5 cm long, spread almost
    horizontally in three ranks. The leafless stem rises far above them. It carries one male spike
    and one to three short, few-flowered, upright female spikes with red-brown glumes and beaked
    utricles with three stigmas.
facts:
  de: >-
    Auf windgefegten Kalk- und Dolomitgraten übersteht die Art strengen Frost ohne Schneeschutz.
    Im Inneren ihrer Polster sammelt sie eigenen Humus. Ihr lückiger Rasen heißt Firmetum, nach
    firma, fest.
  en: >-
    On windswept limestone and dolomite ridges it survives hard frost without a cover of snow.
    It gathers its own humus inside the cushions. Its patchy turf is called Firmetum, from firma,
    firm.
traits:
  plant_group: [sedge]
  growth_form: [cushion, tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [short_cylindrical]
  glume_color: [brown]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [alpine_grassland, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
