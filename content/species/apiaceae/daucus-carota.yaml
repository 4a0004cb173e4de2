id: 232
scientific_name: Daucus carota
author: L.
synonyms: []
common_names:
  de: Wilde Möhre
  de_ch: Wilde Möhre
  en: Wild Carrot
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
toxicity_rejection: >-
  Its polyynes cause at most mild skin irritation; the species is not regarded as poisonous.
warning:
  de: >-
    Junge Pflanzen ähneln der Hundspetersilie und dem Gefleckten Schierling; beide sind kahl und
    sehr giftig.
  en: >-
    Young plants resemble Fool's Parsley and Hemlock, both of which are hairless and highly poisonous.
key_features:
  - organ: flower
    de: Große, fiederteilige Hüllblätter unter der Dolde
    en: Large, pinnately divided bracts beneath the umbel
  - organ: flower
    de: Oft eine schwarzpurpurne Blüte in der Doldenmitte
    en: Often one blackish-purple flower at the centre
  - organ: fruit
    de: Fruchtdolde nestartig geschlossen, Früchte stachelig
    en: Fruiting umbel closed like a nest, fruits spiny
morphology:
  de: >-
    Der markige, geriefte Stängel ist borstig behaart. Die zwei- bis dreifach gefiederten Blätter
    riechen zerrieben nach Karotte. Unter den dichten, vielstrahligen Dolden stehen lange, in
    schmale Zipfel geteilte Hüllblätter. Die Randblüten sind etwas vergrößert. Nach der Blüte
    krümmen sich die Strahlen einwärts und umschließen die mit Stachelreihen besetzten Früchte.
  en: >-
    The solid, ridged stem is bristly. The leaves, two to three times pinnate, smell of carrot
    when crushed. Long bracts cut into narrow lobes stand below the dense, many-rayed umbels.
    The outer flowers are slightly enlarged. After flowering the rays curve inwards and enclose
    the fruits, which bear rows of spines.
facts:
  de: >-
    Die dunkle Mittelblüte täuscht vermutlich ein sitzendes Insekt vor. Das reife «Vogelnest»
    öffnet sich bei Trockenheit und schließt sich bei Nässe. Die Wurzel dieser Stammform der Karotte
    ist dünn, weißlich und holzig.
  en: >-
    The dark central flower probably mimics a resting insect. The ripe 'bird's nest' opens in
    dry weather and closes in wet. The root of this ancestor of the garden carrot is thin, whitish
    and woody.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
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
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [over_15]
  umbel_bracts: [divided]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular, elliptic]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [solid]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [egg]
  fruit_appendage: [spines, hooks]
  habitat: [meadow, ruderal, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
