id: 144
scientific_name: Carex disticha
author: Huds.
synonyms: []
common_names:
  de: Zweizeilige Segge
  de_ch: Zweizeilige Segge
  en: Brown Sedge
levels: [SILVER]
height_cm: [30, 90]
flowering_months: [5, 6]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Brauner, dichter Blütenstand, in der Mitte oft eingeschnürt
    en: Dense brown inflorescence, often pinched in the middle
  - organ: habit
    de: Beblätterte Stängel einzeln aus langem Rhizom
    en: Leafy stems rising singly from a long rhizome
morphology:
  de: >-
    Rasig wachsende Segge mit rauen, dreikantigen, bis zur Mitte beblätterten Stängeln. Die Blattscheiden
    sind auch auf der Vorderseite grün. Der 3–7 cm lange Blütenstand vereint 15–30 eiförmige,
    undeutlich zweizeilige Ähren; die mittleren sind meist männlich, die übrigen weiblich. Die
    geschnäbelten Schläuche sind schmal geflügelt.
  en: >-
    A patch-forming sedge with rough, triangular stems that are leafy to the middle. The leaf
    sheaths are green on the inner face too. The inflorescence, 3–7 cm long, combines 15–30 ovoid
    spikes in two indistinct rows; the middle ones are mostly male, the others female. The beaked
    utricles are narrowly winged.
facts:
  de: >-
    Die auch Kamm-Segge genannte Art wächst in zeitweise überschwemmten, basenreichen Nasswiesen.
    Zur Fruchtzeit schrumpfen die männlichen Ähren, sodass der Blütenstand eine gut erkennbare
    Taille bekommt.
  en: >-
    It grows in base-rich wet meadows that are flooded from time to time. In fruit the male spikes
    shrivel, which gives the inflorescence an easily recognised waist. Disticha means two-rowed.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [uniform]
  stigma_count: [two]
  glume_color: [brown]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
