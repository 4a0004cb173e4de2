id: 627
scientific_name: Rubus caesius
author: L.
synonyms: []
common_names:
  de: Kratzbeere
  de_ch: Blaue Brombeere
  en: Dewberry
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Dünne, runde, bläulich bereifte Triebe mit schwachen Stacheln
    en: Thin, round, bloomed stems with weak prickles
  - organ: fruit
    de: Wenige große, blau bereifte Teilfrüchte
    en: Few large drupelets with a blue bloom
  - organ: leaf
    de: Blätter dreizählig, beiderseits grün
    en: Leaves trifoliate, green on both sides
morphology:
  de: >-
    Die stielrunden, abwischbar bereiften Schösslinge kriechen oder wachsen in flachen Bögen und
    tragen kurze, borstenartige Stacheln. Die Blätter sind dreizählig, ihre fast sitzenden Seitenblättchen
    oft zweilappig, die Nebenblätter lanzettlich. Weiße Blüten mit breiten Kronblättern stehen
    in kurzen Doldenrispen. Die mattblaue Frucht besteht aus wenigen Steinfrüchtchen.
  en: >-
    The cylindrical canes, whose bloom rubs off, creep or grow in low arches and carry short,
    bristle-like prickles. The leaves are trifoliate, with almost sessile, often two-lobed side
    leaflets and lanceolate stipules. White, broad-petalled flowers stand in short corymbs. The
    matt blue fruit consists of only a few drupelets.
facts:
  de: >-
    Sie erträgt Überschwemmungen und überzieht den Boden von Auwäldern ebenso wie Acker- und Bahnränder.
    Caesius heißt blaugrau. Ihre schwachen Stacheln kratzen nur, statt wie bei der Brombeere die
    Haut aufzureißen.
  en: >-
    It tolerates flooding and covers the floor of riverside woods as readily as field and railway
    margins. Caesius means blue-grey. Its weak prickles merely scratch instead of tearing the
    skin as Bramble does.
traits:
  plant_group: [woody]
  growth_form: [shrub, creeping]
  scent: [none]
  milky_sap: [none]
  armature: [prickles]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, diamond]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  fruit_type: [aggregate]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [blue, black]
  habitat: [forest_edge, forest, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
