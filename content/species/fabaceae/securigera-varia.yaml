id: 675
scientific_name: Securigera varia
author: (L.) Lassen
synonyms: [Coronilla varia]
common_names:
  de: Bunte Beilwicke
  de_ch: Bunte Kronwicke
  en: Crown Vetch
levels: [L2, L3, SILVER]
height_cm: [30, 120]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile sind giftig; sie enthalten unter anderem Nitropropionsäure-Verbindungen.
  en: >-
    All parts are poisonous; among other substances they contain nitropropionic acid compounds.
key_features:
  - organ: flower
    de: Rosa-weiße Blüten in kranzförmiger Dolde
    en: Pink-and-white flowers in a crown-like umbel
  - organ: leaf
    de: Blätter unpaarig gefiedert, ohne Ranke
    en: Leaves odd-pinnate, without a tendril
morphology:
  de: >-
    Die kahlen, kantigen Stängel liegen nieder oder stützen sich auf Nachbarpflanzen. Die Blätter
    tragen sechs bis zwölf Paare länglicher, bespitzter Fiedern. Zehn bis zwanzig Blüten bilden
    eine lang gestielte Dolde: Die Fahne ist rosa, die Flügel sind weißlich, das Schiffchen endet
    dunkelviolett. Die schmalen, vierkantigen Gliederhülsen stehen aufrecht.
  en: >-
    The hairless, angled stems sprawl or lean on neighbouring plants. The leaves carry six to
    twelve pairs of oblong, mucronate leaflets. Ten to twenty flowers form a long-stalked umbel:
    the standard is pink, the wings whitish and the keel tipped dark violet. The slender, four-angled,
    jointed pods stand upright.
facts:
  de: >-
    Mit Wurzelsprossen überzieht sie warme Böschungen und Bahndämme und wird zu deren Befestigung
    angesät. Nachts klappen die Fiedern in Schlafstellung nach oben. Der frühere Name Coronilla,
    Krönchen, beschreibt den Blütenstand.
  en: >-
    It blankets warm banks and railway embankments by root suckers and is sown to stabilise them.
    At night the leaflets fold upwards to sleep. The former name Coronilla, little crown, describes
    the inflorescence.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [pea]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [10_to_20, over_20]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [forest_edge, dry_grassland, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
