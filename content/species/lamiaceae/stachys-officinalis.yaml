id: 721
scientific_name: Stachys officinalis
author: (L.) Trevis.
german_checklist_name: Betonica officinalis
synonyms: [Betonica officinalis]
common_names:
  de: Heil-Ziest
  de_ch: Echte Betonie
  en: Betony
levels: [SILVER]
height_cm: [20, 70]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter länglich, am Grund herzförmig, sehr regelmäßig gekerbt
    en: Leaves oblong, heart-shaped at the base, very regularly crenate
  - organ: flower
    de: Blüten purpurrosa, in dichter, kurzer Ähre am Stängelende
    en: Flowers purplish pink, in a short, dense terminal spike
morphology:
  de: >-
    Die meisten Blätter stehen lang gestielt in einer grundständigen Rosette. Der straffe, unverzweigte
    Stängel trägt nur zwei bis drei weit entfernte, schmalere Paare. Unter der kopfigen Scheinähre
    ist oft ein einzelner Quirl abgerückt. Die Kronen sind 10–15 mm lang, ungefleckt und haben
    eine fast flache Oberlippe.
  en: >-
    Most of the leaves are long-stalked and form a basal rosette. The taut, unbranched stem has
    only two or three widely spaced, narrower pairs. A single whorl is often set apart below the
    head-like spike. The corollas are 10–15 mm long, unspotted, and have an almost flat upper
    lip.
facts:
  de: >-
    Die Art zeigt magere, wechselfeuchte Böden an und gedeiht in Streuwiesen wie in Halbtrockenrasen.
    Frühen Schnitt und Düngung erträgt sie schlecht. Ihr Blattrand sieht aus wie mit der Zackenschere
    geschnitten.
  en: >-
    It indicates poor soils that are alternately wet and dry, thriving in litter meadows and semi-dry
    grassland alike. Early mowing and fertiliser drive it out. The leaf edge looks as if cut with
    pinking shears.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [spike, whorls]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, dry_grassland, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, acidic]
  light: [sun]
