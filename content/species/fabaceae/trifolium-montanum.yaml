id: 759
scientific_name: Trifolium montanum
author: L.
synonyms: []
common_names:
  de: Berg-Klee
  de_ch: Berg-Klee
  en: Mountain Clover
levels: [L1, L2, L3]
height_cm: [15, 50]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel aufrecht, wollig behaart, mit weißen Köpfen
    en: Stem upright, woolly, with white heads
  - organ: leaf
    de: Blättchen lanzettlich, scharf gezähnt, unterseits behaart
    en: Leaflets lanceolate, sharply toothed, hairy beneath
morphology:
  de: >-
    Die steif aufrechten, dicht behaarten Stängel tragen nur wenige Blätter. Die derben, länglich
    lanzettlichen Blättchen sind oben kahl, unten seidig, und ihre verdickten Seitennerven laufen
    in feine, stechende Zähnchen aus. Meist zwei dichte, weiße bis elfenbeinfarbene Köpfe stehen
    am Stängelende. Die Einzelblüten sind nur sehr kurz gestielt.
  en: >-
    The stiffly upright, densely hairy stems carry few leaves. The firm, oblong-lanceolate leaflets
    are hairless above and silky below, and their thickened side veins run out into fine, sharp
    teeth. Usually two dense, white to ivory heads stand at the top. The individual flowers have
    only very short stalks.
facts:
  de: >-
    Trotz des Namens wächst er auch im Tiefland, sofern der Boden mager, kalkhaltig und zeitweise
    trocken ist. Er zeigt artenreiche Halbtrockenrasen an und geht bei Düngung oder Verbrachung
    rasch zurück.
  en: >-
    Despite the name it also grows in the lowlands, provided the soil is poor, limy and dry at
    times. It indicates species-rich semi-dry grassland and declines quickly when this is fertilised
    or abandoned.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [pea]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright, nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
