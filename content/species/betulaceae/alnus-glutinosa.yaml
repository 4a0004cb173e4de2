id: 34
scientific_name: Alnus glutinosa
author: (L.) Gaertn.
synonyms: []
common_names:
  de: Schwarz-Erle
  de_ch: Schwarz-Erle
  en: Alder
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [1000, 2500]
flowering_months: [2, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter rundlich, vorn gestutzt oder ausgerandet, jung klebrig
    en: Leaves roundish, cut off or notched at the tip, sticky when young
  - organ: fruit
    de: Holzige Zäpfchen deutlich gestielt
    en: Woody little cones distinctly stalked
morphology:
  de: >-
    Der Stamm läuft bis zum Wipfel durch und trägt eine dunkle, rissig schuppige Borke. Die gestielten
    Knospen sind violettbraun. Die verkehrt eiförmigen Blätter haben fünf bis acht Nervenpaare,
    sind beiderseits grün und unten nur in den Nervenwinkeln rostgelb bärtig. Die Kätzchen stäuben
    vor dem Laub; die weiblichen verholzen zu schwärzlichen Zäpfchen.
  en: >-
    The trunk runs right to the top and carries dark, fissured, scaly bark. The stalked buds are
    purplish brown. The obovate leaves have five to eight vein pairs, are green on both sides
    and bear only rusty tufts in the vein axils beneath. The catkins shed pollen before leafing;
    the female ones harden into blackish cones.
facts:
  de: >-
    Kein heimischer Baum erträgt mehr Dauernässe. Weil Bakterien in ihren Wurzelknöllchen Stickstoff
    binden, kann sie das Laub grün abwerfen. Frisch geschnittenes Holz läuft orangerot an; glutinosa
    heißt klebrig.
  en: >-
    No native tree bears more constant wetness. Because bacteria in its root nodules fix nitrogen,
    it can afford to drop its leaves green. Freshly cut wood turns orange-red; glutinosa means
    sticky.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [monoecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, round]
  leaf_division: [simple]
  foliage_type: [rounded, oval]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [notched, rounded]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed, scaly]
  bud_color: [brown, red]
  fruit_type: [nut]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [water, forest, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral, acidic]
  light: [half_shade, sun]
