id: 168
scientific_name: Carpinus betulus
author: L.
synonyms: []
common_names:
  de: Hainbuche
  de_ch: Hagebuche
  en: Hornbeam
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [500, 2500]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter doppelt gesägt, entlang der Nerven gefaltet
    en: Leaves doubly serrate, pleated along the veins
  - organ: fruit
    de: Nüsschen an dreilappigem Flügel
    en: Nutlet on a three-lobed wing
  - organ: stem
    de: Glatter, grauer, längswulstiger Stamm
    en: Smooth, grey, fluted trunk
morphology:
  de: >-
    Der Stamm wirkt wie von Muskelsträngen durchzogen und hat eine glatte, netzartig gemusterte
    Rinde. Die schlanken Knospen liegen dem Zweig an. Die zweizeiligen, länglich eiförmigen Blätter
    sind wellblechartig gefaltet; ihre Seitennerven verzweigen sich nicht. Die Kätzchen erscheinen
    mit dem Laub. In hängenden Fruchtständen sitzt jedes gerippte Nüsschen an einem dreilappigen
    Hochblatt.
  en: >-
    The trunk looks as if corded with muscle and has smooth bark with a netted pattern. The slim
    buds lie against the twig. The two-ranked, oblong-ovate leaves are corrugated, and their side
    veins do not branch. The catkins appear with the foliage. In the hanging fruit clusters each
    ribbed nutlet sits on a three-lobed bract.
facts:
  de: >-
    Trotz ihres Namens ist sie ein Birkengewächs. Sie schlägt nach jedem Schnitt wieder aus und
    prägte deshalb Niederwälder und Hecken. Ihr sehr hartes Holz diente für Zahnräder; das Wort
    hanebüchen geht auf sie zurück.
  en: >-
    Although it resembles Beech, it belongs to the birch family. It sprouts again after every
    cut and so came to dominate coppices and hedges. Its horn-hard wood was used for cogs and
    chopping blocks.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed, hairless]
  bark: [smooth]
  bud_color: [brown]
  fruit_type: [nut]
  fruit_shape: [egg]
  fruit_appendage: [wing]
  habitat: [forest, forest_edge]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade, shade]
