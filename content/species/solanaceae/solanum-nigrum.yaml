id: 706
scientific_name: Solanum nigrum
author: L.
synonyms: []
common_names:
  de: Schwarzer Nachtschatten
  de_ch: Schwarzer Nachtschatten
  en: Black Nightshade
levels: [BRONZE, SILVER]
height_cm: [10, 60]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Kraut und vor allem unreife Beeren sind durch Solanin stark giftig. Jungpflanzen ähneln dem
    mehlig bestäubten Weißen Gänsefuß; die tödliche Tollkirsche trägt größere, einzeln stehende
    schwarze Beeren.
  en: >-
    The foliage and above all the unripe berries are very poisonous owing to solanine. Young plants
    resemble the mealy Fat-hen; Deadly Nightshade has larger black berries, borne singly.
key_features:
  - organ: flower
    de: Kleine, weiße Sternblüten mit gelbem Staubbeutelkegel
    en: Small, starry white flowers with a yellow cone of anthers
  - organ: fruit
    de: Erbsengroße schwarze Beeren in doldigen Büscheln
    en: Pea-sized black berries in umbel-like clusters
morphology:
  de: >-
    Das einjährige, buschig verzweigte Kraut ist dunkelgrün und oft violett überlaufen. Seine
    gestielten, ei- bis rautenförmigen Blätter sind ganzrandig oder buchtig gezähnt. Die kurzen
    Blütenstände entspringen zwischen den Knoten und tragen drei bis zehn etwa 1 cm breite Blüten.
    Der Kelch bleibt unter der kugeligen Beere klein.
  en: >-
    This bushy annual is dark green and often tinged violet. Its stalked, ovate to diamond-shaped
    leaves are entire or wavy-toothed. The short inflorescences arise between the nodes and carry
    three to ten flowers about 1 cm across. The calyx stays small beneath the globular berry.
facts:
  de: >-
    Der Stickstoffzeiger keimt erst im warmen Spätfrühling und ist daher typisch für Mais, Hackfrüchte
    und Gärten. Der erste Frost tötet ihn. In Erbsenfeldern ist er gefürchtet, weil seine grünen
    Beeren in die Ernte geraten.
  en: >-
    This nitrogen indicator germinates only in the warmth of late spring and is therefore typical
    of maize, root crops and gardens. The first frost kills it. Pea growers dread it because its
    green berries get into the harvest.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [cyme, umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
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
  leaf_shape: [ovate, diamond]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, wavy]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [arable, ruderal]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
