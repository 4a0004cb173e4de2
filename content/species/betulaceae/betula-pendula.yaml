id: 96
scientific_name: Betula pendula
author: Roth
synonyms: [Betula verrucosa]
common_names:
  de: Hänge-Birke
  de_ch: Hänge-Birke
  en: Silver Birch
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [1000, 2500]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Weiße Rinde, Zweige hängend, kahl und warzig
    en: White bark, twigs hanging, hairless and warty
  - organ: leaf
    de: Blätter dreieckig bis rautenförmig, lang zugespitzt, doppelt gesägt
    en: Leaves triangular to diamond-shaped, long-pointed, doubly serrate
morphology:
  de: >-
    Die weiße Rinde reißt am Stammfuß zu einer groben, schwarzen Borke auf. Von spitzwinklig aufsteigenden
    Ästen hängen dünne, kahle Zweige herab, die durch Harzdrüsen rau sind. Die kahlen Blätter
    haben deutliche Seitenecken und eine ausgezogene Spitze. Reife Fruchtkätzchen zerfallen in
    dreilappige Schuppen und winzige, breit geflügelte Nüsschen.
  en: >-
    At the foot of the trunk the white bark splits into coarse black ridges. Thin, hairless twigs,
    rough with resin warts, hang from steeply ascending boughs. The hairless leaves have distinct
    side corners and a drawn-out tip. Ripe catkins fall apart into three-lobed scales and tiny,
    broadly winged nutlets.
facts:
  de: >-
    Das Betulin der Rinde wirft Licht zurück und schützt den Stamm vor Überhitzung durch die Wintersonne.
    Mit Millionen flugfähiger Früchte besiedelt der Pionier Brachen, Brandflächen und sogar Dachrinnen.
    Sein Pollen löst häufig Heuschnupfen aus.
  en: >-
    Betulin in the bark reflects light and keeps the trunk from overheating in winter sun. With
    millions of airborne fruits this pioneer colonises waste land, burnt ground and even gutters.
    Its pollen is a common cause of hay fever.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular, diamond]
  leaf_division: [simple]
  foliage_type: [nettle_like, oval]
  leaf_margin: [double_serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless, glandular]
  bark: [white, peeling, furrowed]
  bud_color: [brown]
  fruit_type: [nut]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [forest, forest_edge, heath]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
