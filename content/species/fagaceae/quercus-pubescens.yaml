id: 596
scientific_name: Quercus pubescens
author: Willd.
synonyms: []
common_names:
  de: Flaum-Eiche
  de_ch: Flaum-Eiche
  en: Downy Oak
levels: [L2, L3]
height_cm: [500, 2000]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die gerbstoffreichen Eicheln und Knospen sind schwach giftig.
  en: The tannin-rich acorns and buds are mildly poisonous.
key_features:
  - organ: stem
    de: Junge Zweige und Knospen graufilzig
    en: Young twigs and buds grey-felted
  - organ: leaf
    de: Blätter buchtig gelappt, gestielt, unterseits weich behaart
    en: Leaves lobed, stalked, softly hairy beneath
morphology:
  de: >-
    Der meist niedrige, krummwüchsige Baum hat eine grob gefelderte Borke. Diesjährige Zweige,
    Knospen und Blattstiele sind dicht flaumig. Die derben, oft welligen, fünf bis zehn Zentimeter
    langen Blätter verkahlen oberseits, bleiben unten aber graugrün behaart. Die kleinen Eicheln
    sitzen fast ungestielt in einem filzigen Becher.
  en: >-
    This usually low, crooked tree has bark broken into coarse blocks. The current year's twigs,
    buds and leaf stalks are densely downy. The firm, often wavy leaves, five to ten centimetres
    long, lose their hairs above but stay grey-green and hairy beneath. The small acorns sit almost
    stalkless in a felted cup.
facts:
  de: >-
    Die submediterrane Art bildet lichte Buschwälder am Jurasüdfuß, im Wallis und am Kaiserstuhl,
    wo es der Buche zu trocken ist. Im Wallis verdrängt sie mit zunehmender Dürre die Wald-Föhre.
  en: >-
    This sub-Mediterranean species forms open, low woods at the southern foot of the Jura, in
    Valais and on the Kaiserstuhl, where it is too dry for Beech. In Valais it is replacing Scots
    Pine as droughts increase.
traits:
  plant_group: [woody]
  growth_form: [tree, shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [oak_like]
  leaf_margin: [entire, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [leathery]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [felted]
  bark: [furrowed]
  bud_color: [gray, brown]
  fruit_type: [nut]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
