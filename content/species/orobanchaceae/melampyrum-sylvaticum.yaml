id: 462
scientific_name: Melampyrum sylvaticum
author: L.
synonyms: []
common_names:
  de: Wald-Wachtelweizen
  de_ch: Wald-Wachtelweizen
  en: Small Cow-wheat
levels: [L2, L3]
height_cm: [10, 25]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten dottergelb, nur 6–10 mm, Röhre gekrümmt
    en: Flowers yolk-yellow, only 6–10 mm, tube curved
  - organ: flower
    de: Schlund offen, Kelchzähne abstehend
    en: Throat open, calyx teeth spreading
morphology:
  de: >-
    Der zarte Stängel ist einfach oder trägt wenige Äste. Laub- und Tragblätter sehen fast gleich
    aus: Sie sind gegenständig, lanzettlich, grün und ganzrandig, die obersten selten mit einem
    kurzen Zahnpaar. Die kurzen Blüten stehen paarweise nach einer Seite gewendet; ihre Unterlippe
    ist herabgebogen, die Röhre kaum länger als der Kelch.
  en: >-
    The slender stem is simple or has a few branches. Leaves and bracts look almost alike: opposite,
    lanceolate, green and entire, the uppermost rarely with a pair of short teeth. The short flowers
    stand in pairs turned to one side; the lower lip bends down and the tube barely exceeds the
    calyx.
facts:
  de: >-
    Er begleitet moosreiche Fichtenwälder der Berge und zapft dort die Wurzeln von Fichte und
    Heidelbeere an. Beim Trocknen wird er schwarz. Merkhilfe gegenüber Melampyrum pratense: kleiner,
    dunkler gelb und mit offenem Mund.
  en: >-
    It accompanies mossy mountain spruce forest, where it taps the roots of spruce and bilberry.
    It blackens on drying. To tell it from Common Cow-wheat, think smaller, deeper yellow and
    open-mouthed.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [along_stem, candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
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
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, square]
  stem_hairs: [in_lines]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg, flat]
  fruit_appendage: [none]
  habitat: [forest, heath]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [shade, half_shade]
