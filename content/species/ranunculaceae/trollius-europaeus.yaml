id: 764
scientific_name: Trollius europaeus
author: L.
synonyms: []
common_names:
  de: Europäische Trollblume
  de_ch: Europäische Trollblume
  en: Globeflower
levels: [L1, L2, L3]
height_cm: [20, 60]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig; frisch reizt sie Haut und Schleimhäute.
  en: Mildly poisonous; when fresh it irritates skin and mucous membranes.
key_features:
  - organ: flower
    de: Gelbe, geschlossene Kugel aus zehn bis fünfzehn Perigonblättern
    en: Closed yellow globe of ten to fifteen tepals
  - organ: leaf
    de: Blätter kahl, bis zum Grund handförmig geteilt
    en: Leaves hairless, palmately divided to the base
morphology:
  de: >-
    Kahle Staude mit meist unverzweigtem, einblütigem Stängel. Die Blätter sind handförmig in
    fünf rautenförmige, eingeschnitten gesägte Abschnitte geteilt, die oberen sitzend. Zehn bis
    fünfzehn hellgelbe Perigonblätter neigen zu einer etwa drei Zentimeter breiten Kugel zusammen
    und verbergen die schmalen Nektarblätter. Die Frucht besteht aus vielen Bälgen.
  en: >-
    A hairless perennial, usually with an unbranched, one-flowered stem. The leaves are palmately
    divided into five diamond-shaped, deeply serrate segments, the upper ones sessile. Ten to
    fifteen light yellow tepals close into a globe about three centimetres wide, hiding the narrow
    nectaries. The fruit consists of many follicles.
facts:
  de: >-
    In die Kugel zwängen sich kleine Fliegen der Gattung Chiastocheta. Sie bestäuben die Blüte,
    und ihre Larven fressen dafür einen Teil der Samen. Entwässerung verdrängt die Art aus tiefen
    Lagen.
  en: >-
    Small flies of the genus Chiastocheta squeeze into the globe. They pollinate the flower, and
    in return their larvae consume some of the seeds. Drainage is driving the species out of the
    lowlands.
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
  petal_count: [many]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [serrate, toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [wetland, meadow, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral]
  light: [sun]
