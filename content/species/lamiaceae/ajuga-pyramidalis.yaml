id: 25
scientific_name: Ajuga pyramidalis
author: L.
synonyms: []
common_names:
  de: Pyramiden-Günsel
  de_ch: Pyramiden-Günsel
  en: Pyramidal Bugle
levels: [L3]
height_cm: [5, 20]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Dichte vierkantige Pyramide, ohne Ausläufer
    en: Dense four-sided pyramid, without runners
  - organ: flower
    de: Rotviolette Tragblätter doppelt so lang wie die Blüten
    en: Reddish-violet bracts twice as long as the flowers
morphology:
  de: >-
    Über einer Rosette aus großen, verkehrt eiförmigen, schwach gekerbten Blättern steht ein gedrungener,
    behaarter Stängel. Seine dicht gestaffelten Blätter werden nach oben gleichmäßig kleiner und
    sind meist rotviolett überlaufen. Dazwischen verstecken sich hell blauviolette Blüten mit
    dreilappiger Unterlippe und verkümmerter Oberlippe. Ausläufer werden nicht gebildet.
  en: >-
    A stocky, hairy stem rises from a rosette of large, obovate, faintly crenate leaves. Its closely
    tiered leaves shrink evenly upwards and are usually flushed reddish violet. Half hidden among
    them sit pale blue-violet flowers with a three-lobed lower lip and a vestigial upper one.
    No runners are formed.
facts:
  de: >-
    Er zeigt saure, magere Böden an und wächst vor allem in Borstgrasweiden der Berge. Die gefärbten
    Tragblätter übernehmen das Anlocken der Hummeln und schützen die Blüten wie Dachziegel vor
    Regen.
  en: >-
    An indicator of poor, acid soil, found chiefly in mountain mat-grass pastures. The coloured
    bracts do the work of attracting bumblebees and shelter the flowers from rain like roof tiles.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [whorls, spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [absent]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
