id: 205
scientific_name: Convallaria majalis
author: L.
synonyms: []
common_names:
  de: Maiglöckchen
  de_ch: Maiglöckchen
  en: Lily-of-the-valley
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 25]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Alle Teile sind durch Herzglykoside stark giftig, auch die roten Beeren; die Blätter werden
    mit Bärlauch verwechselt.
  en: >-
    All parts, including the red berries, are highly poisonous owing to cardiac glycosides; the
    leaves get mistaken for Ramsons.
key_features:
  - organ: flower
    de: Weiße, duftende Glöckchen in einseitswendiger Traube
    en: White, scented bells in a one-sided raceme
  - organ: leaf
    de: Zwei feste Blätter, ineinandergerollt, unterseits glänzend
    en: Two firm leaves rolled round each other, glossy beneath
morphology:
  de: >-
    Aus dem kriechenden Rhizom treiben meist zwei breit lanzettliche, bogennervige Blätter, deren
    Stiele einander scheidig umschließen. Daneben steht ein blattloser, kantiger Schaft mit fünf
    bis zehn nickenden Blüten. Das kugelig glockige, verwachsene Perigon endet in sechs zurückgebogenen
    Zipfeln. Im Spätsommer reifen leuchtend rote Beeren.
  en: >-
    The creeping rhizome usually sends up two broadly lanceolate leaves with arching veins, their
    stalks sheathing one another. Beside them stands a leafless, angular scape with five to ten
    nodding flowers. The rounded, bell-shaped, fused perianth ends in six recurved lobes. Bright
    red berries ripen in late summer.
facts:
  de: >-
    In lichten, warmen Laubwäldern bildet die Art große Herden, die im tiefen Schatten kaum blühen.
    Der Name geht auf lilium convallium, Lilie der Täler, zurück. Vögel verbreiten die Samen.
  en: >-
    In warm, open broadleaved woods it forms large colonies, which hardly flower in deep shade.
    The name goes back to the Latin lilium convallium, lily of the valleys. Birds disperse the
    seeds.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [bell]
  petal_count: [six]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, shade]
