id: 362
scientific_name: Hippophae rhamnoides
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Sanddorn
  de_ch: Sanddorn
  en: Sea-buckthorn
levels: [L2, L3]
height_cm: [100, 500]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter linealisch, unterseits silbern beschuppt, an Dornzweigen
    en: Leaves linear, silver-scaled beneath, on thorny twigs
  - organ: fruit
    de: Orange Früchte dicht an den Zweigen
    en: Orange fruits packed along the twigs
morphology:
  de: >-
    Der sparrige, dornige Strauch ist an Trieben und Blättern mit silbrigen bis rostbraunen Schildhaaren
    bedeckt. Seine schmalen, ganzrandigen Blätter sind oben graugrün und unten silberweiß. Winzige,
    bräunliche, kronlose Blüten erscheinen vor dem Laub auf getrennten Pflanzen. Weibliche Sträucher
    tragen bis in den Winter leuchtend orange, saftige Scheinfrüchte.
  en: >-
    This rigid, thorny shrub is covered on shoots and leaves with silvery to rusty scales. Its
    narrow, entire leaves are grey-green above and silvery white beneath. Tiny, brownish, petalless
    flowers appear before the foliage on separate plants. Female bushes carry bright orange, juicy
    false fruits well into winter.
facts:
  de: >-
    Nach der Eiszeit weit verbreitet, wurde der Lichtpionier vom Wald auf Küstendünen und die
    Schotter der Alpenflüsse zurückgedrängt. Stickstoffbindende Wurzelknöllchen und weit streichende
    Wurzelsprosse erschließen ihm den rohen Boden.
  en: >-
    Widespread after the Ice Age, this light-loving pioneer was pushed back by forest to coastal
    dunes and the shingle of Alpine rivers. Nitrogen-fixing nodules and far-running root suckers
    open up raw ground for it.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [thorns]
  flower_color: [brown, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [axillary, spike]
  inflorescence_outline: [along_stem]
  inflorescence_size: [under_3_cm]
  flower_count: [2_to_5, 6_to_20]
  stamen_count: [four]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [sparse]
  leaf_color: [gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed]
  bark: [smooth, furrowed]
  bud_color: [brown]
  fruit_type: [drupe]
  fruit_shape: [egg, round]
  fruit_appendage: [none]
  fruit_color: [orange]
  habitat: [scree, water]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
