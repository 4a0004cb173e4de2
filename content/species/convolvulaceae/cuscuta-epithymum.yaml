id: 220
scientific_name: Cuscuta epithymum
author: (L.) L.
synonyms: []
common_names:
  de: Quendel-Seide
  de_ch: Quendel-Seide
  en: Dodder
levels: [L3]
height_cm: [10, 60]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Blattlose, rötliche Fäden überspinnen andere Pflanzen
    en: Leafless reddish threads spun over other plants
  - organ: flower
    de: Blüten blassrosa, fünfzählig, in erbsengroßen Knäueln
    en: Flowers pale pink, five-parted, in pea-sized clusters
morphology:
  de: >-
    Die haardünnen, verzweigten Stängel haben weder Wurzeln noch grüne Blätter und haften mit
    Saugorganen am Wirt. An ihnen sitzen kugelige, 5–10 mm breite Knäuel wachsartiger Blüten.
    Deren Röhre wird von zusammenneigenden Schuppen verschlossen; die Staubblätter und die zwei
    Griffel ragen zwischen den spitzen, ausgebreiteten Zipfeln hervor.
  en: >-
    The hair-thin, branched stems have neither roots nor green leaves and cling to the host by
    suckers. They bear globular clusters of waxy flowers, 5–10 mm across. Converging scales close
    the corolla tube, and the stamens and two styles project between the pointed, spreading lobes.
facts:
  de: >-
    Der Vollschmarotzer befällt in Magerrasen und Heiden Thymian, Ginster, Klee und Besenheide.
    Sein Keimling sucht kreisend nach einem Wirt und stirbt, wenn er keinen findet. Volksnamen
    sind Teufelszwirn und Hexenseide.
  en: >-
    Wholly parasitic, it attacks thyme, greenweed, clover and heather in poor grassland and heaths.
    Its seedling circles in search of a host and dies if it finds none. Epithymum means upon thyme.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [annual]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [scale]
  leaf_division: [reduced]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_attachment: [sessile]
  leaf_hairs: [hairless]
  leaf_color: [not_green]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base, above]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [dry_grassland, heath]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, acidic]
  light: [sun]
