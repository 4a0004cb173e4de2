id: 219
scientific_name: Cruciata laevipes
author: Opiz
synonyms: [Galium cruciata]
common_names:
  de: Gewimpertes Kreuzlabkraut
  de_ch: Behaartes Kreuzlabkraut
  en: Crosswort
levels: [L2, L3, SILVER]
height_cm: [15, 50]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter zu viert gekreuzt, gelbgrün, dreinervig, behaart
    en: Leaves in crosses of four, yellow-green, three-veined, hairy
  - organ: flower
    de: Blüten winzig, gelb, in Büscheln in den Blattachseln
    en: Flowers tiny, yellow, clustered in the leaf axils
morphology:
  de: >-
    Die schlaffen, vierkantigen Stängel sind lang abstehend behaart und oberhalb des Grundes kaum
    verzweigt. Ihre elliptischen, 1–2 cm langen Blätter stehen in vielen Stockwerken. Die nach
    Honig duftenden Blütenbüschel bleiben kürzer als das Laub. Zur Reife biegen sich die glatten,
    kugeligen Früchte unter die herabgeschlagenen Blätter.
  en: >-
    The weak, square stems have long, spreading hairs and scarcely branch above the base. Their
    elliptic leaves, 1–2 cm long, stand in many tiers. The honey-scented flower clusters remain
    shorter than the foliage. As they ripen, the smooth, globular fruits bend beneath the down-turned
    leaves.
facts:
  de: >-
    Es bildet im Frühling gelbgrüne Flecken an Hecken, Ufern und nährstoffreichen Wiesenrändern.
    Von oben gesehen ergibt jeder Blattquirl ein Kreuz, lateinisch crux. Anders als bei Galium
    fehlt ein endständiger Blütenstand.
  en: >-
    In spring it makes yellow-green patches along hedges, banks and fertile meadow edges. Seen
    from above, each leaf whorl forms a cross, Latin crux. Unlike Galium, it has no terminal inflorescence.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [whorls, axillary]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [tiny, oval]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [soft, ciliate]
  leaf_color: [yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [unbranched, from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest_edge, meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade, sun]
