id: 28
scientific_name: Alchemilla vulgaris aggr.
author: null
synonyms: []
common_names:
  de: Gewöhnlicher Frauenmantel
  de_ch: Gemeiner Frauenmantel
  en: Lady's-mantle
levels: [BRONZE, SILVER]
height_cm: [10, 50]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter rundlich, gefaltet, mit sieben bis elf gezähnten Lappen
    en: Leaves rounded, pleated, with seven to eleven toothed lobes
  - organ: flower
    de: Winzige gelbgrüne Blüten ohne Kronblätter
    en: Tiny yellow-green flowers without petals
morphology:
  de: >-
    Einem kräftigen Rhizom entspringen lang gestielte, rundlich nierenförmige Blätter, die jung
    wie ein Fächer gefaltet sind. Ihre sieben bis elf Lappen reichen höchstens bis zur Mitte und
    sind ringsum gezähnt. Die aufsteigenden Stängel tragen lockere Rispen aus gelbgrünen Knäueln.
    Jede Blüte hat vier Kelch-, Außenkelch- und Staubblätter.
  en: >-
    Long-stalked, roundish kidney-shaped leaves, folded like a fan when young, spring from a stout
    rhizome. Their seven to eleven lobes reach halfway at most and are toothed all round. The
    ascending stems carry loose panicles of yellow-green clusters. Each flower has four sepals,
    four epicalyx segments and four stamens.
facts:
  de: >-
    In feuchten Nächten pressen die Blattzähne Wasser aus, das sich als Perle in der Blattmitte
    sammelt; die Alchemisten schätzten diese Tropfen. Weil Samen ohne Befruchtung entstehen, umfasst
    die Gruppe Dutzende von Kleinarten.
  en: >-
    On humid nights the leaf teeth exude water, which gathers as a pearl in the centre; alchemists
    prized these drops. Because seeds form without fertilisation, the group comprises dozens of
    microspecies.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle, cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [kidney, round]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like, rounded]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [leaf_like]
  stem_section: [round]
  stem_hairs: [spreading, hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [meadow, tall_herbs, alpine_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun, half_shade]
