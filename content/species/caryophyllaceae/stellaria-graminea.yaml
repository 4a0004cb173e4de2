id: 727
scientific_name: Stellaria graminea
author: L.
synonyms: []
common_names:
  de: Gras-Sternmiere
  de_ch: Gras-Sternmiere
  en: Lesser Stitchwort
levels: [BRONZE, SILVER]
height_cm: [10, 50]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kronblätter fast ganz gespalten, etwa kelchlang
    en: Petals split almost fully, about equalling the sepals
  - organ: leaf
    de: Blätter grasgrün, schmal, glattrandig, am Grund bewimpert
    en: Leaves grass-green, narrow, smooth-edged, fringed at the base
morphology:
  de: >-
    Der dünne, glatte, vierkantige Stängel lehnt sich an umstehende Gräser. Die grasgrünen, lineal-lanzettlichen
    Blätter sind nur am Grund bewimpert. Der weit spreizende Blütenstand hat trockenhäutige Tragblätter
    und viele etwa zentimetergroße Blüten. Deren fast bis zum Grund geteilte Kronblätter sind
    ungefähr so lang wie die dreinervigen Kelchblätter.
  en: >-
    The thin, smooth, square stem leans on surrounding grasses. The grass-green, linear-lanceolate
    leaves are fringed only at the base. The widely spreading inflorescence has papery bracts
    and many flowers about a centimetre across. Their petals, divided almost to the base, are
    roughly as long as the three-veined sepals.
facts:
  de: >-
    Ohne Blüten ist sie zwischen Halmen kaum zu entdecken. Sie weist auf magere, oberflächlich
    versauerte Wiesen hin. Neben zwittrigen Pflanzen gibt es rein weibliche mit kleineren Blüten.
  en: >-
    Out of flower it is almost impossible to find among the grass. It points to poor meadows with
    an acid topsoil. Besides hermaphrodite plants there are purely female ones with smaller flowers.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [meadow, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
