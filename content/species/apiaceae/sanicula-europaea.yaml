id: 657
scientific_name: Sanicula europaea
author: L.
synonyms: []
common_names:
  de: Wald-Sanikel
  de_ch: Sanikel
  en: Sanicle
levels: [L2, L3, SILVER]
height_cm: [20, 50]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter grundständig, handförmig geteilt, dunkelgrün glänzend
    en: Leaves basal, palmately divided, glossy dark green
  - organ: flower
    de: Kleine, kopfige, weißliche Döldchen
    en: Small, head-like, whitish partial umbels
  - organ: fruit
    de: Früchte kugelig, mit hakigen Stacheln
    en: Fruits globular, with hooked spines
morphology:
  de: >-
    Die wintergrünen, lang gestielten Grundblätter sind kahl und handförmig in drei bis fünf keilige
    Lappen geteilt, deren Zähne in Grannen enden. Der fast blattlose Stängel trägt eine unregelmäßige
    Dolde mit wenigen Strahlen. An diesen sitzen kugelige Köpfchen aus weißen oder rötlichen Blüten
    mit weit herausragenden Staubblättern. Die Früchte sind hakig bestachelt.
  en: >-
    The wintergreen, long-stalked basal leaves are hairless and palmately divided into three to
    five wedge-shaped lobes with bristle-tipped teeth. The almost leafless stem bears an irregular
    umbel of few rays. These end in globular heads of white or pinkish flowers with far-protruding
    stamens. The fruits are covered in hooked spines.
facts:
  de: >-
    Als einer der wenigen Doldenblütler gedeiht er im tiefen Schatten von Buchenwäldern, wo er
    lehmigen Mullboden anzeigt. Die Klettfrüchte bleiben an Wild und Hosenbeinen hängen, weshalb
    er oft Pfade säumt.
  en: >-
    It is one of the few umbellifers to thrive in the deep shade of beech woods, where it indicates
    loamy mull soil. The burred fruits catch on deer and trouser legs, so it often lines paths.
traits:
  plant_group: [herb]
  growth_form: [upright, rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel, head]
  inflorescence_outline: [bunch, ball]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [up_to_7]
  umbel_bracts: [several]
  umbel_bracteoles: [several]
  leaf_arrangement: [basal]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [hooks]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade]
