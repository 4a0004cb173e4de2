id: 366
scientific_name: Hordeum murinum
author: L.
synonyms: []
common_names:
  de: Mäuse-Gerste
  de_ch: Mäuse-Gerste
  en: Wall Barley
levels: [L2, L3, SILVER]
height_cm: [15, 50]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Dichte, lang begrannte Ähre, Ährchen zu dritt
    en: Dense, long-awned spike with spikelets in threes
  - organ: leaf
    de: Lange, sichelförmige Öhrchen, oberste Scheide bauchig
    en: Long sickle-shaped auricles, top sheath inflated
morphology:
  de: >-
    Büscheliges, hellgrünes Gras mit knickig aufsteigenden Halmen und locker behaarten Spreiten.
    Die 4–10 cm lange Ähre steckt anfangs in der erweiterten obersten Scheide. Auf jedem Absatz
    sitzen drei einblütige Ährchen mit bis 3 cm langen Grannen; das mittlere ist fruchtbar und
    hat bewimperte, borstenförmige Hüllspelzen.
  en: >-
    A tufted, light green grass with culms bent at the base and loosely hairy blades. The spike,
    4–10 cm long, is at first enclosed in the widened top sheath. Each joint bears three one-flowered
    spikelets with awns up to 3 cm long; the middle one is fertile and has fringed, bristle-like
    glumes.
facts:
  de: >-
    Das wärmeliebende Stadtgras säumt Gehwege und Mauerfüße. Die reife Ähre zerfällt, und ihre
    rauen Teile wandern in Fell und Ärmeln stets vorwärts. Murinum kommt von mus, Maus.
  en: >-
    This warmth-loving town grass lines pavements and the foot of walls. The ripe ear breaks up,
    and its rough pieces creep ever forwards in fur and sleeves. Murinum comes from mus, mouse.
traits:
  plant_group: [grass]
  growth_form: [tuft, ascending]
  graminoid_habit: [meadow_grass]
  life_span: [annual]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [spike]
  spikelet_florets: [one]
  spikelet_length: [over_10_mm]
  awn: [long]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  ligule: [very_short]
  auricles: [present]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [ruderal]
  altitude: [colline]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
