id: 616
scientific_name: Rhinanthus alectorolophus
author: (Scop.) Pollich
synonyms: [Alectorolophus hirsutus]
common_names:
  de: Zottiger Klappertopf
  de_ch: Zottiger Klappertopf
  en: European Yellow-rattle
levels: [L1, L2, L3, SILVER]
height_cm: [10, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Frisch durch Aucubin schwach giftig.
  en: Mildly poisonous when fresh, owing to aucubin.
key_features:
  - organ: flower
    de: Kelch bauchig, seitlich abgeflacht, dicht zottig
    en: Calyx inflated, flattened sideways, densely shaggy
  - organ: flower
    de: Blüten gelb, etwa 2 cm, Oberlippe mit längerem violettem Zahn
    en: Flowers yellow, about 2 cm, upper lip with a longish violet tooth
morphology:
  de: >-
    Der oben weich behaarte Stängel trägt sitzende, eilanzettliche, regelmäßig gesägte Blattpaare.
    Die bleichgrünen, dreieckigen Tragblätter sind ebenfalls behaart und gleichmäßig gezähnt.
    Die Kronröhre krümmt sich leicht aufwärts; die Unterlippe liegt der Oberlippe an und verschließt
    den Schlund. Deren Zahn wird bis 2 mm lang.
  en: >-
    The stem, softly hairy above, bears pairs of sessile, ovate-lanceolate, regularly serrate
    leaves. The pale green, triangular bracts are also hairy and evenly toothed. The corolla tube
    curves slightly upwards; the lower lip lies against the upper and closes the throat. The tooth
    of the upper lip reaches 2 mm.
facts:
  de: >-
    Der einjährige Halbschmarotzer drückt den Graswuchs in spät gemähten Wiesen sichtbar nieder
    und schafft so Platz für Kräuter. Reife Samen klappern im trockenen Kelch. Alectorolophus
    bedeutet Hahnenkamm, nach den gezackten Tragblättern.
  en: >-
    This annual hemiparasite visibly stunts the grass in late-mown meadows and so makes room for
    other flowers. The ripe seeds rattle in the dry calyx. Alectorolophus means cock's comb, after
    the jagged bracts.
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
  flower_size: [20_to_40_mm, 10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [fused, inflated]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [flat, round]
  fruit_appendage: [none]
  habitat: [meadow, dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
