id: 111
scientific_name: Buddleja davidii
author: Franch.
synonyms: [Buddleja variabilis]
common_names:
  de: Gewöhnlicher Sommerflieder
  de_ch: Sommerflieder
  en: Butterfly-bush
levels: [L2, L3, SILVER]
height_cm: [100, 500]
flowering_months: [7, 9]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: true
warning:
  de: Blätter und Samen sind durch Iridoide und Saponine schwach giftig.
  en: Iridoids and saponins make the leaves and seeds mildly poisonous.
key_features:
  - organ: flower
    de: Blüten lila mit orangem Schlund, in langen, spitzen Rispen
    en: Flowers lilac with an orange throat, in long, pointed panicles
  - organ: leaf
    de: Blätter gegenständig, lanzettlich, unterseits weißfilzig
    en: Leaves opposite, lanceolate, white-felted beneath
morphology:
  de: >-
    Der raschwüchsige Strauch hat bogig überhängende, markige Zweige, die jung filzig und etwas
    kantig sind. Seine fein gesägten, lang zugespitzten Blätter werden 10–25 cm lang. Hunderte
    stark duftender Röhrenblüten mit vier Zipfeln bilden bis 30 cm lange Kegel. Die braunen Kapselstände
    bleiben über den Winter stehen.
  en: >-
    This fast-growing shrub has arching, pithy branches, felted and somewhat angular when young.
    Its finely serrate, long-pointed leaves are 10–25 cm long. Hundreds of strongly scented, four-lobed
    tubular flowers form cones up to 30 cm in length. The brown heads of capsules persist through
    the winter.
facts:
  de: >-
    Der Zierstrauch aus China streut Millionen Flugsamen und verdrängt auf Kiesbänken und Brachen
    die heimische Pionierflora; in der Schweiz gilt er als invasiv. Falter finden Nektar, ihre
    Raupen aber kaum Nahrung.
  en: >-
    This ornamental from China scatters millions of wind-borne seeds and ousts the native pioneer
    flora of gravel bars and waste ground; Switzerland classes it as invasive. Butterflies find
    nectar on it, but their caterpillars hardly any food.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [panicle]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [felted]
  bark: [peeling]
  bud_color: [gray]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal, scree, forest_edge]
  altitude: [colline]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
