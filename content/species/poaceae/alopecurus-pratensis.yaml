id: 39
scientific_name: Alopecurus pratensis
author: L.
synonyms: []
common_names:
  de: Wiesen-Fuchsschwanz
  de_ch: Wiesen-Fuchsschwanz
  en: Meadow Foxtail
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Weiche, seidige Walze mit feinen langen Grannen
    en: Soft, silky cylinder with fine long awns
  - organ: flower
    de: Ährchen eiförmig, leicht abzustreifen
    en: Spikelets ovate, easily stripped off
morphology:
  de: >-
    Hohes Wiesengras mit kurzen Ausläufern und aufrechten, glatten Halmen. Die Blätter sind bis
    10 mm breit, das Blatthäutchen ist gestutzt. Die stumpfe, dichte Ährenrispe wird 4–10 cm lang
    und bis 1 cm dick. Jedes Ährchen hat lang bewimperte, unten verwachsene Hüllspelzen und eine
    weit herausragende Deckspelzengranne.
  en: >-
    A tall meadow grass with short rhizomes and smooth, upright culms. The leaves are up to 10
    mm wide, the ligule truncate. The blunt, dense spike-like panicle grows 4–10 cm long and up
    to 1 cm thick. Each spikelet has long-fringed glumes joined below and a lemma awn that projects
    far.
facts:
  de: >-
    Eines der frühesten Obergräser feuchter, gut gedüngter Talwiesen: Es blüht etwa einen Monat
    vor dem ähnlichen Lieschgras. Merkhilfe: Der Fuchs hat ein weiches Fell, das Lieschgras fühlt
    sich rau an.
  en: >-
    One of the earliest tall grasses of damp, well-manured valley meadows, flowering about a month
    before the similar Timothy. Remember that a fox has soft fur, whereas Timothy feels rough.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, purple]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [cylindrical]
  spikelet_florets: [one]
  spikelet_length: [4_to_10_mm]
  awn: [long]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm, 2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
