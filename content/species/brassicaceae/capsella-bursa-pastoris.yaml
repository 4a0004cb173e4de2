id: 126
scientific_name: Capsella bursa-pastoris
author: (L.) Medik.
synonyms: []
common_names:
  de: Gewöhnliches Hirtentäschel
  de_ch: Gemeines Hirtentäschel
  en: Shepherd's-purse
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 50]
flowering_months: [1, 12]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Dreieckig verkehrt herzförmige, ungeflügelte Schötchen
    en: Triangular, heart-shaped, unwinged fruits
  - organ: leaf
    de: Rosette meist fiederteilig, Stängelblätter pfeilförmig umfassend
    en: Rosette mostly lobed, stem leaves arrow-shaped and clasping
morphology:
  de: >-
    Die sehr veränderlichen Rosettenblätter sind meist löwenzahnartig fiederteilig, seltener ungeteilt.
    Am Stängel sitzen kleinere, lanzettliche Blätter mit pfeilförmig umfassendem Grund. Während
    an der Spitze noch winzige weiße Blüten aufgehen, streckt sich die Traube stark und trägt
    auf abstehenden Stielen flache, dreieckig herzförmige Schötchen mit vielen Samen.
  en: >-
    The very variable rosette leaves are mostly lobed like a dandelion's, less often undivided.
    Smaller, lanceolate leaves clasp the stem with an arrow-shaped base. While tiny white flowers
    are still opening at the tip, the raceme lengthens greatly and bears flat, triangular, heart-shaped,
    many-seeded fruits on spreading stalks.
facts:
  de: >-
    Die Früchte gleichen den Ledertaschen früherer Hirten. Der weltweit verbreitete Kulturfolger
    bestäubt sich selbst und blüht fast ganzjährig; seine Samen verschleimen bei Nässe und kleben
    an Schuhen und Reifen.
  en: >-
    The fruits resemble the leather pouches once worn by shepherds. This worldwide follower of
    people pollinates itself and flowers almost all year; its seeds turn slimy when wet and stick
    to shoes and tyres.
traits:
  plant_group: [herb]
  growth_form: [upright, rosette]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch, candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, spreading]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [silicle]
  fruit_shape: [heart, flat]
  fruit_appendage: [none]
  habitat: [ruderal, arable]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
