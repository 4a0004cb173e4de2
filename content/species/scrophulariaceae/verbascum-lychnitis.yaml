id: 781
scientific_name: Verbascum lychnitis
author: L.
synonyms: []
common_names:
  de: Mehlige Königskerze
  de_ch: Lampen-Königskerze
  en: White Mullein
levels: [L2, L3, SILVER]
height_cm: [50, 150]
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
    de: Blätter oberseits fast kahl, unterseits mehlig graufilzig, nicht herablaufend
    en: Leaves almost hairless above, mealy grey beneath, not decurrent
  - organ: flower
    de: Blüten hellgelb oder weiß, alle Staubfäden weißwollig
    en: Flowers pale yellow or white, all filaments white-woolly
  - organ: habit
    de: Oben wie ein Kandelaber verzweigt
    en: Branched above like a candelabra
morphology:
  de: >-
    Der kantige Stängel wirkt durch kurze Sternhaare wie mit Mehl bestäubt. Die länglichen, schwach
    gekerbten Grundblätter verschmälern sich in einen kurzen Stiel, die oberen Blätter sitzen.
    An steil aufgerichteten Rispenästen stehen Knäuel aus zwei bis sieben flachen, 12–20 mm breiten
    Blüten mit fünf gleichartigen Staubbeuteln.
  en: >-
    Short star-shaped hairs make the angular stem look dusted with flour. The oblong, faintly
    crenate basal leaves taper into a short stalk; the upper leaves are sessile. The steeply ascending
    panicle branches carry clusters of two to seven flat flowers, 12–20 mm wide, with five identical
    anthers.
facts:
  de: >-
    Die Zweijährige wächst an warmen, kalkreichen Böschungen und Gebüschsäumen; gebietsweise überwiegt
    die weiße Form. Lychnitis geht auf griechisch lychnos, Lampe, zurück, denn aus filzigen Königskerzenblättern
    drehte man Dochte.
  en: >-
    This biennial grows on warm, lime-rich banks and scrub margins; in some districts the white
    form prevails. Lychnitis goes back to Greek lychnos, lamp, because felted mullein leaves were
    twisted into wicks.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [panicle]
  inflorescence_outline: [candle, spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [felted, sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest_edge, dry_grassland, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
