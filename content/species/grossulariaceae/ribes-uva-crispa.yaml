id: 621
scientific_name: Ribes uva-crispa
author: L.
synonyms: [Ribes grossularia]
common_names:
  de: Stachelbeere
  de_ch: Stachelbeere
  en: Gooseberry
levels: [SILVER]
height_cm: [50, 150]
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
    de: Zweige mit meist dreiteiligen Stacheln unter den Blattbüscheln
    en: Twigs with usually three-pronged spines below the leaf clusters
  - organ: flower
    de: Blüten zu eins bis drei, Kelchzipfel zurückgeschlagen
    en: Flowers one to three together, sepals turned back
  - organ: fruit
    de: Grünliche, längs gestreifte, oft borstige Beere
    en: Greenish, striped, often bristly berry
morphology:
  de: >-
    Der niedrige, buschige Strauch trägt an den Knoten ein- bis dreiteilige Stacheln. Seine 2–5
    cm breiten, weich behaarten Blätter sind rundlich, drei- bis fünflappig und tief gekerbt.
    Die glockigen, grünlichen, oft rot überlaufenen Blüten hängen einzeln oder zu wenigen an Kurztrieben.
    Kleine weiße Kronblätter stehen aufrecht zwischen den zurückgebogenen Kelchzipfeln.
  en: >-
    This low, bushy shrub bears one- to three-pronged spines at the nodes. Its softly hairy leaves,
    2–5 cm wide, are roundish, three- to five-lobed and deeply crenate. The bell-shaped, greenish,
    often red-tinged flowers hang singly or a few together on short shoots. Small white petals
    stand erect between the recurved sepals.
facts:
  de: >-
    In Hecken und Schluchtwäldern ergrünt sie als einer der ersten Sträucher und bietet Hummelköniginnen
    frühen Nektar. Wildpflanzen haben nur erbsengroße Beeren. Vögel säen sie sogar auf Mauern
    und in Kopfweiden aus.
  en: >-
    In hedges and ravine woods it is among the first shrubs to turn green and offers queen bumblebees
    early nectar. Wild plants have berries only the size of peas. Birds sow it even on walls and
    in pollard willows.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [prickles]
  flower_color: [green, red]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, reflexed]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [round]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [peeling]
  bud_color: [brown]
  fruit_type: [berry]
  fruit_shape: [round, egg]
  fruit_appendage: [none]
  fruit_color: [green, yellow]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
