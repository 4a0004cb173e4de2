id: 183
scientific_name: Chaerophyllum hirsutum
author: L.
synonyms: []
common_names:
  de: Rauhaariger Kälberkropf
  de_ch: Gebirgs-Kälberkropf
  en: Hairy Chervil
levels: [L2, L3]
height_cm: [30, 100]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: Ähnelt giftigen Doldenblütlern wie dem Hecken-Kälberkropf und dem Gefleckten Schierling.
  en: It resembles poisonous umbellifers such as Rough Chervil and Hemlock.
key_features:
  - organ: flower
    de: Kronblätter am Rand bewimpert, weiß oder rosa
    en: Petals fringed with hairs, white or pink
  - organ: leaf
    de: Unterste Fiedern fast so groß wie das übrige Blatt
    en: Lowest divisions almost as large as the rest of the leaf
morphology:
  de: >-
    Der runde, hohle Stängel ist meist abstehend behaart und unter den Knoten kaum verdickt. Die
    breit dreieckigen, mehrfach gefiederten Blätter wirken dreiteilig, weil die beiden untersten
    Fiedern sehr groß sind. Die 10- bis 20-strahligen Dolden haben bewimperte Hüllchen- und Kronblätter.
    Die schmalen, gerippten Früchte sind ungeschnäbelt und tragen aufrechte Griffel.
  en: >-
    The round, hollow stem usually has spreading hairs and is hardly swollen below the nodes.
    The broadly triangular, much-divided leaves look three-parted because the two lowest divisions
    are so large. The umbels of 10 to 20 rays have fringed bracteoles and petals. The narrow,
    ribbed fruits are beakless and carry erect styles.
facts:
  de: >-
    An Bergbächen, in Quellfluren und nassen Fettwiesen bildet er üppige Bestände und zeigt sickerndes
    Wasser an. Die Wimpern der Kronblätter sieht man am besten mit der Lupe vor dunklem Hintergrund.
  en: >-
    Along mountain streams, in flushes and in wet, fertile meadows it forms lush stands and indicates
    seeping water. The hairs on the petals show best through a lens against a dark background.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [8_to_15, over_15]
  umbel_bracts: [none]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery, celery_like]
  leaf_margin: [toothed]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [tall_herbs, wetland, forest]
  altitude: [montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [half_shade]
