id: 378
scientific_name: Iris sibirica
author: L.
synonyms: []
common_names:
  de: Sibirische Schwertlilie
  de_ch: Sibirische Schwertlilie
  en: Siberian Iris
levels: [L2, L3]
height_cm: [50, 100]
flowering_months: [5, 6]
red_list:
  ch: VU
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile, besonders das Rhizom, sind giftig und reizen die Schleimhäute.
  en: All parts, especially the rhizome, are poisonous and irritate the mucous membranes.
key_features:
  - organ: flower
    de: Blauviolette Blüten, Hängeblätter auf hellem Grund geadert
    en: Blue-violet flowers, falls veined on a pale ground
  - organ: leaf
    de: Blätter grasartig, nur 2–6 mm breit
    en: Leaves grass-like, only 2–6 mm wide
morphology:
  de: >-
    Dichte Horste aus schmalen Blättern, die vom runden, hohlen Stängel überragt werden. Er trägt
    ein bis drei Blüten über braunen, trockenhäutigen Hochblättern. Die bartlosen äußeren Perigonblätter
    sind zum Grund hin weißlich und gelb mit violettem Adernetz; die dunkleren inneren stehen
    aufrecht und sind länger als die Griffeläste.
  en: >-
    Dense clumps of narrow leaves, overtopped by the round, hollow stem. This carries one to three
    flowers above brown, papery spathes. The beardless outer tepals are whitish and yellow towards
    the base, with a net of violet veins; the darker inner ones stand erect and are longer than
    the style branches.
facts:
  de: >-
    Trotz ihres Namens ist sie einheimisch und färbt am Bodensee ganze Riede blau. Sie braucht
    wechselnasse Streuwiesen, die erst im Herbst gemäht werden, und erträgt weder Düngung noch
    frühen Schnitt.
  en: >-
    Despite its name it is native, and by Lake Constance it turns whole marshes blue. It needs
    seasonally wet litter meadows mown only in autumn and tolerates neither fertiliser nor early
    cutting.
traits:
  plant_group: [herb]
  growth_form: [upright, tuft]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [over_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [single]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  petal_fusion: [fused]
  flower_markings: [veined, contrasting_center]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [three]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated, three_sided]
  fruit_appendage: [none]
  habitat: [wetland]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
