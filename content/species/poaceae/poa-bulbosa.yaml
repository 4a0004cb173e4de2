id: 546
scientific_name: Poa bulbosa
author: L.
synonyms: []
common_names:
  de: Zwiebel-Rispengras
  de_ch: Knolliges Rispengras
  en: Bulbous Meadow-grass
levels: [L2, L3]
height_cm: [15, 40]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Triebe am Grund zwiebelartig verdickt
    en: Shoots swollen like bulbs at the base
  - organ: flower
    de: Rispe gedrängt, meist kraus durch Brutknospen
    en: Panicle compact, usually frizzy with bulbils
morphology:
  de: >-
    Kleine, graugrüne Horste, deren Triebe aus zwiebelig angeschwollenen, oft rötlichen Scheiden
    kommen. Die Grundblätter sind sehr schmal, meist gefaltet und zur Blütezeit oft schon dürr;
    das Blatthäutchen ist spitz. In der kurzen, dichten Rispe wachsen die Ährchen gewöhnlich zu
    purpurnen Brutzwiebeln mit grünen Blattspitzen aus.
  en: >-
    Small grey-green tufts whose shoots arise from bulb-like, often reddish sheaths. The basal
    leaves are very narrow, mostly folded and often already withered at flowering; the ligule
    is pointed. In the short, dense panicle the spikelets usually grow out into purple bulbils
    with green leaf tips.
facts:
  de: >-
    Das Gras folgt dem Rhythmus seiner mediterranen Verwandtschaft: Es grünt vom Herbst bis zum
    Frühling und verschläft die Sommerdürre als Zwiebel. Es besiedelt Felsköpfe, Sandrasen und
    Kieswege.
  en: >-
    This grass keeps a Mediterranean timetable, green from autumn to spring and sleeping through
    the summer drought as a bulb. It colonises rock outcrops, sandy turf and gravel paths.
traits:
  plant_group: [grass]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle, open_panicle]
  spikelet_florets: [four_or_more, two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, thread]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [keeled, bristle]
  blade_width: [under_2_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [dry_grassland, rock, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
