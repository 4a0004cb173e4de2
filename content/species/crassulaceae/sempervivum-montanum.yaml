id: 682
scientific_name: Sempervivum montanum
author: L.
synonyms: []
common_names:
  de: Berg-Hauswurz
  de_ch: Berg-Hauswurz
  en: Mountain House-leek
levels: [L3]
height_cm: [5, 20]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: N
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter beidseits dicht kurz drüsig, harzig riechend
    en: Leaves densely and shortly glandular on both sides, resin-scented
  - organ: flower
    de: Blüten trüb rotviolett, meist zwölf schmale Kronblätter
    en: Flowers dull reddish violet, usually twelve narrow petals
morphology:
  de: >-
    Die mattgrünen, zwei bis vier Zentimeter breiten Rosetten bilden an dünnen Ausläufern Tochterrosetten.
    Ihre fleischigen Blätter sind auf beiden Flächen fein drüsig, riechen harzig und tragen kein
    Gespinst. Am beblätterten Stängel öffnen sich zwei bis acht große, trüb rotviolette Blüten
    mit etwa zwölf lineal-lanzettlichen Kronblättern.
  en: >-
    The dull green rosettes, two to four centimetres wide, produce offsets on thin runners. Their
    fleshy leaves are finely glandular on both faces, smell of resin and carry no web. Two to
    eight large, dull reddish-violet flowers, with about twelve linear-lanceolate petals, open
    on the leafy stem.
facts:
  de: >-
    Sie steigt auf Silikat bis über 3000 Meter. Ihre Spaltöffnungen kann sie bei Trockenheit tagsüber
    geschlossen halten, weil sie Kohlendioxid nachts aufnimmt und als Äpfelsäure zwischenspeichert.
  en: >-
    On siliceous rock it climbs above 3,000 metres. In dry weather it can keep its stomata shut
    by day, because it takes up carbon dioxide at night and stores it as malic acid.
traits:
  plant_group: [herb]
  growth_form: [rosette, cushion]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [resinous]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [star]
  flower_shade: [dark]
  petal_count: [many]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [succulent]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [rock, alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
