id: 708
scientific_name: Soldanella pusilla
author: Baumg.
synonyms: [Soldanella alpicola]
common_names:
  de: Zwerg-Alpenglöckchen
  de_ch: Kleines Alpenglöckchen
  en: Dwarf Snowbell
levels: [L3]
height_cm: [3, 10]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten einzeln, eng glockig, nur zu einem Viertel gefranst
    en: Flowers solitary, narrowly bell-shaped, fringed for only a quarter
  - organ: leaf
    de: Blätter höchstens 1 cm breit, Nerven oberseits hervortretend
    en: Leaves at most 1 cm wide, veins raised above
morphology:
  de: >-
    Das zierliche Pflänzchen hat dünne, rundlich nierenförmige Grundblätter mit fein runzeliger
    Oberseite. Auf dem Schaft hängt fast stets nur eine blass rotviolette Blüte, die innen dunkler
    längs gestreift ist. Schlundschuppen fehlen, und der Griffel bleibt in der 10–15 mm langen
    Krone verborgen.
  en: >-
    This dainty plant has thin, round to kidney-shaped basal leaves with a finely wrinkled upper
    surface. The stalk almost always dangles a single pale reddish-violet flower, streaked darker
    inside. There are no throat scales, and the style remains hidden within the corolla, which
    is 10–15 mm long.
facts:
  de: >-
    Es ist eine Kennart saurer Schneetälchen, die nur zwei bis drei Monate im Jahr schneefrei
    sind. Pusilla heißt winzig. Gegenüber Soldanella alpina ist alles sparsamer: eine Blüte, kurze
    Fransen, kleine Blätter.
  en: >-
    It is characteristic of acid snowbeds that lie open for only two or three months a year. Pusilla
    means tiny. Compared with Soldanella alpina everything is more frugal: one flower, short fringes,
    small leaves.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [fringed]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [kidney, round]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [snowbed, alpine_grassland]
  altitude: [alpine]
  soil_moisture: [damp]
  soil_reaction: [acidic]
  light: [sun]
