id: 692
scientific_name: Sesleria caerulea
author: (L.) Ard.
synonyms: [Sesleria albicans, Sesleria varia]
common_names:
  de: Kalk-Blaugras
  de_ch: Kalk-Blaugras
  en: Blue Moor-grass
levels: [L2, L3]
height_cm: [10, 45]
flowering_months: [3, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kurze, eiförmige, stahlblau glänzende Ährenrispe
    en: Short, ovoid head with a steel-blue sheen
  - organ: leaf
    de: Blätter steif, stumpf, mit hellem Rand
    en: Leaves stiff, blunt, with a pale margin
morphology:
  de: >-
    Dichte Horste mit steifen, parallelrandigen Grundblättern, die einen deutlichen Mittelnerv
    und eine kurze Kahnspitze haben. Das oberste Halmblatt ist kaum 1 cm lang. Die 1–3 cm lange
    Ährenrispe schimmert blauviolett und hat am Grund kleine Schuppen. Die Deckspelzen der meist
    zweiblütigen Ährchen enden in mehreren Zähnchen.
  en: >-
    Dense tufts of stiff, parallel-sided basal leaves with a clear midrib and a short boat-shaped
    tip. The top culm leaf is barely 1 cm long. The head, 1–3 cm long, shimmers blue-violet and
    has small scales at its base. The lemmas of the mostly two-flowered spikelets end in several
    tiny teeth.
facts:
  de: >-
    Der Kalkzeiger staut an sonnigen Steilhängen den Schutt und bildet mit der Horst-Segge die
    treppigen, blumenreichen Blaugrashalden. In tiefen Lagen blüht er schon im März; blau sind
    die Ährchen, nicht die Blätter.
  en: >-
    This lime indicator holds back rubble on steep sunny slopes, forming stepped, flower-rich
    swards with Carex sempervirens. At low altitudes it flowers as early as March. The blue of
    its name lies in the spikelets.
traits:
  plant_group: [grass]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [blue, purple]
  inflorescence_outline: [candle, ball]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [cylindrical]
  spikelet_florets: [two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [none, short]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [alpine_grassland, rock, dry_grassland]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
