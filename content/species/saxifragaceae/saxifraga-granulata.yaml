id: 664
scientific_name: Saxifraga granulata
author: L.
synonyms: []
common_names:
  de: Körnchen-Steinbrech
  de_ch: Knöllchen-Steinbrech
  en: Meadow Saxifrage
levels: [SILVER]
height_cm: [15, 45]
flowering_months: [4, 6]
red_list:
  ch: VU
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel drüsig klebrig, am Grund mit Brutzwiebelchen
    en: Stem sticky with glands, bulbils at the base
  - organ: leaf
    de: Blätter nierenförmig, tief gekerbt, meist grundständig
    en: Leaves kidney-shaped, deeply crenate, mostly basal
  - organ: flower
    de: Blüten groß, milchweiß, ohne Punkte
    en: Flowers large, milk-white, unspotted
morphology:
  de: >-
    Am Stängelgrund sitzen dicht unter der Erde zahlreiche rundliche Brutzwiebeln. Die gestielten
    Rosettenblätter sind nierenförmig und lappig gekerbt, die wenigen Stängelblätter keilförmig.
    Der drüsig klebrige Stängel verzweigt sich oben in eine lockere Rispe. Die milchweißen, grünlich
    geaderten Kronblätter sind mit etwa anderthalb Zentimetern dreimal so lang wie der Kelch.
  en: >-
    Numerous rounded bulbils cluster at the stem base just below ground. The stalked rosette leaves
    are kidney-shaped with lobe-like teeth, the few stem leaves wedge-shaped. The sticky, glandular
    stem branches above into a loose panicle. At about one and a half centimetres, the milk-white,
    green-veined petals are three times the length of the sepals.
facts:
  de: >-
    Anders als seine alpinen Verwandten lebt er in mageren, kalkarmen Tieflandwiesen. Schon im
    Frühsommer zieht er ein und überdauert mit den namengebenden «Körnchen». Düngung hat ihn vielerorts
    verdrängt.
  en: >-
    Unlike its alpine relatives it lives in poor, lime-deficient lowland meadows. It dies back
    in early summer and survives as the 'granules' of its epithet. Fertilisers have ousted it
    from many places.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [panicle, cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [kidney]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [soft, glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [meadow, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
