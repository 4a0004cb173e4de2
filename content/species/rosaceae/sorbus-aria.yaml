id: 715
scientific_name: Sorbus aria
author: (L.) Crantz
synonyms: [Aria edulis]
common_names:
  de: Gewöhnliche Mehlbeere
  de_ch: Echter Mehlbeerbaum
  en: Common Whitebeam
levels: [L1, L2, L3, SILVER]
height_cm: [300, 1500]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter ungeteilt, doppelt gesägt, unterseits dicht weißfilzig
    en: Leaves undivided, doubly serrate, densely white-felted beneath
  - organ: fruit
    de: Orangerote Früchte in Schirmrispen
    en: Orange-red fruits in flat clusters
morphology:
  de: >-
    Der kleine Baum oder Strauch hat eine lange glatt bleibende, graue Rinde und grünliche, filzig
    gerandete Knospen. Seine breit elliptischen Blätter mit zehn bis vierzehn Nervenpaaren sind
    ungleich gesägt, oben verkahlend und unten bleibend weiß. Die cremeweißen Blüten stehen in
    filzigen Schirmrispen. Die roten Früchte sind hell punktiert.
  en: >-
    This small tree or shrub has grey bark that long stays smooth, and greenish buds with felted
    edges. Its broadly elliptic leaves, with ten to fourteen pairs of veins, are unevenly serrate,
    becoming hairless above but staying white beneath. The creamy flowers stand in felted corymbs.
    The red fruits are dotted with pale lenticels.
facts:
  de: >-
    Wendet der Wind die Blätter, leuchtet der Baum am Kalkhang weithin silbern. Der Filz schützt
    vor Austrocknung. Aus Kreuzungen mit Vogelbeere und Elsbeere sind viele nur örtlich verbreitete
    Kleinarten hervorgegangen.
  en: >-
    When wind turns the leaves, the tree flashes silver far across a limestone slope. The felt
    guards against drying out. Crosses with Rowan and Wild Service-tree have given rise to many
    very local microspecies.
traits:
  plant_group: [woody]
  growth_form: [tree, shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [felted]
  bark: [smooth]
  bud_color: [green, brown]
  fruit_type: [pome]
  fruit_shape: [round, egg]
  fruit_appendage: [none]
  fruit_color: [red, orange]
  habitat: [forest, forest_edge, rock]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
