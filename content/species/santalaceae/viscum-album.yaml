id: 813
scientific_name: Viscum album
author: L.
synonyms: []
common_names:
  de: Weiße Mistel
  de_ch: Mistel
  en: Mistletoe
levels: [L2, L3, SILVER]
height_cm: [20, 100]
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
    Blätter und Zweige enthalten giftige Viscotoxine und Lektine; auch die Beeren können Beschwerden
    verursachen.
  en: >-
    Leaves and twigs contain poisonous viscotoxins and lectins, and the berries can also cause
    illness.
key_features:
  - organ: habit
    de: Immergrüner, kugeliger Busch auf Baumästen
    en: Evergreen, ball-shaped bush on tree branches
  - organ: stem
    de: Zweige gelbgrün, regelmäßig gabelig verzweigt
    en: Twigs yellow-green, regularly forked
  - organ: fruit
    de: Weiße Beeren mit klebrigem Schleim
    en: White berries with sticky pulp
morphology:
  de: >-
    Der kugelige Strauch sitzt auf Ästen und gabelt sich jedes Jahr einmal. An den Enden der grünen,
    brüchigen Glieder stehen je zwei ledrige, gelbgrüne, zungenförmige Blätter mit undeutlichen
    Längsnerven. Die unscheinbaren, gelblichen Blüten sitzen zu drei bis fünf in den Gabeln. Weibliche
    Büsche tragen im Winter erbsengroße, durchscheinend weiße Beeren.
  en: >-
    This ball-shaped shrub sits on branches and forks once a year. Each green, brittle segment
    ends in two leathery, yellow-green, tongue-shaped leaves with faint lengthwise veins. The
    inconspicuous, yellowish flowers sit three to five together in the forks. In winter female
    bushes bear translucent white berries the size of peas.
facts:
  de: >-
    Der Halbschmarotzer entzieht dem Wirt mit Senkern Wasser und Nährsalze. Misteldrosseln und
    Mönchsgrasmücken bringen die klebrigen Samen auf neue Äste. Drei Unterarten sind auf Laubbäume,
    Tannen oder Kiefern spezialisiert.
  en: >-
    This hemiparasite draws water and minerals from its host through sinkers. Mistle Thrushes
    and Blackcaps carry the sticky seeds to new branches. Three subspecies specialise on broadleaved
    trees, firs or pines.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [cyme, axillary]
  inflorescence_outline: [along_stem]
  inflorescence_size: [under_3_cm]
  flower_count: [2_to_5]
  stamen_count: [four]
  flower_sex: [dioecious]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [yellow_green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [green]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [white]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  light: [sun, half_shade]
