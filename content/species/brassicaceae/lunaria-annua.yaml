id: 438
scientific_name: Lunaria annua
author: L.
synonyms: [Lunaria biennis]
common_names:
  de: Einjähriges Silberblatt
  de_ch: Garten-Mondviole
  en: Honesty
levels: [L2, L3]
height_cm: [30, 100]
flowering_months: [4, 6]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: fruit
    de: Frucht talergroß, flach, an beiden Enden abgerundet
    en: Fruit coin-like, flat, rounded at both ends
  - organ: flower
    de: Blüten purpurviolett, vierzählig, groß
    en: Flowers purple-violet, four-petalled, large
  - organ: leaf
    de: Blätter herzförmig, grob gezähnt, die oberen sitzend
    en: Leaves heart-shaped, coarsely toothed, the upper ones sessile
morphology:
  de: >-
    Der kräftige Stängel ist steif abstehend behaart. Die großen, herzförmigen Blätter sind unregelmäßig
    grob gezähnt, die unteren gestielt und fast gegenständig, die obersten sitzend. Auf purpurviolette,
    selten weiße und kaum duftende Blüten folgen papierflache, breit elliptische bis runde Früchte
    von drei bis fünf Zentimetern Länge.
  en: >-
    The stout stem has stiff, spreading hairs. The large, heart-shaped leaves are coarsely and
    irregularly toothed, the lower stalked and nearly opposite, the uppermost sessile. Purple-violet,
    rarely white, barely scented flowers are followed by paper-flat, broadly elliptic to round
    fruits three to five centimetres long.
facts:
  de: >-
    Nach dem Abfallen der Fruchtklappen schimmert die Scheidewand wie ein Vollmond, lateinisch
    luna. Die südosteuropäische Gartenpflanze verwildert an Hecken und ist trotz ihres Namens
    meist zweijährig.
  en: >-
    Once the valves drop, the partition shimmers like a full moon, luna in Latin. This garden
    plant from south-east Europe escapes along hedges and, despite the epithet, is usually biennial.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray, bunch]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, opposite]
  leaf_shape: [heart, triangular]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [silicle]
  fruit_shape: [flat, round]
  fruit_appendage: [beak]
  habitat: [ruderal, forest_edge]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade]
