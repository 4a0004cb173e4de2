id: 469
scientific_name: Mentha arvensis
author: L.
synonyms: []
common_names:
  de: Acker-Minze
  de_ch: Acker-Minze
  en: Corn Mint
levels: [SILVER]
height_cm: [10, 40]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Wegen des ätherischen Öls, das Pulegon enthalten kann, schwach giftig.
  en: Mildly poisonous owing to its essential oil, which may contain pulegone.
key_features:
  - organ: flower
    de: Alle Scheinquirle in Blattachseln, Triebspitze beblättert
    en: All whorls in leaf axils, shoot tip leafy
  - organ: flower
    de: Kelch glockig, mit kurzen, dreieckigen Zähnen
    en: Calyx bell-shaped, with short triangular teeth
morphology:
  de: >-
    Die niederliegenden bis aufsteigenden Stängel sind behaart und bis oben gleichartig beblättert.
    Die kurz gestielten, eiförmigen bis elliptischen Blätter sind schwach gesägt und riechen süßlich-herb.
    Kleine lila Blüten mit vier Zipfeln bilden dichte, voneinander entfernte Scheinquirle, die
    von ihren Tragblättern weit überragt werden.
  en: >-
    The sprawling to ascending stems are hairy and evenly leafy to the top. The short-stalked,
    ovate to elliptic leaves are shallowly serrate and have a sweetish, acrid smell. Small four-lobed
    lilac flowers form dense, well-spaced whorls that are far exceeded by their bracts.
facts:
  de: >-
    Auf Äckern verrät sie verdichteten, staunassen Boden; auch Gräben und feuchte Waldwege besiedelt
    sie. Der Pflug schadet ihr kaum, weil jedes Stück der brüchigen Ausläufer wieder austreiben
    kann.
  en: >-
    In arable fields it betrays compacted, waterlogged soil; it also colonises ditches and damp
    forest tracks. Ploughing does it little harm, because every piece of the brittle runners can
    sprout again.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [arable, wetland]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
