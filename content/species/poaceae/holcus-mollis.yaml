id: 364
scientific_name: Holcus mollis
author: L.
synonyms: []
common_names:
  de: Weiches Honiggras
  de_ch: Weiches Honiggras
  en: Creeping Soft-grass
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Halm kahl, nur die Knoten bärtig
    en: Culm hairless, only the nodes bearded
  - organ: flower
    de: Gekniete Granne ragt aus dem Ährchen
    en: Bent awn projecting from the spikelet
morphology:
  de: >-
    Lockere Herden aus langen, zähen unterirdischen Ausläufern. Die graugrünen Blätter und die
    Scheiden sind nur spärlich behaart oder kahl, jeder Halmknoten trägt dagegen einen auffälligen
    Haarkranz. Die weißlich grüne bis bräunliche Rispe ist eher schmal. Eine Granne überragt die
    spitzen Hüllspelzen der zweiblütigen Ährchen deutlich.
  en: >-
    Loose patches arising from long, tough rhizomes. The grey-green leaves and the sheaths are
    sparsely hairy or hairless, whereas every culm node has a conspicuous ring of hairs. The whitish-green
    to brownish panicle is rather narrow. One awn clearly exceeds the pointed glumes of the two-flowered
    spikelets.
facts:
  de: >-
    Der Säurezeiger wächst in lichten Eichenwäldern, an Säumen und auf sandigen Äckern. Der Name
    führt irre, denn sein wolliger Verwandter ist viel weicher. Merkhilfe: Molly hat haarige Knie.
  en: >-
    An acid indicator of open oak woods, their margins and sandy fields. The name misleads, since
    Yorkshire-fog is far softer. A traditional reminder for mollis is that Molly has hairy knees.
traits:
  plant_group: [grass]
  growth_form: [upright, ascending]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, white]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle, narrow_panicle]
  spikelet_florets: [two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [bent]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [sparse]
  leaf_color: [gray, green]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless, hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest, forest_edge, arable]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [half_shade, sun]
