id: 114
scientific_name: Calluna vulgaris
author: (L.) Hull
synonyms: []
common_names:
  de: Heidekraut
  de_ch: Besenheide
  en: Heather
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 60]
flowering_months: [7, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter schuppenförmig, 1–3 mm, vierzeilig dachziegelig
    en: Leaves scale-like, 1–3 mm, overlapping in four rows
  - organ: flower
    de: Rosalila Kelch länger als die Krone
    en: Lilac-pink calyx longer than the corolla
morphology:
  de: >-
    Der immergrüne Zwergstrauch ist dicht besenartig verzweigt. Seine gegenständigen Blättchen
    sitzen mit zwei kleinen Spornen am Zweig. Die etwa 4 mm langen, vierzähligen Blüten stehen
    in einseitswendigen Trauben; was wie ein grüner Kelch aussieht, sind Vorblätter. Die Blütenhülle
    bleibt trockenhäutig bis in den Winter erhalten.
  en: >-
    This evergreen dwarf shrub is densely branched like a broom. Its tiny opposite leaves sit
    on the twig with two small spurs. The four-parted flowers, about 4 mm long, stand in one-sided
    racemes; what looks like a green calyx is a set of bracteoles. The dry, papery flowers persist
    into winter.
facts:
  de: >-
    Der Säurezeiger beherrscht Heiden, die durch Rodung, Schafweide und Plaggenhieb entstanden
    und ohne Pflege verwalden. Wurzelpilze erschließen ihm den Rohhumus. Griechisch kallynein
    heißt fegen: Aus den Zweigen band man Besen.
  en: >-
    This acid indicator dominates heaths created by clearance, sheep grazing and turf cutting,
    which revert to woodland if left alone. Root fungi unlock the raw humus for it. Greek kallynein
    means to sweep: the twigs made brooms.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding, sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free, epicalyx]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [scale]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [eared]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [spreading, hairless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [heath, bog, forest]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [dry, damp]
  soil_reaction: [acidic]
  light: [sun]
