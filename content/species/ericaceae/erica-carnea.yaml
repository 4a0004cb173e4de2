id: 268
scientific_name: Erica carnea
author: L.
synonyms: [Erica herbacea]
common_names:
  de: Schnee-Heide
  de_ch: Schneeheide
  en: Winter Heath
levels: [L2, L3]
height_cm: [10, 30]
flowering_months: [2, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten rosa, schmal krugförmig, dunkle Staubbeutel ragen heraus
    en: Flowers pink, narrowly urn-shaped, with dark anthers protruding
  - organ: leaf
    de: Kahle, spitze Nadeln, meist zu viert quirlig
    en: Hairless, pointed needles, mostly in whorls of four
morphology:
  de: >-
    Von niederliegenden Stämmchen steigen dünne, dicht benadelte Zweige auf. Die immergrünen,
    glänzenden Blätter sind 6–10 mm lang und stehen ab. Die 5–7 mm langen Blüten nicken in einseitswendigen
    Trauben; ihr ebenfalls rosa gefärbter Kelch ist etwa halb so lang wie die vierzähnige Krone.
  en: >-
    Thin, densely needled twigs rise from prostrate stems. The glossy evergreen leaves are 6–10
    mm long and spreading. The flowers, 5–7 mm long, nod in one-sided racemes; their calyx, also
    pink, is about half as long as the four-toothed corolla.
facts:
  de: >-
    Als Ausnahme in ihrer Familie liebt sie Kalk und Dolomit und prägt dort lichte Föhrenwälder.
    Die grünlichen Knospen stehen schon im Herbst bereit und öffnen sich, sobald der Schnee weicht.
    Carnea heißt fleischfarben.
  en: >-
    Exceptionally for its family it loves limestone and dolomite, where it carpets open pine woods.
    The greenish buds are ready by autumn and open as soon as the snow retreats. Carnea means
    flesh-coloured.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [urn]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [whorled]
  leaf_shape: [needle]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire, rolled]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, heath]
  altitude: [montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
