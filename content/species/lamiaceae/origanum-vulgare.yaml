id: 499
scientific_name: Origanum vulgare
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Dost
  de_ch: Echter Dost
  en: Wild Marjoram
levels: [L1, L2, L3, SILVER]
height_cm: [20, 60]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten rosa, in Doldenrispen mit purpurnen Hochblättern
    en: Flowers pink, in flat-topped panicles with purple bracts
  - organ: leaf
    de: Blätter eiförmig, fast ganzrandig, drüsig punktiert, würzig duftend
    en: Leaves ovate, almost entire, gland-dotted, with a spicy scent
morphology:
  de: >-
    Der zähe, oft rotbraune Stängel ist nur undeutlich kantig und im oberen Teil verzweigt. In
    den Achseln der kurz gestielten Blätter sitzen häufig kleine Kurztriebe. Die 4–7 mm langen
    Blüten drängen sich in kopfigen Teilblütenständen; ihre Staubblätter ragen heraus, und der
    Kelch hat fünf gleiche Zähne.
  en: >-
    The wiry, often red-brown stem is only indistinctly angled and branches in its upper part.
    Small leafy shoots commonly sit in the axils of the short-stalked leaves. The flowers, 4–7
    mm long, crowd into head-like clusters; their stamens protrude, and the calyx has five equal
    teeth.
facts:
  de: >-
    Die Kennart sonniger, kalkreicher Säume ist im Hochsommer eine der meistbesuchten Falterblumen.
    Dost geht auf ein altes Wort für Büschel zurück; der griechische Name wird als Bergzierde
    gedeutet.
  en: >-
    Characteristic of sunny, lime-rich woodland fringes, it is among the flowers most visited
    by butterflies in high summer. The Greek genus name is usually interpreted as joy of the mountain.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb, panicle]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square, round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest_edge, dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun, half_shade]
