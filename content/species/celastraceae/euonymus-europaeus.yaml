id: 279
scientific_name: Euonymus europaeus
author: L.
synonyms: [Evonymus europaeus]
common_names:
  de: Europäisches Pfaffenhütchen
  de_ch: Gemeines Pfaffenhütchen
  en: Spindle
levels: [L1, L2, L3, BRONZE, SILVER]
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
    Alle Teile, vor allem die Samen, sind durch Herzglykoside und Alkaloide stark giftig; Beschwerden
    treten oft erst nach vielen Stunden auf.
  en: >-
    All parts, above all the seeds, are very poisonous owing to cardiac glycosides and alkaloids;
    symptoms often take many hours to appear.
key_features:
  - organ: fruit
    de: Vierlappige, karminrosa Kapsel mit orangen Samen
    en: Four-lobed, carmine-pink capsule with orange seeds
  - organ: stem
    de: Zweige grün, vierkantig, oft mit Korkleisten
    en: Twigs green, four-angled, often with corky ridges
morphology:
  de: >-
    Der sparrige, kahle Strauch hat gegenständige, eilanzettliche, fein gesägte Blätter, die sich
    im Herbst rot färben. In gestielten Trugdolden stehen unauffällige, knapp 1 cm breite Blüten
    mit vier schmalen, grünlich weißen Kronblättern um eine Nektarscheibe. Aus der geöffneten
    Frucht hängen die ummantelten Samen an Fäden heraus.
  en: >-
    This stiffly branched, hairless shrub has opposite, ovate-lanceolate, finely serrate leaves
    that turn red in autumn. Stalked cymes bear modest flowers, just under 1 cm wide, with four
    narrow, greenish-white petals around a nectar disc. The coated seeds dangle on threads from
    the opened fruit.
facts:
  de: >-
    Die Frucht gleicht dem Birett katholischer Geistlicher; Rotkehlchen verbreiten die Samen.
    Im Frühsommer hüllen Gespinstmotten oft ganze Heckensträucher in Schleier, ohne sie dauerhaft
    zu schädigen. Aus dem zähen Holz drechselte man Spindeln.
  en: >-
    The fruit resembles a priest's biretta, and robins spread the seeds. In early summer ermine
    moth caterpillars often shroud whole hedgerow bushes in webs without lasting harm. The tough
    wood was turned into spindles.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [along_stem]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth, furrowed]
  bud_color: [green]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
