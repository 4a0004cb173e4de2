id: 94
scientific_name: Berberis vulgaris
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Berberitze
  de_ch: Gemeine Berberitze
  en: Barberry
levels: [L2, L3, SILVER]
height_cm: [100, 300]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Wurzel, Rinde und Blätter sind durch Berberin schwach giftig.
  en: Root, bark and leaves are mildly poisonous owing to berberine.
key_features:
  - organ: stem
    de: Zweige mit meist dreiteiligen Dornen, Holz gelb
    en: Twigs with mostly three-pronged spines, wood yellow
  - organ: flower
    de: Blüten gelb, sechszählig, in hängenden Trauben
    en: Flowers yellow, six-parted, in hanging racemes
  - organ: fruit
    de: Längliche, scharlachrote Beeren
    en: Oblong, scarlet berries
morphology:
  de: >-
    Sommergrüner Strauch mit kantigen, hellgrauen Ruten und gelbem Holz. In den Achseln meist
    dreiteiliger Dornen stehen Büschel verkehrt eiförmiger, fein stachelig gezähnter Blätter.
    Die halbkugeligen, streng riechenden gelben Blüten hängen in Trauben und haben je sechs Kelch-,
    Kron- und Staubblätter. Die walzlichen roten Beeren werden etwa zentimeterlang.
  en: >-
    A deciduous shrub with ridged, pale grey canes and yellow wood. Tufts of obovate, finely spiny-toothed
    leaves stand in the axils of mostly three-pronged spines. The cup-shaped, strong-smelling
    yellow flowers hang in racemes and have six sepals, petals and stamens. The cylindrical red
    berries are about a centimetre long.
facts:
  de: >-
    Berührt ein Insekt die Staubfäden, klappen sie blitzschnell nach innen. Als Zwischenwirt des
    Getreideschwarzrosts wurde der Strauch in Ackerbaugebieten gezielt gerodet. Seine Dornen sind
    umgewandelte Blätter.
  en: >-
    When an insect touches the filaments they snap inwards. As the alternate host of black stem
    rust of cereals, the shrub was deliberately grubbed out in arable districts. Its spines are
    modified leaves.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [thorns]
  flower_color: [yellow]
  flower_shape: [bell]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate, spiny]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  bud_color: [brown]
  fruit_type: [berry]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
