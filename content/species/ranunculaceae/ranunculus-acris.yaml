id: 600
scientific_name: Ranunculus acris
author: L.
synonyms: []
common_names:
  de: Scharfer Hahnenfuß
  de_ch: Scharfer Hahnenfuss
  en: Meadow Buttercup
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Frisch giftig; der Saft löst Rötungen und Blasen aus.
  en: Poisonous when fresh; the sap causes redness and blisters.
key_features:
  - organ: flower
    de: Blütenstiel rund, ungefurcht, Kelch anliegend
    en: Flower stalk round, unfurrowed, sepals appressed
  - organ: leaf
    de: Blätter handförmig tief geteilt, Mittelabschnitt ungestielt
    en: Leaves deeply palmately cut, middle segment unstalked
morphology:
  de: >-
    Aufrechte, reich verzweigte und meist anliegend behaarte Wiesenstaude ohne Ausläufer. Die
    Grundblätter sind tief in drei bis fünf nochmals eingeschnittene, ungestielte Abschnitte geteilt.
    Auf runden, nicht gefurchten Stielen stehen glänzend goldgelbe Blüten mit anliegendem Kelch.
    Der Blütenboden ist kahl, die Nüsschen sind kurz geschnäbelt.
  en: >-
    An erect, much-branched meadow perennial, usually with appressed hairs and without runners.
    The basal leaves are deeply divided into three to five unstalked segments, each cut again.
    Glossy golden flowers with appressed sepals stand on round, unfurrowed stalks. The receptacle
    is hairless and the achenes are short-beaked.
facts:
  de: >-
    Auf Weiden bleibt er in Büscheln stehen, weil das Vieh ihn meidet; im Heu verliert er sein
    Gift. Den Lackglanz der «Butterblume» erzeugen eine spiegelglatte Oberhaut und eine Stärkeschicht
    darunter.
  en: >-
    It is left standing in pastures because cattle avoid it, though it loses its poison in hay.
    The petals' lacquered shine comes from a mirror-smooth epidermis above a layer of starch.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [palmate]
  leaf_hairs: [soft, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
