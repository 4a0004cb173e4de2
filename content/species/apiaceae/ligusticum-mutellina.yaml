id: 420
scientific_name: Ligusticum mutellina
author: (L.) Crantz
synonyms: [Mutellina adonidifolia, Mutellina purpurea]
common_names:
  de: Alpen-Mutterwurz
  de_ch: Alpen-Liebstock
  en: Alpine Lovage
levels: [L3]
height_cm: [10, 50]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kleine rosa bis purpurne Dolden, Hülle meist fehlend
    en: Small pink to purple umbels, bracts usually absent
  - organ: leaf
    de: Blätter fein gefiedert, kahl, würzig, fast alle grundständig
    en: Leaves finely divided, hairless, aromatic, nearly all basal
  - organ: stem
    de: Stängel am Grund mit Faserschopf
    en: Stem with a tuft of fibres at the base
morphology:
  de: >-
    Über einem braunen Faserschopf stehen kahle, im Umriss dreieckige, zwei- bis dreifach gefiederte
    Blätter mit schmalen, stachelspitzigen Zipfeln. Der Stängel hat höchstens ein bis zwei kleine
    Blätter und eine bis drei Dolden mit sieben bis zehn Strahlen. Die Blüten sind jung purpurn,
    später rosa bis weiß; Hüllchenblätter sind vorhanden.
  en: >-
    Hairless leaves, triangular in outline and two to three times pinnate with narrow, sharp-tipped
    lobes, stand above a brown tuft of fibres. The stem has at most one or two small leaves and
    one to three umbels of seven to ten rays. The flowers are purple when young, later pink to
    white; bracteoles are present.
facts:
  de: >-
    Die «Muttern» gilt bei Älplern als eine der besten Futterpflanzen und steckt in vielen Flurnamen.
    Sie wächst auf frischen, lange schneebedeckten Weiden, wo auch Murmeltiere und Gämsen sie
    suchen.
  en: >-
    Alpine herdsmen rate it among the best forage plants, and its dialect name Muttern appears
    in many place names. It grows on moist pastures with late snow, where marmots and chamois
    also seek it out.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [8_to_15]
  umbel_bracts: [none]
  umbel_bracteoles: [several]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [few_leaves]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, snowbed]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, acidic]
  light: [sun]
