id: 33
scientific_name: Allium vineale
author: L.
synonyms: []
common_names:
  de: Weinberg-Lauch
  de_ch: Weinberg-Lauch
  en: Wild Onion
levels: [SILVER]
height_cm: [30, 70]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Dichter Kopf aus Brutzwiebeln, wenige oder keine Blüten
    en: Dense head of bulbils, with few flowers or none
  - organ: leaf
    de: Blätter blaugrün, röhrig, oberseits engrinnig
    en: Leaves blue-green, tubular, narrowly grooved above
morphology:
  de: >-
    Der steife, runde Stängel ist etwa bis zur Mitte mit dünnen, hohlen, nach Lauch riechenden
    Blättern besetzt, die früh welken. Eine einteilige, hinfällige Hülle umgibt den Kopf aus sitzenden,
    oft schon austreibenden Brutzwiebeln. Dazwischen stehen manchmal lang gestielte, kleine, rosa
    bis grünliche Blüten mit herausragenden Staubblättern.
  en: >-
    The stiff, round stem is clothed to about the middle with thin, hollow, onion-scented leaves
    that wither early. A single, soon-falling spathe surrounds the head of stalkless bulbils,
    which often sprout in place. Among them there may be small, long-stalked, pink to greenish
    flowers with protruding stamens.
facts:
  de: >-
    Dank Brut- und Nebenzwiebeln übersteht die Art das Hacken im Weinberg und wird dabei sogar
    verteilt. Im Spätwinter fallen ihre schnittlauchartigen Büschel in Parkrasen und an Böschungen
    auf.
  en: >-
    Thanks to bulbils and offsets it survives hoeing in vineyards and is even spread by it. In
    late winter its chive-like tufts stand out in park lawns and on banks.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [garlic]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, green]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [under_5_mm]
  inflorescence: [umbel, head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [round, three_sided]
  fruit_appendage: [none]
  habitat: [arable, ruderal, dry_grassland]
  altitude: [colline]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
