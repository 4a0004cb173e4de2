id: 314
scientific_name: Genista tinctoria
author: L.
synonyms: []
common_names:
  de: Färber-Ginster
  de_ch: Färber-Ginster
  en: Dyer's Greenweed
levels: [SILVER]
height_cm: [30, 70]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die ganze Pflanze ist durch Cytisin und verwandte Alkaloide giftig.
  en: The whole plant is poisonous owing to cytisine and related alkaloids.
key_features:
  - organ: leaf
    de: Blätter ungeteilt, lanzettlich, fast sitzend
    en: Leaves undivided, lanceolate, almost sessile
  - organ: stem
    de: Dornenlose, grüne, gefurchte Zweige mit gelben Endtrauben
    en: Thornless, green, grooved twigs ending in yellow racemes
morphology:
  de: >-
    Der dornenlose Halbstrauch verholzt nur am Grund und treibt gefurchte, grüne Zweige. Die einfachen,
    lanzettlichen Blätter sind dunkelgrün, am Rand gewimpert und haben winzige pfriemliche Nebenblätter.
    Kahle, goldgelbe Blüten von gut einem Zentimeter Länge bilden endständige, beblätterte Trauben.
    Auch die schmalen, flachen Hülsen sind meist kahl.
  en: >-
    This thornless subshrub is woody only at the base and sends up grooved green twigs. The simple,
    lanceolate leaves are dark green and fringed, with tiny awl-shaped stipules. Hairless golden
    flowers just over a centimetre long form leafy terminal racemes. The narrow, flat pods are
    usually hairless too.
facts:
  de: >-
    Die Art zeigt magere, wechselfrische Böden in Wiesen, Heiden und lichten Eichenwäldern an.
    Sie lieferte einen gelben Wollfarbstoff, der zusammen mit dem Blau des Waids ein haltbares
    Grün ergab.
  en: >-
    It indicates poor, intermittently moist soils in meadows, heaths and open oak woods. It yielded
    a yellow dye for wool which, combined with the blue of woad, gave a lasting green.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless, appressed]
  bark: [smooth]
  fruit_type: [pod]
  fruit_shape: [flat, elongated]
  fruit_appendage: [none]
  habitat: [dry_grassland, heath, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
