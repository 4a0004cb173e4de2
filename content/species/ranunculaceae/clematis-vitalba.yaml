id: 198
scientific_name: Clematis vitalba
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Waldrebe
  de_ch: Gemeine Waldrebe
  en: Traveller's-joy
levels: [L1, L2, L3, SILVER]
height_cm: [300, 1500]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Der Saft ist giftig und kann auf der Haut Blasen ziehen.
  en: The sap is poisonous and can blister the skin.
key_features:
  - organ: habit
    de: Verholzte Liane mit rankenden Blattstielen
    en: Woody liana with twining leaf stalks
  - organ: fruit
    de: Wollige Köpfe aus Nüsschen mit fedrigem Griffel
    en: Woolly heads of achenes with feathery styles
  - organ: leaf
    de: Blätter gegenständig, unpaarig gefiedert
    en: Leaves opposite and odd-pinnate
morphology:
  de: >-
    Liane mit kantigen Trieben und längsfaserig abschilfernder Borke. Die gegenständigen Blätter
    sind meist fünfzählig gefiedert und halten sich mit ihren Stielen fest. In reichen Rispen
    stehen rahmweiße Blüten mit vier beidseits filzigen Perigonblättern und vielen Staubblättern.
    Die Nüsschen tragen lange, silbrig behaarte Griffel.
  en: >-
    A liana with ridged shoots and bark that shreds in long fibres. The opposite leaves usually
    have five leaflets and hold on by their stalks. Creamy flowers with four felted tepals and
    many stamens are borne in ample panicles. The achenes carry long, silvery-haired styles.
facts:
  de: >-
    Die «Niele» gehört zu den wenigen heimischen Lianen und kann ganze Baumkronen überwuchern.
    Ihre wolligen Fruchtstände bleiben bis in den Spätwinter hängen und verraten sie von Weitem.
  en: >-
    One of the few native lianas, it can smother entire tree crowns. The woolly fruiting heads,
    known as old man's beard, hang on until late winter and give it away from afar.
traits:
  plant_group: [woody]
  growth_form: [climber]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [four]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, heart]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire, toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed]
  fruit_type: [achene_cluster]
  fruit_shape: [egg]
  fruit_appendage: [feathery_style]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
