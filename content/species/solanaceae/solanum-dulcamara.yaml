id: 705
scientific_name: Solanum dulcamara
author: L.
synonyms: []
common_names:
  de: Bittersüßer Nachtschatten
  de_ch: Bittersüsser Nachtschatten
  en: Bittersweet
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 200]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Stark giftig durch Steroidalkaloide, am meisten die unreifen Beeren.
  en: Very poisonous owing to steroidal alkaloids, most of all the unripe berries.
key_features:
  - organ: flower
    de: Blüten violett, Zipfel zurückgeschlagen, mit gelbem Staubbeutelkegel
    en: Flowers violet, lobes reflexed, with a yellow cone of anthers
  - organ: fruit
    de: Eiförmige, glänzend rote, hängende Beeren
    en: Egg-shaped, glossy red, hanging berries
  - organ: habit
    de: Kletternd, unten verholzt
    en: Scrambling, woody below
morphology:
  de: >-
    Die biegsamen Triebe des Halbstrauchs lehnen sich an oder winden schwach. Die gestielten,
    eilanzettlichen Blätter sind ganzrandig; die oberen tragen am Grund oft ein oder zwei abgesetzte
    Lappen. Die gut 1 cm breiten Blüten hängen in rispigen Wickeln und zeigen am Grund jedes Zipfels
    zwei grüne, weiß gesäumte Flecken.
  en: >-
    The pliant shoots of this subshrub lean on others or twine weakly. The stalked, ovate-lanceolate
    leaves are entire, the upper ones often with one or two separate lobes at the base. The flowers,
    a little over 1 cm wide, hang in branched cymes and show two green, white-edged spots at the
    base of each lobe.
facts:
  de: >-
    Er rankt in Erlenbrüchen, Ufergebüschen und Röhricht, kommt aber auch auf trockenem Schotter
    zurecht. Die nektarlosen Blüten sind wie die der Kartoffel gebaut: Hummeln vibrieren den Pollen
    aus Poren der Staubbeutel.
  en: >-
    It clambers through alder carr, waterside scrub and reeds, but copes with dry shingle too.
    The nectarless flowers are built like those of the potato: bumblebees buzz the pollen out
    of pores in the anthers.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [star]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme, panicle]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, arrow]
  leaf_division: [simple, pinnately_lobed]
  foliage_type: [oval, arrow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart, eared]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [hairless, appressed]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [berry]
  fruit_shape: [egg]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [water, forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [half_shade]
