id: 332
scientific_name: Geum montanum
author: L.
synonyms: [Sieversia montana]
common_names:
  de: Berg-Nelkenwurz
  de_ch: Berg-Nelkenwurz
  en: Alpine Avens
levels: [L3]
height_cm: [5, 30]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter leierförmig gefiedert mit sehr großer Endfieder
    en: Leaves lyrate, with a very large terminal leaflet
  - organ: flower
    de: Große gelbe Einzelblüte, später federiger Fruchtschopf
    en: Large solitary yellow flower, later a feathery seed head
morphology:
  de: >-
    Die behaarte Rosettenstaude bildet keine Ausläufer. An ihren runzeligen Grundblättern folgt
    auf kleine Seitenfiedern eine viel größere, rundliche, gekerbte Endfieder. Der kleinblättrige
    Stängel trägt meist eine einzige goldgelbe, drei bis vier Zentimeter breite Blüte mit fünf
    oder sechs Kronblättern. Die ungegliederten Griffel wachsen zu einer rötlichen Perücke aus.
  en: >-
    This hairy rosette perennial makes no runners. On its wrinkled basal leaves, small side leaflets
    lead up to a much larger, rounded, crenate terminal one. The small-leaved stem usually bears
    one golden flower three to four centimetres wide, with five or six petals. The unjointed styles
    grow out into a reddish wig.
facts:
  de: >-
    Sie blüht bald nach der Schneeschmelze in sauren Borstgrasweiden. Wegen des Fruchtschopfs
    heißt sie auch Petersbart. Anders als bei den Nelkenwurzen des Tieflands verbreitet der Wind
    ihre Früchte, nicht ein Tierfell.
  en: >-
    It flowers soon after the thaw in acid Mat-grass pastures. The seed head has earned it the
    Alpine name of Peter's beard. Unlike the lowland avens, it entrusts its fruits to the wind
    rather than to fur.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five, six]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round, obovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [present]
  stipules: [leaf_like]
  leaflet_count: [5_to_9, 10_to_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [feathery_style]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
