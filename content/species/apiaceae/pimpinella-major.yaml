id: 531
scientific_name: Pimpinella major
author: (L.) Huds.
synonyms: [Pimpinella magna]
common_names:
  de: Große Bibernelle
  de_ch: Grosse Bibernelle
  en: Greater Burnet-saxifrage
levels: [SILVER]
height_cm: [40, 100]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  Furanocoumarins are mainly in the root; skin reactions in the field are not of practical significance.
key_features:
  - organ: stem
    de: Stängel kantig gefurcht, hohl, kahl
    en: Stem angled and furrowed, hollow, hairless
  - organ: leaf
    de: Blätter einfach gefiedert, Fiedern spitz, kurz gestielt
    en: Leaves once pinnate, leaflets pointed and short-stalked
  - organ: flower
    de: Dolden ohne Hülle und Hüllchen
    en: Umbels without bracts or bracteoles
morphology:
  de: >-
    Der kahle, scharf gefurchte Stängel ist bis oben beblättert. Die etwas glänzenden Blätter
    sind einfach gefiedert mit zwei bis vier Paaren eiförmiger, spitzer, eingeschnitten gesägter
    Fiedern von 2–6 cm Länge. Die vor dem Aufblühen nickenden Dolden haben 10 bis 15 dünne Strahlen.
    Nach dem Abfallen der Kronblätter sind die Griffel länger als die junge Frucht.
  en: >-
    The hairless, sharply furrowed stem is leafy to the top. The slightly glossy leaves are once
    pinnate with two to four pairs of ovate, pointed, deeply serrate leaflets 2–6 cm long. The
    umbels nod in bud and have 10 to 15 thin rays. After petal fall the styles are longer than
    the young fruit.
facts:
  de: >-
    Sie blüht in Fettwiesen vor allem im zweiten Aufwuchs, im Gebirge oft kräftig rosa. Die Wurzel
    riecht nach Ziegenbock. Mit dem ebenfalls Pimpinelle genannten Wiesenknopf, einem Rosengewächs,
    ist sie nicht verwandt.
  en: >-
    In fertile meadows it flowers mainly in the regrowth after mowing, in the mountains often
    deep pink. The root smells of billy goat. Despite its English name it is neither a burnet
    nor a saxifrage.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [8_to_15]
  umbel_bracts: [none]
  umbel_bracteoles: [none]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow, tall_herbs]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
