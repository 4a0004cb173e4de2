id: 446
scientific_name: Lycopus europaeus
author: L.
synonyms: []
common_names:
  de: Ufer-Wolfstrapp
  de_ch: Europäischer Wolfsfuss
  en: Gypsywort
levels: [BRONZE, SILVER]
height_cm: [20, 100]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter tief und grob gesägt, untere fiederspaltig, geruchlos
    en: Leaves deeply and coarsely toothed, lower ones pinnately cut, scentless
  - organ: flower
    de: Blüten winzig, weiß, rot punktiert, in dichten Blattachselquirlen
    en: Flowers tiny, white, red-dotted, in dense axillary whorls
morphology:
  de: >-
    Der steif aufrechte, vierkantige Stängel entspringt einem Wurzelstock mit Ausläufern. Die
    breit lanzettlichen Blätter stehen streng kreuzgegenständig und tragen große, nach vorn gerichtete
    Zähne. Bis zur Spitze sitzen in ihren Achseln Knäuel trichteriger, fast gleichmäßig vierzipfliger
    Blüten mit nur zwei Staubblättern und stechend spitzen Kelchzähnen.
  en: >-
    The stiffly erect square stem arises from a rhizome with runners. The broadly lanceolate leaves
    stand in strictly crossed pairs and have large, forward-pointing teeth. Right to the top,
    their axils hold clusters of funnel-shaped, almost equally four-lobed flowers with just two
    stamens and sharply pointed calyx teeth.
facts:
  de: >-
    Er steht im Röhricht, an Gräben und im Erlenbruch; seine schwimmfähigen Teilfrüchte verbreitet
    das Wasser. Lycopus heißt Wolfsfuß, nach dem Blattumriss. Merkhilfe: sieht aus wie eine Minze,
    riecht aber nicht.
  en: >-
    It stands in reed beds, ditches and alder carr, and its buoyant nutlets travel by water. Lycopus
    means wolf's foot, after the leaf outline. Remember it as a mint without the smell.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [funnel]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple, pinnately_lobed]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [appressed]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
