id: 113
scientific_name: Calamagrostis varia
author: (Schrad.) Host
synonyms: []
common_names:
  de: Berg-Reitgras
  de_ch: Berg-Reitgras
  en: null
levels: [L2, L3]
height_cm: [50, 120]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Haarkranz fast deckspelzenlang, gekniete Granne kaum vorragend
    en: Hairs nearly equalling lemma, bent awn barely protruding
  - organ: flower
    de: Schmale Rispe gelblich und violett gescheckt
    en: Narrow panicle mottled yellowish and purple
morphology:
  de: >-
    Lockere Horste mit kurzen Ausläufern und flachen, 4–8 mm breiten, beiderseits matten Blättern.
    Die schmale, aufrechte Rispe ist bunt gescheckt. In den einblütigen, 4–5 mm langen Ährchen
    stehen reichlich Haare, die fast die Länge der Deckspelze erreichen; die gekniete Rückengranne
    überragt die Hüllspelzen kaum.
  en: >-
    Loose tufts with short rhizomes and flat leaves 4–8 mm wide, dull on both sides. The narrow,
    upright panicle is mottled in colour. The one-flowered spikelets, 4–5 mm long, contain plentiful
    hairs almost as long as the lemma, whose bent dorsal awn scarcely exceeds the glumes.
facts:
  de: >-
    Das Gras festigt rutschige, wechseltrockene Mergel- und Kalkschutthänge und prägt lichte Föhrenwälder
    der Alpen und des Juras. Varia, bunt, bezieht sich auf die mehrfarbigen Ährchen.
  en: >-
    It binds slipping slopes of marl and limestone rubble that dry out at times, and dominates
    open pine woods in the Alps and Jura. Varia, variegated, describes the spikelets.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle]
  spikelet_florets: [one]
  spikelet_length: [4_to_10_mm]
  awn: [none, bent]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest, forest_edge, scree]
  altitude: [montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
