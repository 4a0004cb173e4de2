id: 292
scientific_name: Festuca pratensis
author: Huds.
synonyms: [Lolium pratense, Schedonorus pratensis]
common_names:
  de: Wiesen-Schwingel
  de_ch: Wiesen-Schwingel
  en: Meadow Fescue
levels: [L2, L3, BRONZE, SILVER]
height_cm: [40, 100]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter unterseits glänzend, Öhrchen kahl
    en: Leaves glossy beneath, auricles hairless
  - organ: flower
    de: Kürzerer unterster Rispenast mit ein bis drei Ährchen
    en: Shorter lowest panicle branch with one to three spikelets
morphology:
  de: >-
    Lockere Horste mit eher weichen, 3–6 mm breiten Blättern und sehr kurzem Blatthäutchen. Die
    Grundscheiden sind rötlich, später braun zerfasernd. Die schlanke, etwas einseitswendige Rispe
    spreizt nur zur Blüte; ihre Äste stehen unten in ungleichen Paaren. Die länglichen, vielblütigen
    Ährchen sind grannenlos.
  en: >-
    Loose tufts with fairly soft leaves 3–6 mm wide and a very short ligule. The basal sheaths
    are reddish, later decaying into brown fibres. The slender, somewhat one-sided panicle spreads
    only in flower, with its lower branches in unequal pairs. The oblong, many-flowered spikelets
    are awnless.
facts:
  de: >-
    Das winterharte, wertvolle Futtergras frischer Fettwiesen kreuzt sich von selbst mit dem Ausdauernden
    Lolch. Wegen dieser engen Verwandtschaft stellen neuere Floren es zur Gattung Lolium.
  en: >-
    This hardy, valuable fodder grass of fertile meadows crosses spontaneously with Perennial
    Rye-grass. Because the two are so closely related, recent floras move it to the genus Lolium.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle, narrow_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  ligule: [very_short]
  auricles: [present]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
