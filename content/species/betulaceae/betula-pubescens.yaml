id: 97
scientific_name: Betula pubescens
author: Ehrh.
synonyms: []
common_names:
  de: Moor-Birke
  de_ch: Moor-Birke
  en: Downy Birch
levels: [L3, SILVER]
height_cm: [500, 2000]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Junge Zweige flaumig, nicht hängend, Rinde mattweiß
    en: Young twigs downy, not hanging, bark dull white
  - organ: leaf
    de: Blätter eiförmig mit gerundeten Ecken, kurz zugespitzt
    en: Leaves ovate with rounded corners, short-pointed
morphology:
  de: >-
    Die grau- bis gelblich weiße Rinde bleibt bis weit hinab glatt und ringelt sich quer ab. Die
    Zweige stehen aufrecht oder waagrecht ab und sind jung samtig, ohne Warzen. Die eiförmigen,
    meist einfach gesägten Blätter tragen unterseits Haare in den Nervenwinkeln. Die Flügel der
    Nüsschen sind kaum breiter als diese selbst.
  en: >-
    The greyish or yellowish-white bark stays smooth far down the trunk and peels crosswise. The
    twigs are upright or spreading and velvety when young, without warts. The ovate, mostly simply
    serrate leaves have hairs in the vein axils beneath. The wings of the nutlets are scarcely
    wider than the nutlet itself.
facts:
  de: >-
    Sie bildet Bruchwälder auf nassem, saurem Torf und in Skandinavien die Waldgrenze. Breitet
    sie sich im offenen Hochmoor aus, zeigt das Entwässerung an. Zur Probe streicht man mit der
    Fingerkuppe über einen jungen Trieb.
  en: >-
    It forms carr on wet, acid peat and makes the tree line in Scandinavia. Its spread across
    an open raised bog signals drainage. To test a tree, run a fingertip over a young shoot.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, diamond]
  leaf_division: [simple]
  foliage_type: [oval, nettle_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [white, peeling]
  bud_color: [brown]
  fruit_type: [nut]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [bog, forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet, damp]
  soil_reaction: [acidic]
  light: [sun]
