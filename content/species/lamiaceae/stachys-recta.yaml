id: 723
scientific_name: Stachys recta
author: L.
synonyms: []
common_names:
  de: Aufrechter Ziest
  de_ch: Aufrechter Ziest
  en: Perennial Yellow-woundwort
levels: [L2, L3]
height_cm: [20, 60]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten gelblich weiß, Unterlippe purpurbraun gezeichnet
    en: Flowers yellowish white, lower lip marked purplish brown
  - organ: leaf
    de: Blätter schmal länglich, runzelig, obere sitzend
    en: Leaves narrowly oblong, wrinkled, upper ones sessile
morphology:
  de: >-
    Mehrere rauhaarige Stängel steigen aus einem holzigen Wurzelstock auf. Die 2–5 cm langen,
    fein gekerbten Blätter verschmälern sich zum Grund; eine Rosette fehlt. Sechs- bis zehnblütige
    Scheinquirle bilden eine lange, unten unterbrochene Ähre. Die Kelchzähne enden in einer kahlen
    Stachelspitze, die schmale Oberlippe steht aufrecht.
  en: >-
    Several roughly hairy stems rise from a woody rootstock. The finely crenate leaves, 2–5 cm
    long, narrow towards the base; there is no rosette. Whorls of six to ten flowers form a long
    spike, interrupted below. The calyx teeth end in a hairless spine, and the narrow upper lip
    stands erect.
facts:
  de: >-
    Mit bis zu zwei Meter tiefen Wurzeln übersteht er die Sommerdürre in Kalk-Trockenrasen und
    an Felshängen. Als Beschreikraut sollte er im Volksglauben Kinder vor Verwünschungen schützen.
  en: >-
    Roots up to two metres deep carry it through summer drought in dry limestone grassland and
    on rocky slopes. In German folk belief it protected children from being bewitched.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [spike, whorls]
  inflorescence_outline: [candle, along_stem]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, forest_edge, rock]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
