id: 363
scientific_name: Holcus lanatus
author: L.
synonyms: []
common_names:
  de: Wolliges Honiggras
  de_ch: Wolliges Honiggras
  en: Yorkshire-fog
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter, Scheiden und Knoten samtig behaart
    en: Leaves, sheaths and nodes velvety
  - organ: flower
    de: Weiche, weißlich rosa Rispe ohne vorragende Grannen
    en: Soft, whitish-pink panicle without protruding awns
morphology:
  de: >-
    Graugrünes, dicht weichhaariges Horstgras, dessen unterste Scheiden auf weißem Grund rotviolett
    gestreift sind. Die weiche Rispe ist blassgrün bis rötlich und zur Blütezeit ausgebreitet.
    Die 4–5 mm langen Ährchen enthalten zwei Blüten; die obere ist männlich und hat eine hakig
    gekrümmte, zwischen den Hüllspelzen verborgene Granne.
  en: >-
    A grey-green, densely soft-haired tufted grass whose lowest sheaths are striped red-purple
    on white. The soft panicle is pale green to pinkish and spreads at flowering time. The 4–5
    mm spikelets hold two florets; the upper is male, with a hooked awn hidden between the glumes.
facts:
  de: >-
    In feuchten, mäßig sauren Wiesen färbt es ganze Flächen rosagrau, wird vom Vieh aber wenig
    geschätzt. Merkhilfe: Das Gras trägt am Halmgrund einen gestreiften Schlafanzug.
  en: >-
    It tints whole damp, mildly acid meadows a misty pinkish grey, but livestock think little
    of it. To remember it, look at the base of the shoot: it wears striped pyjamas.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [pink, green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle, narrow_panicle]
  spikelet_florets: [two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [soft]
  leaf_color: [gray, green]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, wetland]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic, neutral]
  light: [sun]
