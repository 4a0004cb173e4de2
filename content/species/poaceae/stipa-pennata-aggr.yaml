id: 731
scientific_name: Stipa pennata aggr.
author: null
synonyms: []
common_names:
  de: Echtes Federgras
  de_ch: Federgras
  en: Feather Grass
levels: [L2, L3]
height_cm: [30, 90]
flowering_months: [5, 7]
red_list:
  ch: NT
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Bis 30 cm lange, weiß gefiederte Grannen
    en: White, feathery awns up to 30 cm long
  - organ: leaf
    de: Blätter graugrün, borstlich eingerollt
    en: Leaves grey-green, rolled into bristles
morphology:
  de: >-
    Dichte Horste mit langen, steifen, meist eingerollten Blättern. Die schmale, armblütige Rispe
    steckt unten in der obersten Blattscheide. Jedes Ährchen enthält eine Blüte, deren harte Deckspelze
    in eine sehr lange, gekniete Granne ausläuft. Diese ist unten kahl und gedreht, über dem Knie
    federig behaart.
  en: >-
    Dense tussocks of long, stiff, usually inrolled leaves. The base of the narrow, few-flowered
    panicle stays inside the top leaf sheath. Each spikelet contains one floret, whose hard lemma
    runs out into a very long, bent awn. This is hairless and twisted below, and plumed above
    the bend.
facts:
  de: >-
    Das geschützte Steppenrelikt wächst an den heißesten Felshängen. Die Feder trägt die Frucht
    im Wind fort; danach bohrt der gedrehte Grannenteil sie bei wechselnder Feuchte in den Boden.
  en: >-
    This protected steppe relict grows on the hottest rocky slopes. The plume carries the fruit
    off on the wind; afterwards the twisted part of the awn drills it into the soil as humidity
    changes.
traits:
  plant_group: [grass]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, white]
  inflorescence_outline: [tassel]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle]
  spikelet_florets: [one]
  spikelet_length: [over_10_mm]
  awn: [feathery]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [dry_grassland, rock]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
