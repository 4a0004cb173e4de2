id: 432
scientific_name: Lonicera caerulea
author: L.
synonyms: []
common_names:
  de: Blaue Heckenkirsche
  de_ch: Blaue Heckenkirsche
  en: Blue-berried Honeysuckle
levels: [L2, L3]
height_cm: [50, 150]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Die bitteren Beeren der Wildpflanze gelten als schwach giftig und können Übelkeit auslösen.
  en: >-
    The bitter berries of the wild plant are considered mildly poisonous and can cause nausea.
key_features:
  - organ: fruit
    de: Eine längliche, blau bereifte Doppelbeere
    en: One oblong double berry with a blue bloom
  - organ: flower
    de: Gelblich weiße, fast regelmäßige Trichterblüten in Paaren
    en: Yellowish-white, almost regular funnels in pairs
morphology:
  de: >-
    Der kleine Strauch hat rotbraune, abblätternde Rinde und abstehende Knospen, die oft zu mehreren
    übereinander sitzen. Seine 2–6 cm langen Blätter sind oval, stumpf und unterseits blaugrün.
    Die blassgelben, kaum zweilippigen Blüten hängen zu zweit an kurzem Stiel auf einem gemeinsamen
    Fruchtknotenkörper, der zu einer schwarzblauen, bereiften Beere reift.
  en: >-
    This small shrub has red-brown, peeling bark and spreading buds that often sit several above
    one another. Its leaves, 2–6 cm long, are oval, blunt and blue-green beneath. The pale yellow,
    scarcely two-lipped flowers hang in twos on a short stalk, sharing one ovary body that ripens
    into a blue-black berry with a bloom.
facts:
  de: >-
    Die sehr frostharte Art des nördlichen Nadelwaldgürtels wächst bei uns in Arven- und Bergföhrenwäldern
    und an Moorrändern. Von der ähnlich belaubten Rauschbeere unterscheiden sie die gegenständigen
    Blätter.
  en: >-
    This very hardy species of the northern conifer belt grows here in stone pine and mountain
    pine woods and at bog margins. Opposite leaves separate it from Bog Bilberry, whose foliage
    is similar.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [peeling]
  bud_color: [brown]
  fruit_type: [berry]
  fruit_shape: [egg]
  fruit_appendage: [none]
  fruit_color: [blue]
  habitat: [forest, heath, bog]
  altitude: [montane, subalpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [acidic]
  light: [half_shade]
