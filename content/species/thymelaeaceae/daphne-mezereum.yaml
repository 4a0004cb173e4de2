id: 230
scientific_name: Daphne mezereum
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Seidelbast
  de_ch: Echter Seidelbast
  en: Mezereon
levels: [L2, L3, SILVER]
height_cm: [30, 120]
flowering_months: [2, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Sehr giftig, besonders Rinde und Samen; wenige Früchte können für Kinder tödlich sein. Der
    Saft verursacht Blasen auf der Haut. Die ungestielt am Zweig sitzenden Früchte werden mit
    Roten Johannisbeeren verwechselt, die in Trauben hängen.
  en: >-
    Highly poisonous, especially bark and seeds; a few fruits can kill a child. The sap blisters
    the skin. The fruits, which sit stalkless on the twig, are mistaken for Red Currants, which
    hang in racemes.
key_features:
  - organ: flower
    de: Blüten rosa, stark duftend, vor dem Laub direkt am Zweig
    en: Flowers pink, strongly scented, directly on the bare twigs
  - organ: fruit
    de: Früchte scharlachrot, ungestielt unter einem Blattschopf
    en: Fruits scarlet, stalkless, beneath a tuft of leaves
morphology:
  de: >-
    Der kleine, wenig verzweigte Strauch hat biegsame, graubraune Ruten mit zähem Bast. Die Blüten
    sitzen meist zu dritt über den Narben vorjähriger Blätter; ihre vier Zipfel und die seidig
    behaarte Röhre gehören zum Kelch. Die weichen, lanzettlichen, ganzrandigen Blätter erscheinen
    später und nur an den Zweigspitzen.
  en: >-
    This small, sparsely branched shrub has pliant grey-brown wands with tough inner bark. The
    flowers sit mostly in threes above the scars of last year's leaves; their four lobes and silky
    tube belong to the calyx. The soft, lanceolate, entire leaves appear later and only at the
    shoot tips.
facts:
  de: >-
    In Buchen- und Bergwäldern auf Kalk versorgt der geschützte Strauch überwinternde Falter wie
    den Zitronenfalter mit erstem Nektar. Blüten direkt am alten Holz kennt man sonst vor allem
    von Tropenbäumen.
  en: >-
    In beech and mountain woods on limestone, this protected shrub gives overwintering butterflies
    such as the Brimstone their first nectar. Flowers borne directly on old wood are otherwise
    known mainly from tropical trees.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary, spike]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed]
  bark: [smooth]
  bud_color: [brown]
  fruit_type: [drupe]
  fruit_shape: [round, egg]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest, tall_herbs]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [shade, half_shade]
