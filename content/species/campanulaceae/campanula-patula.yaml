id: 119
scientific_name: Campanula patula
author: L.
synonyms: []
common_names:
  de: Wiesen-Glockenblume
  de_ch: Wiesen-Glockenblume
  en: Spreading Bellflower
levels: [SILVER]
height_cm: [20, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Krone lila, weit trichterförmig, bis zur Mitte gespalten
    en: Corolla lilac, widely funnel-shaped, cleft halfway
  - organ: flower
    de: Blüten aufrecht in breiter, lockerer Rispe
    en: Flowers upright in a broad, open panicle
morphology:
  de: >-
    Der dünne, kantige Stängel verzweigt sich in abstehende Äste. Die Grundblätter sind verkehrt
    eiförmig und gekerbt, die wenigen Stängelblätter lanzettlich und sitzend. Die rötlich violetten,
    etwa 2–3 cm großen Blüten öffnen sich fast sternförmig, weil die Krone bis zur Hälfte geteilt
    ist. Auch die Kapseln stehen aufrecht.
  en: >-
    The thin, angled stem divides into spreading branches. The basal leaves are obovate and crenate,
    the few stem leaves lanceolate and sessile. The reddish-violet flowers, about 2–3 cm across,
    open almost like stars because the corolla is divided halfway. The capsules also stand upright.
facts:
  de: >-
    Die Zweijährige kennzeichnet mäßig gedüngte Glatthaferwiesen und geht bei häufigem Schnitt
    zurück. Bei Sonne wenden sich die Blüten dem Licht zu, nachts und bei Regen nicken sie. Patula
    bedeutet ausgebreitet.
  en: >-
    This biennial characterises moderately manured hay meadows and declines under frequent cutting.
    In sunshine the flowers turn towards the light; at night and in rain they nod. Patula means
    spreading.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [purple]
  flower_shape: [funnel]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [crenate, entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless, spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
