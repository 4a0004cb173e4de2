id: 335
scientific_name: Glechoma hederacea
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Gundermann
  de_ch: Gundelrebe
  en: Ground-ivy
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 25]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig; für Pferde in größerer Menge gefährlich.
  en: Mildly poisonous; dangerous to horses in quantity.
key_features:
  - organ: leaf
    de: Blätter nierenförmig, grob gekerbt, herb würzig riechend
    en: Leaves kidney-shaped, coarsely crenate, with a pungent smell
  - organ: habit
    de: Weit kriechend, an den Knoten wurzelnd
    en: Creeping widely, rooting at the nodes
  - organ: flower
    de: Blüten blauviolett, zu zwei bis drei in den Blattachseln
    en: Flowers blue-violet, two or three in each leaf axil
morphology:
  de: >-
    Von meterlang kriechenden, wintergrünen Sprossen steigen im Frühling kurze Blütentriebe auf.
    Alle Blätter sind lang gestielt, nieren- bis rundlich herzförmig und in der Sonne oft violett
    überlaufen. Die einseitswendigen Blüten haben eine flache, ausgerandete Oberlippe und eine
    dunkel gefleckte, am Schlund bärtige Unterlippe.
  en: >-
    In spring, short flowering shoots rise from wintergreen stems that creep for a metre or more.
    All leaves are long-stalked, kidney-shaped to roundly heart-shaped and often flushed purple
    in the sun. The flowers face one way and have a flat, notched upper lip and a dark-spotted
    lower lip, bearded at the throat.
facts:
  de: >-
    Der Nährstoffzeiger durchzieht Rasen, Hecken und Auenwälder. Hederacea, efeuartig, meint den
    kriechenden Wuchs. Mit der Lupe sieht man, dass sich die Staubbeutel paarweise zu kleinen
    weißen Kreuzen zusammenlegen.
  en: >-
    This indicator of fertile soil threads through lawns, hedges and floodplain woods. Hederacea,
    ivy-like, refers to its trailing habit. A lens shows the anthers meeting in pairs to form
    tiny white crosses.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [whorls, axillary]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [kidney, heart]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green, purple]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless, spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow, forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade, sun]
