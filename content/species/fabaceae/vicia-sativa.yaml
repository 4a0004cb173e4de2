id: 800
scientific_name: Vicia sativa
author: L.
synonyms: []
common_names:
  de: Saat-Wicke
  de_ch: Futter-Wicke
  en: Common Vetch
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A/N
  de: U
is_toxic: true
warning:
  de: Die Samen enthalten nervenschädigendes Cyanoalanin und Blausäureglykoside.
  en: The seeds contain neurotoxic cyanoalanine and cyanogenic glycosides.
key_features:
  - organ: flower
    de: Ein bis zwei purpurne Blüten fast sitzend
    en: One or two purple flowers, almost sessile
  - organ: leaf
    de: Fiedern ausgerandet mit Spitzchen, Nebenblätter dunkel gefleckt
    en: Leaflets notched with a point, stipules dark-spotted
morphology:
  de: >-
    Die formenreiche Einjährige rankt mit Blättern aus drei bis acht Fiederpaaren, die vorn gestutzt
    und bespitzt sind. Auf den gezähnten Nebenblättern sitzt ein dunkler Nektarfleck. Die Blüten
    stehen einzeln oder paarweise in den Achseln; ihre Fahne ist rosaviolett, die Flügel sind
    dunkler purpurn. Alle Kelchzähne sind etwa gleich lang.
  en: >-
    This variable annual climbs with leaves of three to eight pairs of truncate, mucronate leaflets.
    A dark nectary spot sits on the toothed stipules. The flowers stand singly or in pairs in
    the axils, with a pinkish-violet standard and darker purple wings. All calyx teeth are about
    equally long.
facts:
  de: >-
    Die breitblättrige Kulturform wird als Futter und Gründüngung gesät. Schmalblättrige Wildsippen,
    oft als Vicia angustifolia abgetrennt, wachsen in Äckern, an Wegen und in Magerrasen und haben
    kleinere Blüten sowie schwarze Hülsen.
  en: >-
    The broad-leaved cultivated form is sown as fodder and green manure. Narrow-leaved wild forms,
    often separated as Vicia angustifolia, grow in fields, waysides and poor grassland and have
    smaller flowers and black pods.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5]
  flower_orientation: [sideways, upright]
  petal_fusion: [free]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, linear]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [notched, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [10_to_20, 5_to_9]
  leaf_end: [tendril]
  stem_section: [ridged]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [arable, ruderal, meadow]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
