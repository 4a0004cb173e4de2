id: 92
scientific_name: Bartsia alpina
author: L.
synonyms: []
common_names:
  de: Alpen-Bartschie
  de_ch: Alpenhelm
  en: Alpine Bartsia
levels: [L3]
height_cm: [10, 25]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Obere Blätter trüb violett überlaufen
    en: Upper leaves flushed dull violet
  - organ: flower
    de: Blüten dunkelviolett, drüsig, Oberlippe länger als die Unterlippe
    en: Flowers dark violet, glandular, upper lip longer than the lower
morphology:
  de: >-
    Der unverzweigte, behaarte Stängel entspringt einem kriechenden Wurzelstock. Seine kreuzgegenständigen,
    sitzenden Blätter sind eiförmig, runzelig und stumpf gezähnt. In den Achseln der obersten
    stehen einzeln knapp 2 cm lange, schmale Rachenblüten, die zusammen eine kurze Ähre bilden.
    Die Frucht ist eine Kapsel mit geflügelten Samen.
  en: >-
    The unbranched, hairy stem arises from a creeping rhizome. Its sessile leaves, in crossed
    pairs, are ovate, wrinkled and bluntly toothed. Narrow two-lipped flowers just under 2 cm
    long stand singly in the uppermost axils and together form a short spike. The fruit is a capsule
    with winged seeds.
facts:
  de: >-
    Der ausdauernde Halbschmarotzer wächst in Quellmooren und frischen Bergrasen. Linné benannte
    die düstere Pflanze zum Gedenken an seinen Freund Johann Bartsch, der 1738 jung in Surinam
    starb.
  en: >-
    This perennial hemiparasite grows in spring-fed mires and moist mountain turf. Linnaeus named
    the sombre plant in memory of his friend Johann Bartsch, who died young in Suriname in 1738.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [two_lipped]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate, serrate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green, purple]
  leaf_texture: [wrinkled]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, square]
  stem_hairs: [spreading, glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, wetland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
