id: 235
scientific_name: Dianthus deltoides
author: L.
synonyms: []
common_names:
  de: Heide-Nelke
  de_ch: Heide-Nelke
  en: Maiden Pink
levels: [SILVER]
height_cm: [10, 40]
flowering_months: [6, 9]
red_list:
  ch: VU
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten purpurrot mit weißen Punkten und dunklem Ring
    en: Flowers magenta with white dots and a dark ring
  - organ: stem
    de: Stängel sehr kurz rauhaarig, oben gabelig verzweigt
    en: Stem minutely rough-hairy, forked above
morphology:
  de: >-
    Lockerrasige Staude mit kurzen, stumpfblättrigen Kriechtrieben und aufsteigenden, fein flaumigen
    Stängeln. Die Stängelblätter sind linealisch, am Rand rau und nur kurz verwachsen. Die einzeln
    stehenden Blüten haben gezähnte, purpurrote Kronblätter mit weißen Tupfen und einer dunklen
    Querlinie. Meist zwei begrannte Schuppen erreichen die halbe Kelchlänge.
  en: >-
    A loosely tufted perennial with short, blunt-leaved creeping shoots and ascending, finely
    downy stems. The stem leaves are linear, rough-edged and only shortly joined. The solitary
    flowers have toothed magenta petals with white flecks and a dark cross-line. There are usually
    two awned scales, half as long as the calyx.
facts:
  de: >-
    Die Zeichnung jedes Kronblatts erinnert an den griechischen Buchstaben Delta. Die Art meidet
    Kalk und zeigt magere, sandige Weiden an; am Abend schließen sich ihre Blüten.
  en: >-
    The marking on each petal recalls the Greek letter delta. The species avoids lime and indicates
    poor, sandy pastures; its flowers close up in the evening.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, red]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary, cyme]
  inflorescence_outline: [single]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [fringed]
  flower_markings: [spotted, contrasting_center]
  spur: [none]
  calyx: [fused, epicalyx]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [fused_pair]
  leaf_venation: [parallel]
  leaf_hairs: [rough]
  leaf_color: [green, blue_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [dry_grassland, heath]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
