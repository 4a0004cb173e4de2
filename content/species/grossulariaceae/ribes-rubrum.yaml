id: 620
scientific_name: Ribes rubrum
author: L.
synonyms: []
common_names:
  de: Rote Johannisbeere
  de_ch: Rote Johannisbeere
  en: Red Currant
levels: [SILVER]
height_cm: [80, 200]
flowering_months: [4, 5]
red_list:
  ch: null
  de: '*'
origin:
  ch: N
  de: I
is_toxic: false
warning:
  de: >-
    Die roten Früchte von Heckenkirsche, Schneeball und Seidelbast sehen ähnlich aus und sind
    giftig.
  en: >-
    The red fruits of Fly Honeysuckle, Guelder-rose and Mezereon look similar and are poisonous.
key_features:
  - organ: flower
    de: Flache, gelbgrüne Blüten in hängenden Trauben
    en: Flat, yellow-green flowers in hanging racemes
  - organ: leaf
    de: Blätter wechselständig, drei- bis fünflappig, geruchlos, Zweige stachellos
    en: Leaves alternate, three- to five-lobed, scentless, twigs unarmed
morphology:
  de: >-
    Der stachellose Strauch hat wechselständige, bis 8 cm breite Blätter mit drei bis fünf stumpfen,
    grob gesägten Lappen und herzförmigem Grund. Duftdrüsen fehlen ihnen. Die grünlichen Blüten
    hängen zu zehn bis zwanzig in Trauben; ihre ausgebreiteten Kelchzipfel sind viel größer als
    die Kronblätter und umgeben einen fünfeckigen Ringwulst. Die Beeren sind durchscheinend rot.
  en: >-
    This unarmed shrub has alternate leaves up to 8 cm wide with three to five blunt, coarsely
    serrate lobes and a heart-shaped base. They lack scent glands. Ten to twenty greenish flowers
    hang in each raceme; their spreading sepals are much larger than the petals and surround a
    raised five-sided ring. The berries are translucent red.
facts:
  de: >-
    Wild wächst sie in nassen Auwäldern des westlichen Europas, vielerorts ist sie aber nur aus
    Gärten verwildert. Ihre Beeren reifen um den Johannistag am 24. Juni und werden von Vögeln
    verschleppt.
  en: >-
    It grows wild in wet floodplain woods of western Europe, but in many places is only a garden
    escape. The berries ripen around St John's Day, 24 June, which gave the German name, and are
    spread by birds.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [round, heart]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like]
  leaf_margin: [serrate, double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [peeling]
  bud_color: [brown]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest, forest_edge]
  altitude: [colline]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [half_shade, shade]
