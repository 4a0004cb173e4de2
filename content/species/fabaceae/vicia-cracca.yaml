id: 798
scientific_name: Vicia cracca
author: L.
synonyms: []
common_names:
  de: Vogel-Wicke
  de_ch: Vogel-Wicke
  en: Tufted Vetch
levels: [L1, L2, L3, BRONZE, SILVER]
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
  de: Die rohen Samen gelten als schwach giftig (Canavanin, Lektine).
  en: The raw seeds are regarded as mildly poisonous (canavanine, lectins).
key_features:
  - organ: flower
    de: Lang gestielte, einseitswendige Traube mit vielen blauvioletten Blüten
    en: Long-stalked, one-sided raceme of many blue-violet flowers
  - organ: leaf
    de: Sechs bis zwölf schmale Fiederpaare, verzweigte Ranke
    en: Six to twelve narrow leaflet pairs, branched tendril
morphology:
  de: >-
    Die kantigen, kurz anliegend behaarten Stängel klettern mit verzweigten Blattranken. Jedes
    Blatt trägt sechs bis zwölf Paare schmal lanzettlicher Fiedern. Fünfzehn bis vierzig blauviolette,
    etwa zentimeterlange Blüten hängen dicht an einer Seite der lang gestielten Traube. Die Platte
    der Fahne ist ungefähr so lang wie ihr Nagel.
  en: >-
    The angled stems, with short appressed hairs, climb by branched leaf tendrils. Each leaf carries
    six to twelve pairs of narrowly lanceolate leaflets. Fifteen to forty blue-violet flowers
    about a centimetre long hang densely along one side of the long-stalked raceme. The limb of
    the standard roughly equals its claw.
facts:
  de: >-
    Die Ranken kreisen suchend und krümmen sich bei Berührung um Halme oder Zaundraht. So gelangt
    die Pflanze ohne eigenes Stützgewebe ans Licht. Die trocknenden Hülsenklappen verdrehen sich
    ruckartig und schleudern die Samen fort.
  en: >-
    The tendrils circle in search of support and curl round stalks or fence wire on contact, lifting
    the plant cheaply to the light. As the pod valves dry they twist suddenly and fling out the
    seeds.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, linear]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [10_to_20, over_20]
  leaf_end: [tendril]
  stem_section: [ridged]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [meadow, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
