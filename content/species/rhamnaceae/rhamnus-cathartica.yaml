id: 615
scientific_name: Rhamnus cathartica
author: L.
synonyms: []
common_names:
  de: Purgier-Kreuzdorn
  de_ch: Purgier-Kreuzdorn
  en: Buckthorn
levels: [L2, L3, SILVER]
height_cm: [150, 500]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Früchte und Rinde sind giftig und wirken drastisch abführend; Kinder verwechseln die Früchte
    mit Schlehen.
  en: >-
    Fruits and bark are poisonous and violently purgative; children mistake the fruits for sloes.
key_features:
  - organ: leaf
    de: Blätter fast gegenständig, fein gesägt, drei bis vier Bogennervenpaare
    en: Leaves nearly opposite, finely serrate, three or four arched vein pairs
  - organ: stem
    de: Zweige enden in einem Dorn zwischen zwei Knospen
    en: Twigs end in a thorn between two buds
morphology:
  de: >-
    Der sparrige Strauch hat kreuzweise abstehende Zweige, dunkle, anliegende Knospen und eine
    schwärzliche, quer abrollende Rinde. Die breit eiförmigen Blätter zeigen wenige, bogig zur
    Spitze laufende Seitennerven. Die gelbgrünen, vierzähligen, meist eingeschlechtigen Blüten
    stehen büschelig in den Achseln. Die kugeligen, schwarzen Steinfrüchte enthalten drei bis
    vier Kerne.
  en: >-
    This rigidly branched shrub has crosswise-spreading twigs, dark appressed buds and blackish
    bark that peels horizontally. The broadly ovate leaves show a few side veins arching towards
    the tip. The yellow-green, four-parted, mostly unisexual flowers cluster in the axils. The
    globular black drupes contain three or four stones.
facts:
  de: >-
    Zweige und Enddorn bilden ein Kreuz, daher der Name. Aus den Früchten gewann man die Malerfarbe
    Saftgrün. Der Strauch warmer Kalkhecken ist Zwischenwirt des Hafer-Kronenrosts und in Nordamerika
    invasiv.
  en: >-
    Twigs and terminal thorn form a cross, hence the German name Kreuzdorn. The fruits yielded
    the painters' colour sap green. This shrub of warm limestone hedges is the alternate host
    of oat crown rust and is invasive in North America.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [thorns]
  flower_color: [green, yellow]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [dioecious]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth, peeling]
  bud_color: [black, brown]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
