id: 777
scientific_name: Valeriana officinalis
author: L.
synonyms: []
common_names:
  de: Echter Baldrian
  de_ch: Gewöhnlicher Arznei-Baldrian
  en: Common Valerian
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [60, 160]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference reflects laboratory results on unstable valepotriates; the floras do not class
  the plant as poisonous.
warning:
  de: >-
    Der schirmförmige Blütenstand ähnelt dem giftiger Doldenblütler, deren Blätter jedoch wechselständig
    sind.
  en: >-
    The flat-topped inflorescence resembles that of poisonous umbellifers, whose leaves, however,
    are alternate.
key_features:
  - organ: leaf
    de: Blätter gegenständig, alle unpaarig gefiedert
    en: Leaves opposite, all pinnate with an end leaflet
  - organ: flower
    de: Blassrosa Schirmrispen, Blüten mit drei Staubblättern
    en: Pale pink corymbs, flowers with three stamens
morphology:
  de: >-
    Der hohe, gefurchte, hohle Stängel trägt gegenständige Blätter mit meist 11 bis 21 lanzettlichen,
    gesägten oder ganzrandigen Fiedern. Die süßlich duftenden, hellrosa bis weißen Blüten stehen
    in gewölbten, dreistrahlig verzweigten Schirmrispen. Ihre etwa 4 mm lange Krone ist am Grund
    leicht ausgesackt. Die Früchte tragen einen federigen Haarkranz.
  en: >-
    The tall, furrowed, hollow stem bears opposite leaves, usually with 11 to 21 lanceolate, serrate
    or entire leaflets. The sweet-scented, light pink to white flowers stand in domed corymbs
    that branch in threes. Their corolla, about 4 mm long, is slightly pouched at the base. The
    fruits carry a feathery tuft.
facts:
  de: >-
    Mit dem Mädesüß säumt er Gräben und feuchte Waldränder. Der strenge Geruch des trocknenden
    Wurzelstocks zieht Katzen an. Die Artengruppe umfasst mehrere schwer trennbare Sippen mit
    unterschiedlicher Chromosomenzahl.
  en: >-
    With Meadowsweet it lines ditches and damp wood margins. The rank smell of the drying rootstock
    attracts cats. The species group includes several forms with different chromosome numbers
    that are hard to tell apart.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [corymb, cyme]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate, entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  leaflet_count: [10_to_20]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [wetland, tall_herbs, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
