id: 54
scientific_name: Anthriscus sylvestris
author: (L.) Hoffm.
synonyms: []
common_names:
  de: Wiesen-Kerbel
  de_ch: Wiesen-Kerbel
  en: Cow Parsley
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [60, 150]
flowering_months: [4, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  Its phototoxic effect is weak and rarely seen; the real hazard is confusion with poisonous relatives.
warning:
  de: >-
    Leicht mit dem tödlich giftigen Gefleckten Schierling, mit Hundspetersilie und Hecken-Kälberkropf
    zu verwechseln.
  en: Easily confused with deadly Hemlock, with Fool's Parsley and with Rough Chervil.
key_features:
  - organ: stem
    de: Stängel gefurcht, ungefleckt, unten kurzhaarig
    en: Stem furrowed, unspotted, downy below
  - organ: fruit
    de: Früchte länglich, glatt, glänzend, kurz geschnäbelt
    en: Fruits oblong, smooth, glossy, short-beaked
  - organ: flower
    de: Ohne Hülle, Hüllchenblätter breit und bewimpert
    en: No bracts, bracteoles broad and fringed
morphology:
  de: >-
    Der hohle, kantig gefurchte Stängel ist unten rauflaumig und nie gefleckt. Die dreieckigen
    Blätter sind zwei- bis dreifach gefiedert und in spitze Zipfel geteilt. Die Dolden haben 8
    bis 15 kahle Strahlen und eiförmige, bewimperte Hüllchenblätter. Die Kronblätter sind vorn
    kaum ausgerandet. Die 6–10 mm langen Früchte reifen glänzend schwarzbraun.
  en: >-
    The hollow, furrowed stem is downy below and never spotted. The triangular leaves are two
    to three times pinnate and cut into pointed lobes. The umbels have 8 to 15 hairless rays and
    ovate, fringed bracteoles. The petals are scarcely notched. The fruits, 6–10 mm long, ripen
    to a glossy blackish brown.
facts:
  de: >-
    Er ist der erste häufige weiße Doldenblütler des Jahres und überzieht im Mai stark mit Gülle
    gedüngte Wiesen wie ein Schleier. Beweidung erträgt er schlecht. Im Heu bleiben von ihm fast
    nur harte Stängel übrig.
  en: >-
    The first common white umbellifer of the year, it veils heavily slurried meadows and road
    verges in May. It tolerates grazing poorly. In hay little is left of it but hard stalks.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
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
  petal_tip: [rounded]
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
  foliage_type: [feathery]
  leaf_margin: [toothed]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [meadow, forest_edge, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
