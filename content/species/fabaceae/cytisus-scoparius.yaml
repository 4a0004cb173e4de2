id: 225
scientific_name: Cytisus scoparius
author: (L.) Link
synonyms: [Sarothamnus scoparius]
common_names:
  de: Gewöhnlicher Besenginster
  de_ch: Besenginster
  en: Broom
levels: [BRONZE, SILVER]
height_cm: [50, 200]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig in allen Teilen, besonders die Samen (Spartein und verwandte Alkaloide).
  en: Poisonous in all parts, especially the seeds (sparteine and related alkaloids).
key_features:
  - organ: stem
    de: Grüne, fünfkantige, dornenlose Rutenzweige
    en: Green, five-angled, thornless switches
  - organ: flower
    de: Große gelbe Blüten mit eingerolltem Griffel
    en: Large yellow flowers with a coiled style
morphology:
  de: >-
    Der Strauch besteht aus aufrechten, auch im Winter grünen, kantigen Ruten. Die kleinen Blätter
    sind unten dreizählig, an den Triebenden einfach und fallen früh ab. Gut zwei Zentimeter große,
    goldgelbe Blüten sitzen einzeln oder zu zweit in den Achseln. Die flachen, schwarz reifenden
    Hülsen sind an den Nähten bewimpert.
  en: >-
    The shrub consists of upright, angled switches that stay green in winter. Its small leaves
    are trifoliate below, simple at the shoot tips, and fall early. Golden flowers a good two
    centimetres long sit singly or in pairs in the axils. The flat pods ripen black and are fringed
    along the seams.
facts:
  de: >-
    Landet eine Hummel, schnellen Griffel und Staubblätter hervor und pudern ihr den Rücken ein.
    Der frostempfindliche Säurezeiger besiedelt Heiden und Schläge. Aus den Ruten band man Besen,
    lateinisch scopae.
  en: >-
    When a bumblebee lands, style and stamens spring out and dust its back. This frost-tender
    indicator of acid soil colonises heaths and clearings. The switches were once bound into besoms,
    scopae in Latin.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [one, 2_to_5]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [trifoliate, simple]
  foliage_type: [tiny, clover_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [green]
  fruit_type: [pod]
  fruit_shape: [flat, elongated]
  fruit_appendage: [none]
  habitat: [heath, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
