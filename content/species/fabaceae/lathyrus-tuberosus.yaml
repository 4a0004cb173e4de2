id: 408
scientific_name: Lathyrus tuberosus
author: L.
synonyms: []
common_names:
  de: Knollen-Platterbse
  de_ch: Knollige Platterbse
  en: Tuberous Pea
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [6, 8]
red_list:
  ch: VU
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: 'Schwach giftig: Die Samen enthalten nervenschädigende Aminosäuren.'
  en: 'Mildly poisonous: the seeds contain amino acids that damage nerves.'
key_features:
  - organ: flower
    de: Zwei bis fünf karminrote, duftende Blüten
    en: Two to five crimson, scented flowers
  - organ: leaf
    de: Ein Fiederpaar mit Ranke, Stängel ungeflügelt
    en: One leaflet pair with tendril, stem unwinged
morphology:
  de: >-
    Die kahle Kletterpflanze hat kantige, aber ungeflügelte Stängel und haselnussgroße Wurzelknollen.
    Ihre Blätter bestehen aus einem Paar elliptischer, stachelspitziger Fiedern und einer verzweigten
    Ranke; die Nebenblätter sind schmal halbpfeilförmig. Leuchtend karminrote, duftende Blüten
    stehen zu wenigen auf langem Stiel. Die braunen Hülsen sind fast stielrund.
  en: >-
    This hairless climber has angled but unwinged stems and root tubers the size of hazelnuts.
    Its leaves consist of one pair of elliptic, mucronate leaflets and a branched tendril; the
    stipules are narrow and half arrow-shaped. A few bright crimson, scented flowers share a long
    stalk. The brown pods are almost cylindrical.
facts:
  de: >-
    Der alte Getreidebegleiter liebt warme, kalkreiche Lehmböden. Seit tiefer gepflügt wird, findet
    man ihn eher an Wegrändern und Böschungen. Griffel und Schiffchen sind seitlich verdreht,
    sodass die Blüte leicht schief wirkt.
  en: >-
    This old companion of cereals likes warm, limy loam. Since ploughing became deeper it has
    been easier to find on verges and banks. Style and keel are twisted sideways, making the flower
    look slightly lopsided.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, red]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  leaflet_count: [2_to_4]
  leaf_end: [tendril]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
