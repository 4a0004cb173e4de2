id: 354
scientific_name: Heracleum sphondylium
author: L.
synonyms: []
common_names:
  de: Wiesen-Bärenklau
  de_ch: Wiesen-Bärenklau
  en: Hogweed
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [50, 150]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Der Saft kann bei Sonne Rötungen und Blasen hervorrufen; der ähnliche Riesen-Bärenklau verursacht
    schwere Verbrennungen.
  en: >-
    In sunshine the sap can raise redness and blisters; the similar Giant Hogweed causes severe
    burns.
key_features:
  - organ: leaf
    de: Blätter groß, rauhaarig, grob gelappt bis gefiedert, Scheiden bauchig
    en: Leaves large, rough, coarsely lobed to pinnate, sheaths inflated
  - organ: stem
    de: Stängel kantig gefurcht, steifborstig, ungefleckt
    en: Stem angled and furrowed, stiffly bristly, unspotted
  - organ: flower
    de: Randblüten mit vergrößerten, tief zweilappigen Kronblättern
    en: Outer flowers with enlarged, deeply two-lobed petals
morphology:
  de: >-
    Die derbe, borstige Pflanze hat hohle, tief gefurchte Stängel. Ihre bis 50 cm langen Blätter
    sind in wenige breite, ungleich gelappte und stumpf gezähnte Abschnitte geteilt. Die flachen
    Dolden werden bis 20 cm breit und haben 15 bis 30 Strahlen, meist keine Hülle und strahlende
    Randblüten. Die Früchte sind scheibenförmig und geflügelt.
  en: >-
    This coarse, bristly plant has hollow, deeply furrowed stems. Its leaves, up to 50 cm long,
    are divided into a few broad, unevenly lobed and bluntly toothed segments. The flat umbels
    reach 20 cm across and have 15 to 30 rays, usually no bracts, and radiating outer flowers.
    The fruits are disc-shaped and winged.
facts:
  de: >-
    In Fettwiesen löst er nach dem ersten Schnitt den Wiesen-Kerbel ab. Der offen liegende Nektar
    lockt zahllose Fliegen und Käfer an. Die zottigen, gelappten Blätter wurden mit Bärentatzen
    verglichen.
  en: >-
    In fertile meadows it takes over from Cow Parsley after the first cut. The exposed nectar
    attracts countless flies and beetles. Its German name likens the shaggy, lobed leaves to a
    bear's paw.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [over_15]
  umbel_bracts: [none, one_or_two]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnate, pinnately_lobed]
  foliage_type: [celery_like]
  leaf_margin: [toothed, crenate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  leaflet_count: [5_to_9, 2_to_4]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [meadow, forest_edge, tall_herbs]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
