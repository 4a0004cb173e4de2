id: 5
scientific_name: Acer pseudoplatanus
author: L.
synonyms: []
common_names:
  de: Berg-Ahorn
  de_ch: Berg-Ahorn
  en: Sycamore
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [1500, 3500]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Samen und Keimlinge enthalten Hypoglycin A, das für Pferde tödlich sein kann und auch für
    Menschen giftig ist.
  en: >-
    Seeds and seedlings contain hypoglycin A, which can kill horses and is also poisonous to people.
key_features:
  - organ: leaf
    de: Blätter fünflappig, grob gesägt, mit spitzen Buchten
    en: Leaves five-lobed, coarsely serrate, with acute bays
  - organ: flower
    de: Gelbgrüne Blüten in hängenden, traubigen Rispen
    en: Yellow-green flowers in hanging, raceme-like panicles
  - organ: stem
    de: Grüne Knospen, Borke in Schuppen abblätternd
    en: Green buds, bark flaking in scales
morphology:
  de: >-
    Alte Stämme werfen ihre Borke in flachen Platten ab; die Knospen bleiben auch im Winter grün.
    Die gegenständigen Blätter sind oben dunkelgrün, unten graugrün und ungleich gesägt, ihr oft
    roter Stiel führt keinen Milchsaft. Die Blütenrispen hängen nach dem Austrieb herab. Die kugeligen
    Nüsschen tragen etwa rechtwinklig gestellte Flügel.
  en: >-
    Old trunks shed their bark in flat plates, and the buds stay green in winter. The opposite
    leaves are dark green above, grey-green beneath and unevenly serrate; their often red stalk
    has no milky sap. The panicles hang down after leafing. The globular nutlets carry wings set
    at about a right angle.
facts:
  de: >-
    Der Baum kühler Schluchtwälder steigt höher als die anderen Ahorne und steht als moosbehangener
    Solitär auf Alpweiden. Aus seinem geriegelten Holz baut man Geigenböden. Schwarze Blattflecken
    stammen vom harmlosen Teerfleckenpilz.
  en: >-
    This tree of cool ravines climbs higher than the other maples and stands alone, hung with
    moss, in alpine pastures. Violin backs are made from its rippled wood. Black blotches on the
    leaves come from the harmless tar-spot fungus.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [panicle, raceme]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [nodding, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [monoecious, bisexual]
  flowering_stage: [after_leaves, with_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [round]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [scaly]
  bud_color: [green]
  fruit_type: [samara]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, shade]
