id: 617
scientific_name: Rhinanthus minor
author: L.
synonyms: [Alectorolophus minor]
common_names:
  de: Kleiner Klappertopf
  de_ch: Kleiner Klappertopf
  en: Yellow-rattle
levels: [L2, L3, SILVER]
height_cm: [10, 40]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das frische Kraut und die Samen sind schwach giftig.
  en: The fresh plant and its seeds are mildly poisonous.
key_features:
  - organ: flower
    de: Blüten gelb, 13–15 mm, Röhre gerade, Schlund offen
    en: Flowers yellow, 13–15 mm, tube straight, throat open
  - organ: flower
    de: Kelch bauchig und kahl, Tragblätter dunkelgrün
    en: Calyx inflated and hairless, bracts dark green
morphology:
  de: >-
    Der fast kahle, vierkantige Stängel ist oft schwarz gestrichelt und wenig verzweigt. Die schmal
    lanzettlichen, gekerbt-gesägten Blätter sitzen gegenständig. Die Krone ragt nur wenig aus
    dem häufig bräunlich überlaufenen Kelch. Der weißliche oder blassblaue Zahn ihrer Oberlippe
    ist gerundet und kürzer als 1 mm.
  en: >-
    The almost hairless, square stem is often streaked with black and little branched. The narrowly
    lanceolate, bluntly serrate leaves are sessile and opposite. The corolla projects only slightly
    from the calyx, which is frequently tinged brown. The whitish or pale blue tooth on its upper
    lip is rounded and under 1 mm long.
facts:
  de: >-
    Er zeigt magere, eher kalkarme Wiesen an. Da seine Samen im Boden nur kurz überdauern, löscht
    ihn früher Schnitt rasch aus. Das Rasseln der Früchte galt früher als Zeichen, dass das Heu
    reif ist.
  en: >-
    It indicates unimproved, rather lime-poor meadows. Since its seeds survive only briefly in
    the soil, early cutting soon wipes it out. The rattling of the fruits was once the signal
    that the hay was ready.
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
  flower_size: [10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, inflated]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate, crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough, hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [flat, round]
  fruit_appendage: [none]
  habitat: [meadow, wetland, dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
