id: 170
scientific_name: Castanea sativa
author: Mill.
synonyms: []
common_names:
  de: Ess-Kastanie
  de_ch: Edel-Kastanie
  en: Sweet Chestnut
levels: [L2, L3, SILVER]
height_cm: [1000, 3000]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
warning:
  de: >-
    Die Früchte werden mit den giftigen Samen der Rosskastanie verwechselt, deren Kapsel nur wenige
    kurze Stacheln trägt.
  en: >-
    The nuts are confused with the poisonous seeds of Horse-chestnut, whose capsule bears only
    a few short spines.
key_features:
  - organ: leaf
    de: Blätter lang lanzettlich, mit grannig zugespitzten Zähnen
    en: Leaves long-lanceolate, with bristle-tipped teeth
  - organ: fruit
    de: Fruchtbecher dicht und lang bestachelt
    en: Husk densely covered in long spines
morphology:
  de: >-
    Die längsrissige Borke verläuft oft schraubig um den Stamm. Die derben, glänzenden Blätter
    werden bis 25 Zentimeter lang; jeder Seitennerv endet in einem Grannenzahn. Im Frühsommer
    erscheinen lange, aufrechte, gelblich weiße Kätzchen, an deren Grund die weiblichen Blüten
    sitzen. Der igelartige Fruchtbecher entlässt meist drei braune, bespitzte Nüsse.
  en: >-
    The fissured bark often spirals round the trunk. The firm, glossy leaves reach 25 centimetres,
    each side vein ending in a bristle tooth. Long, upright, creamy catkins appear in early summer,
    with the female flowers at their base. The hedgehog-like husk usually releases three brown,
    pointed nuts.
facts:
  de: >-
    Die Römer förderten den kalkmeidenden Baum beiderseits der Alpen; im Tessin prägen seine Selven
    ganze Talhänge. Die streng riechenden Kätzchen locken Käfer und Bienen an. Rindenkrebs und
    eine eingeschleppte Gallwespe setzen ihm zu.
  en: >-
    The Romans promoted this lime-avoiding tree on both sides of the Alps; in Ticino its groves
    clothe whole valley sides. The rank-smelling catkins attract beetles and bees. Chestnut blight
    and an introduced gall wasp afflict it.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle, tassel]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [monoecious]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  bud_color: [red, brown]
  fruit_type: [nut]
  fruit_shape: [round]
  fruit_appendage: [spines, husk]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic]
  light: [half_shade]
