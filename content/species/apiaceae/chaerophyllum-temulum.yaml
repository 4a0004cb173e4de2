id: 184
scientific_name: Chaerophyllum temulum
author: L.
synonyms: [Chaerophyllum temulentum]
common_names:
  de: Hecken-Kälberkropf
  de_ch: Hecken-Kälberkropf
  en: Rough Chervil
levels: [BRONZE, SILVER]
height_cm: [30, 110]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Giftig, löst bei Tieren Taumeln und Lähmungen aus; wird mit Wiesen-Kerbel und Geflecktem Schierling
    verwechselt.
  en: >-
    Poisonous, causing staggering and paralysis in animals; it is confused with Cow Parsley and
    Hemlock.
key_features:
  - organ: stem
    de: Stängel rot gefleckt, borstig, unter den Knoten verdickt
    en: Stem red-spotted, bristly, swollen below the nodes
  - organ: leaf
    de: Blätter mattgrün, behaart, mit stumpfen, eiförmigen Zipfeln
    en: Leaves dull green, hairy, with blunt, ovate lobes
morphology:
  de: >-
    Der runde, meist markige Stängel ist steifhaarig, violett gefleckt oder ganz überlaufen und
    unter den Knoten angeschwollen. Die weichen, trübgrünen Blätter sind doppelt bis dreifach
    gefiedert mit stumpf gelappten Abschnitten. Vor dem Aufblühen nicken die 6- bis 12-strahligen
    Dolden. Die Hüllchenblätter sind bewimpert, die Kronblätter kahl, die Früchte länglich und
    ungeschnäbelt.
  en: >-
    The round, usually solid stem is stiffly hairy, spotted or wholly flushed with purple and
    swollen below the nodes. The soft, dull green leaves are two to three times pinnate with bluntly
    lobed segments. The umbels of 6 to 12 rays nod in bud. The bracteoles are fringed, the petals
    hairless and the fruits oblong and beakless.
facts:
  de: >-
    In nährstoffreichen Heckensäumen blüht er nach dem Wiesen-Kerbel und vor dem Klettenkerbel.
    Temulum heißt berauscht, daher auch Taumel-Kälberkropf. Der «Kropf» ist die Verdickung unter
    den Stängelknoten.
  en: >-
    In fertile hedge bottoms it flowers after Cow Parsley and before Upright Hedge-parsley. Temulum
    means drunken and refers to the staggering of poisoned cattle. The German name Kälberkropf,
    calf's goitre, describes the swelling below the stem nodes.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial, annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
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
  umbel_ray_count: [8_to_15]
  umbel_bracts: [none]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery, celery_like]
  leaf_margin: [crenate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly, spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [solid]
  stem_spots: [present]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest_edge, ruderal]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade]
