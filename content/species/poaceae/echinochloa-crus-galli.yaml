id: 250
scientific_name: Echinochloa crus-galli
author: (L.) P. Beauv.
synonyms: [Panicum crus-galli]
common_names:
  de: Gewöhnliche Hühnerhirse
  de_ch: Hühnerhirse
  en: Cockspur
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Breite Blätter ganz ohne Blatthäutchen
    en: Broad leaves with no ligule at all
  - organ: flower
    de: Borstige Ährchen in mehreren dicken Scheinähren
    en: Bristly spikelets in several thick, spike-like branches
morphology:
  de: >-
    Kräftiges, einjähriges Gras mit abgeflachten, am Grund oft rötlichen, knickig aufsteigenden
    Trieben. Die kahlen, bis 2 cm breiten Blätter haben einen weißen Mittelnerv. Der Blütenstand
    besteht aus dichten, schräg abstehenden Ästen. Die eiförmigen, steif behaarten Ährchen sind
    teils nur bespitzt, teils lang begrannt.
  en: >-
    A stout annual with flattened shoots that bend upwards from an often reddish base. The hairless
    leaves, up to 2 cm wide, have a white midrib. The inflorescence consists of dense, obliquely
    spreading branches. The ovoid, stiffly hairy spikelets may be merely pointed or long-awned.
facts:
  de: >-
    Als wärmeliebende C4-Pflanze keimt die Art spät und hat mit dem Maisanbau stark zugenommen.
    In Reisfeldern ist sie weltweit ein Hauptunkraut. Crus-galli bedeutet Hahnenbein, Echinochloa
    Igelgras.
  en: >-
    A warmth-loving C4 plant that germinates late and has increased greatly with maize growing.
    In rice fields it is a major weed worldwide. Crus-galli means cock's leg, Echinochloa hedgehog
    grass.
traits:
  plant_group: [grass]
  growth_form: [tuft, ascending]
  graminoid_habit: [meadow_grass]
  life_span: [annual]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray, candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [clustered]
  spikelet_florets: [one]
  spikelet_length: [under_4_mm]
  awn: [short, long]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm, over_10_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [flattened]
  fruit_type: [grain]
  habitat: [arable, ruderal]
  altitude: [colline]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
