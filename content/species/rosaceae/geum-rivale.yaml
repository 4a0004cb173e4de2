id: 333
scientific_name: Geum rivale
author: L.
synonyms: []
common_names:
  de: Bach-Nelkenwurz
  de_ch: Bach-Nelkenwurz
  en: Water Avens
levels: [L1, L2, L3, SILVER]
height_cm: [20, 60]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Nickende Glocken mit rotbraunem Kelch
    en: Nodding bells with a red-brown calyx
  - organ: fruit
    de: Gestieltes Fruchtköpfchen mit hakigen, federigen Griffeln
    en: Stalked fruiting head with hooked, feathery styles
morphology:
  de: >-
    Der oben drüsige, rot überlaufene Stängel trägt wenige dreiteilige Blätter mit kleinen Nebenblättern.
    Die Grundblätter sind unterbrochen gefiedert und enden in einer großen, gelappten Fieder.
    In den nickenden Blüten liegt der braunrote Kelch den gelblich rosa Kronblättern an. Zur Reife
    richtet sich das Fruchtköpfchen auf und hebt sich gestielt aus dem Kelch.
  en: >-
    The stem, glandular and flushed red above, carries a few three-parted leaves with small stipules.
    The basal leaves are interruptedly pinnate and end in a large lobed leaflet. In the nodding
    flowers the brownish-red calyx lies against the yellowish-pink petals. When ripe, the fruiting
    head turns upright and rises from the calyx on a stalk.
facts:
  de: >-
    Hummeln hängen sich von unten an die Glocken, in denen der Pollen vor Regen geschützt ist.
    Rivalis heißt am Bach wachsend. Wo sie der Echten Nelkenwurz begegnet, entstehen fruchtbare
    Bastarde.
  en: >-
    Bumblebees cling from below to the bells, in which the pollen is sheltered from rain. Rivalis
    means growing by a brook. Where it meets Wood Avens, fertile hybrids arise.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, pink]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [veined]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round, obovate]
  leaf_division: [pinnate]
  foliage_type: [celery_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [5_to_9, 10_to_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [hooks, feathery_style]
  habitat: [wetland, water, tall_herbs]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
