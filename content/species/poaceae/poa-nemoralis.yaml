id: 548
scientific_name: Poa nemoralis
author: L.
synonyms: []
common_names:
  de: Hain-Rispengras
  de_ch: Hain-Rispengras
  en: Wood Meadow-grass
levels: [BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Halmblätter wie Wegweiser steif abstehend
    en: Culm leaves sticking out stiffly like signposts
  - organ: leaf
    de: Blatthäutchen fast fehlend
    en: Ligule almost absent
morphology:
  de: >-
    Lockere Horste mit dünnen, runden, glatten Halmen und dunklen Knoten. Die nur 1–2 mm breiten
    Blätter stehen waagrecht bis schräg aufwärts ab; das oberste ist länger als seine Scheide.
    Die zarte, oft etwas nickende Rispe trägt kleine, hellgrüne, grannenlose Ährchen mit meist
    zwei bis drei Blüten.
  en: >-
    Loose tufts with thin, round, smooth culms and dark nodes. The leaves, only 1–2 mm wide, stand
    out horizontally or slant upwards, and the top one is longer than its sheath. The delicate,
    often slightly nodding panicle bears small, pale green, awnless spikelets, mostly with two
    or three florets.
facts:
  de: >-
    Das Wegweisergras zeigt ausgehagerte Stellen im Laubwald an, von denen der Wind das Falllaub
    fortbläst. An den Halmen sitzen oft gescheitelte Wurzelbüschel, die Gallen einer Mücke.
  en: >-
    It indicates impoverished spots in broadleaved woods from which the wind sweeps the fallen
    leaves. The culms often carry neatly parted tufts of rootlets, the galls of a midge.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [two_or_three]
  spikelet_length: [under_4_mm, 4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [under_2_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, acidic]
  light: [half_shade, shade]
