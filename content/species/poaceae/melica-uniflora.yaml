id: 464
scientific_name: Melica uniflora
author: Retz.
synonyms: []
common_names:
  de: Einblütiges Perlgras
  de_ch: Einblütiges Perlgras
  en: Wood Melick
levels: [SILVER]
height_cm: [30, 50]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Spitzes Anhängsel an der Scheide gegenüber der Spreite
    en: Bristle-like point on the sheath opposite the blade
  - organ: flower
    de: Sehr lockere Rispe mit wenigen aufrechten Ährchen
    en: Very open panicle with few, upright spikelets
morphology:
  de: >-
    Zartes, frischgrünes Gras, das mit kriechendem Rhizom lockere Rasen bildet. Die geschlossene
    Blattscheide läuft gegenüber der schlaffen Spreite in einen 2–4 mm langen Sporn aus. An den
    langen, abstehenden Rispenästen sitzen nur wenige rotbraune, eiförmige Ährchen mit jeweils
    einer einzigen fruchtbaren Blüte.
  en: >-
    A delicate, fresh green grass forming loose carpets from a creeping rhizome. Opposite the
    limp blade, the closed sheath runs out into a spur 2–4 mm long. The long, spreading panicle
    branches bear only a few red-brown, ovoid spikelets, each with a single fertile floret.
facts:
  de: >-
    Der Lehmzeiger bedeckt in wintermilden Buchenwäldern oft große Flächen. Uniflora bezieht sich
    auf das einzelne Ährchen, nicht auf die Pflanze. Am Scheidensporn erkennt man das Gras auch
    blütenlos.
  en: >-
    This loam indicator often covers large areas of beech wood where winters are mild. Uniflora
    refers to each spikelet, not to the plant. The spur on the sheath identifies it even without
    flowers.
traits:
  plant_group: [grass]
  growth_form: [upright]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [purple, brown]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [one]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [sparse]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairless, hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade]
