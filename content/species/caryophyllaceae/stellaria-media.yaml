id: 729
scientific_name: Stellaria media
author: (L.) Vill.
synonyms: []
common_names:
  de: Vogel-Sternmiere
  de_ch: Gewöhnliche Vogelmiere
  en: Common Chickweed
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 40]
flowering_months: [1, 12]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: >-
    Ohne Blüten ähnelt sie zwei Giftpflanzen: dem Acker-Gauchheil mit kahlem, vierkantigem Stängel
    und der Garten-Wolfsmilch mit weißem Milchsaft.
  en: >-
    Out of flower it resembles two poisonous plants: Scarlet Pimpernel, which has a hairless,
    square stem, and Petty Spurge, which has white milky sap.
key_features:
  - organ: stem
    de: Stängel rund, mit einer einzigen Haarleiste
    en: Stem round, with a single line of hairs
  - organ: flower
    de: Kronblätter tief gespalten, höchstens kelchlang
    en: Petals deeply split, no longer than the sepals
morphology:
  de: >-
    Die niederliegenden, runden Stängel tragen eine einzige Haarreihe, die an jedem Knoten die
    Seite wechselt. Die spitz eiförmigen Blätter sind unten gestielt, oben sitzend. Fünf tief
    gespaltene, höchstens kelchlange Kronblätter täuschen zehn vor. Die Blüten besitzen drei Griffel
    und meist nur drei bis fünf Staubblätter mit rotvioletten Beuteln.
  en: >-
    The sprawling, round stems carry a single line of hairs that changes sides at every node.
    The pointed ovate leaves are stalked below and sessile above. Five deeply split petals, no
    longer than the sepals, look like ten. The flowers have three styles and usually only three
    to five stamens with reddish-violet anthers.
facts:
  de: >-
    Der Stickstoffzeiger bringt mehrere Generationen im Jahr hervor und blüht in milden Wintern
    durch. Finken und Hühner picken Kraut und Samen; in Weinbergen schützt sein Teppich den Boden
    vor Abschwemmung.
  en: >-
    This nitrogen indicator produces several generations a year and flowers right through mild
    winters. Finches and chickens peck at its shoots and seeds; in vineyards its carpet protects
    the soil from erosion.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three, five]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [in_lines]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
