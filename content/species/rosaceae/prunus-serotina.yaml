id: 584
scientific_name: Prunus serotina
author: Ehrh.
synonyms: [Padus serotina]
common_names:
  de: Späte Trauben-Kirsche
  de_ch: Herbst-Traubenkirsche
  en: Rum Cherry
levels: [SILVER]
height_cm: [300, 2000]
flowering_months: [5, 6]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: true
warning:
  de: >-
    Blätter, Rinde und Kerne sind reich an Blausäureglykosiden; welkes Laub gefährdet Weidetiere.
  en: >-
    Leaves, bark and kernels are rich in cyanogenic glycosides; wilted foliage endangers livestock.
key_features:
  - organ: leaf
    de: Blätter ledrig glänzend, Mittelrippe unterseits rostig behaart
    en: Leaves leathery and glossy, midrib rusty-haired beneath
  - organ: fruit
    de: Schwarze Früchte in Trauben, Kelch bleibend
    en: Black fruits in racemes, calyx persistent
morphology:
  de: >-
    Die länglichen, derben Blätter glänzen oberseits wie lackiert und haben feine, einwärts gekrümmte
    Zähne. Unterseits säumt ein heller bis rostbrauner Filz die Mittelrippe. Die kleinen weißen
    Blüten öffnen sich erst nach dem Laub in anfangs aufrechten Trauben. Die Früchte färben sich
    über Rot nach Schwarz und behalten ihren Kelch.
  en: >-
    The oblong, firm leaves shine as if varnished and have fine, incurved teeth. Beneath, a pale
    to rusty felt lines the midrib. The small white flowers open only after the foliage, in racemes
    that are upright at first. The fruits turn from red to black and keep their calyx.
facts:
  de: >-
    Förster pflanzten den nordamerikanischen Baum auf armen Sandböden, wo er statt Wertholz dichtes
    Gestrüpp bildete. Er unterdrückt die Waldverjüngung und schlägt nach dem Fällen kräftig aus.
    Serotina heißt spät und meint die Blütezeit.
  en: >-
    Foresters planted this North American tree on poor sands, where it made dense thickets instead
    of fine timber. It suppresses forest regeneration and resprouts strongly after felling. Serotina
    means late and refers to the flowering time.
traits:
  plant_group: [woody]
  growth_form: [tree, shrub]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle, tassel]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green, rusty]
  leaf_texture: [leathery]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth, scaly]
  bud_color: [brown, green]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest, forest_edge]
  altitude: [colline]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [half_shade]
