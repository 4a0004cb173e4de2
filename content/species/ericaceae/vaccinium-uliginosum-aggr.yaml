id: 773
scientific_name: Vaccinium uliginosum aggr.
author: null
synonyms: []
common_names:
  de: Moor-Heidelbeere
  de_ch: Rauschbeere
  en: Bog Bilberry
levels: [L2, L3]
height_cm: [10, 80]
flowering_months: [5, 7]
red_list:
  ch: NT
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Die Beeren gelten als schwach giftig; nach größeren Mengen wurden Schwindel und Übelkeit beschrieben.
  en: >-
    The berries are considered mildly poisonous; dizziness and nausea have been reported after
    large amounts.
key_features:
  - organ: leaf
    de: Blätter blaugrün, stumpf, ganzrandig, unterseits stark netzadrig
    en: Leaves blue-green, blunt, entire, strongly net-veined beneath
  - organ: stem
    de: Zweige rund, graubraun
    en: Twigs round, grey-brown
  - organ: fruit
    de: Beeren blau bereift, innen hell
    en: Berries blue with a bloom, pale inside
morphology:
  de: >-
    Der sparrige, sommergrüne Strauch trägt matte, verkehrt eiförmige Blätter von 1–2,5 cm Länge.
    An den Enden kurzer Seitenzweige hängen ein bis vier weiße bis rosa, eiförmige Krugblüten
    mit vier oder fünf zurückgebogenen Zähnchen. Die oft etwas länglichen Beeren haben farblosen
    Saft.
  en: >-
    This twiggy deciduous shrub bears matt, obovate leaves 1–2.5 cm long. One to four white to
    pink, egg-shaped urns with four or five tiny recurved teeth hang at the ends of short side
    shoots. The berries are often slightly elongated and have colourless juice.
facts:
  de: >-
    Die Sammelart umfasst die hochwüchsige Sippe der Moore und Moorwälder und das niedrige, kleinblättrige
    Vaccinium gaultherioides windiger Alpenheiden. Die Raupe des Hochmoorgelblings frisst ausschließlich
    an dieser Pflanze.
  en: >-
    The aggregate covers the tall plant of bogs and bog woodland and the low, small-leaved Vaccinium
    gaultherioides of windy alpine heaths. Caterpillars of the Moorland Clouded Yellow butterfly
    feed on nothing else.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [urn]
  flower_shade: [pale]
  petal_count: [four, five]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [axillary, raceme]
  inflorescence_outline: [along_stem]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves, after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [blue]
  habitat: [bog, heath]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, wet]
  soil_reaction: [acidic]
  light: [sun, half_shade]
