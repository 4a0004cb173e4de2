id: 435
scientific_name: Lonicera xylosteum
author: L.
synonyms: []
common_names:
  de: Rote Heckenkirsche
  de_ch: Rote Heckenkirsche
  en: Fly Honeysuckle
levels: [L1, L2, L3, SILVER]
height_cm: [100, 250]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die johannisbeerähnlichen Früchte sind giftig und führen zu Erbrechen und Leibschmerzen.
  en: The currant-like fruits are poisonous, causing vomiting and abdominal pain.
key_features:
  - organ: leaf
    de: Blätter gegenständig, breit elliptisch, beidseits weich behaart
    en: Leaves opposite, broadly elliptic, softly hairy on both sides
  - organ: fruit
    de: Zwei glasig rote, nicht verwachsene Beeren
    en: Two glassy red berries, not fused
  - organ: stem
    de: Zweige hohl, Knospen spitz und abstehend
    en: Twigs hollow, buds pointed and spreading
morphology:
  de: >-
    Der reich verzweigte Strauch hat graue, hohle Zweige mit spindelförmigen, behaarten Knospen.
    Seine ganzrandigen, 3–6 cm langen Blätter fühlen sich samtig an. Die zweilippigen, 1–1,5 cm
    langen Blüten stehen paarweise auf einem kaum längeren, flaumigen Stiel und verfärben sich
    von Weiß zu Mattgelb. Aus ihnen entstehen glänzend rote Beerenpaare.
  en: >-
    This much-branched shrub has grey, hollow twigs with spindle-shaped, hairy buds. Its entire
    leaves, 3–6 cm long, feel velvety. The two-lipped flowers, 1–1.5 cm long, stand in pairs on
    a downy stalk little longer than themselves and age from white to dull yellow. They give rise
    to pairs of shiny red berries.
facts:
  de: >-
    Sie ist der häufigste Vertreter der Gattung in Hecken und Laubwäldern auf Kalk. Xylosteum
    bedeutet Beinholz, weil das Holz knochenhart ist. Die Raupe des Kleinen Eisvogels lebt an
    ihren Blättern.
  en: >-
    It is the commonest member of the genus in hedges and broadleaved woods on lime. Xylosteum
    means bone-wood, because the timber is so hard. The caterpillar of the White Admiral lives
    on its leaves.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, yellow]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [peeling]
  bud_color: [brown, gray]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, shade]
