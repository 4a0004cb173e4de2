id: 421
scientific_name: Ligustrum vulgare
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Liguster
  de_ch: Gemeiner Liguster
  en: Wild Privet
levels: [L1, L2, L3, SILVER]
height_cm: [100, 400]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Beeren, Blätter und Rinde sind giftig und verursachen Erbrechen und Durchfall.
  en: Berries, leaves and bark are poisonous and cause vomiting and diarrhoea.
key_features:
  - organ: leaf
    de: Blätter gegenständig, lanzettlich, ganzrandig, etwas ledrig
    en: Leaves opposite, lanceolate, entire, somewhat leathery
  - organ: flower
    de: Blüten weiß, vierzipflig, streng duftend, in aufrechten Rispen
    en: Flowers white, four-lobed, heavily scented, in upright panicles
  - organ: fruit
    de: Glänzend schwarze Beeren, bis in den Winter bleibend
    en: Glossy black berries lasting into winter
morphology:
  de: >-
    Der dichte Strauch hat rutenförmige, graue Zweige, die jung fein behaart sind. Seine kahlen,
    kurz gestielten Blätter werden 3–6 cm lang, verfärben sich im Herbst violett und bleiben in
    milden Wintern teilweise hängen. Die kleinen Trichterblüten haben zwei Staubblätter und stehen
    in 3–8 cm langen Pyramiden.
  en: >-
    This dense shrub has wand-like grey twigs that are finely hairy when young. Its hairless,
    short-stalked leaves are 3–6 cm long, turn purple in autumn and partly stay on through mild
    winters. The small funnel-shaped flowers have two stamens and stand in pyramids 3–8 cm long.
facts:
  de: >-
    Wild bildet er mit der Schlehe wärmeliebende Gebüsche auf Kalk; als schnittfeste Hecke kennt
    ihn jeder. Er ernährt die Raupe des Ligusterschwärmers. Der Volksname Rainweide verweist auf
    die weidenähnlichen Blätter.
  en: >-
    In the wild it forms warmth-loving scrub with Blackthorn on limestone; as a clipped hedge
    it is familiar to everyone. It feeds the caterpillar of the privet hawkmoth. The flowers betray
    its kinship with lilac and olive.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [funnel]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [panicle]
  inflorescence_outline: [candle, spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval, willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [smooth]
  bud_color: [green, brown]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
