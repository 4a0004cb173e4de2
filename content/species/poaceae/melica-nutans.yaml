id: 463
scientific_name: Melica nutans
author: L.
synonyms: []
common_names:
  de: Nickendes Perlgras
  de_ch: Nickendes Perlgras
  en: Mountain Melick
levels: [L1, L2, L3, SILVER]
height_cm: [30, 60]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Purpurbraune, eiförmige Ährchen einseitig nickend aufgereiht
    en: Purple-brown, ovoid spikelets nodding in a one-sided row
  - organ: leaf
    de: Scheiden kantig, geschlossen, ohne Anhängsel
    en: Sheaths angular, closed, without an appendage
morphology:
  de: >-
    Lockerrasiges Waldgras mit dünnen Ausläufern und schlanken Halmen. Die oberseits zerstreut
    behaarten Blätter haben nur einen winzigen Hautsaum als Blatthäutchen. An der übergebogenen
    Traube hängen 6–8 mm lange, grannenlose Ährchen mit weißrandigen, purpurbraunen Hüllspelzen.
    Sie enthalten zwei fruchtbare Blüten und einen keulenförmigen Blütenrest.
  en: >-
    A loosely tufted woodland grass with thin rhizomes and slender culms. The leaves, sparsely
    hairy above, have only a minute rim for a ligule. From the arching raceme hang awnless spikelets
    6–8 mm long with white-edged, purple-brown glumes. They contain two fertile florets and a
    club-shaped remnant.
facts:
  de: >-
    Wie Perlen an einer Schnur hängen die Ährchen dieses Grases basenreicher Laubwälder. Der verkümmerte
    Blütenrest dient als Ölkörper und lockt Ameisen an, welche die Früchte verschleppen.
  en: >-
    The spikelets of this grass of base-rich woods hang like beads on a string. The vestigial
    florets serve as an oil body that attracts ants, which then carry the fruits away.
traits:
  plant_group: [grass]
  growth_form: [upright]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [purple, brown]
  inflorescence_outline: [tassel]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [raceme]
  spikelet_florets: [two_or_three]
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
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade, half_shade]
