id: 295
scientific_name: Filipendula ulmaria
author: (L.) Maxim.
synonyms: [Spiraea ulmaria]
common_names:
  de: Echtes Mädesüß
  de_ch: Moor-Geissbart
  en: Meadowsweet
levels: [L2, L3, BRONZE, SILVER]
height_cm: [60, 200]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Cremeweiße, schaumige, stark duftende Trichterrispen
    en: Creamy, frothy, strongly scented flower sprays
  - organ: leaf
    de: Blätter unterbrochen gefiedert, Endfieder groß und gelappt
    en: Leaves interruptedly pinnate, terminal leaflet large and lobed
morphology:
  de: >-
    Die Hochstaude hat kantige, oft rote Stängel. Ihre Blätter bestehen aus zwei bis fünf Paaren
    großer, doppelt gesägter, unterseits meist weißfilziger Fiedern, winzigen Zwischenfiedern
    und einer drei- bis fünflappigen Endfieder. Die Seitenäste des Blütenstands übergipfeln die
    Mitte und tragen zahllose kleine, gelblich weiße Blüten. Die Früchtchen sind schraubig umeinander
    gedreht.
  en: >-
    This tall herb has angled, often red stems. Its leaves consist of two to five pairs of large,
    doubly serrate leaflets, mostly white-felted beneath, with tiny ones between and a three-
    to five-lobed terminal leaflet. Side branches overtop the centre of the inflorescence and
    carry countless small, creamy flowers. The fruitlets twist spirally round each other.
facts:
  de: >-
    Die Art beherrscht Grabenränder und brachgefallene Nasswiesen. Ihre nach Mandel und Honig
    duftenden Blüten bieten nur Pollen. Der Beiname ulmaria verweist auf die Fiedern, die Ulmenblättern
    gleichen.
  en: >-
    It dominates ditch sides and abandoned wet meadows. The flowers smell of almond and honey
    but offer only pollen. The epithet ulmaria points to the leaflets, which resemble elm leaves.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [panicle, corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [double_serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [leaf_like]
  leaflet_count: [5_to_9, 10_to_20]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [coiled]
  fruit_appendage: [none]
  habitat: [wetland, water, tall_herbs]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
