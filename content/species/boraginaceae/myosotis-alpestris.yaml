id: 480
scientific_name: Myosotis alpestris
author: F. W. Schmidt
synonyms: []
common_names:
  de: Alpen-Vergissmeinnicht
  de_ch: Alpen-Vergissmeinnicht
  en: Alpine Forget-me-not
levels: [L3]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Führt wie viele Raublattgewächse leberschädigende Pyrrolizidinalkaloide.
  en: Like many of the borage family, it contains liver-damaging pyrrolizidine alkaloids.
key_features:
  - organ: flower
    de: Blüten leuchtend himmelblau, 6–9 mm, in gedrungenen Wickeln
    en: Flowers bright sky-blue, 6–9 mm, in compact coiled cymes
  - organ: flower
    de: Kelch dicht silbrig behaart, kaum mit Hakenhaaren
    en: Calyx densely silver-hairy, with hardly any hooked hairs
morphology:
  de: >-
    Die niedrige, rauhaarige Staude wächst in kleinen Horsten. Ihre länglichen Grundblätter sind
    deutlich gestielt, die Stängelblätter sitzen. Die flach ausgebreiteten, duftenden Blüten tragen
    einen gelben Ring aus Schlundschuppen. Der Fruchtkelch verschmälert sich in den kurzen, dicklichen
    Stiel und fällt nicht ab; die glänzend schwarzen Teilfrüchte sind stumpf.
  en: >-
    This low, roughly hairy perennial grows in small clumps. Its oblong basal leaves are distinctly
    stalked, the stem leaves sessile. The flat, fragrant flowers have a yellow ring of throat
    scales. The fruiting calyx tapers into its short, thickish stalk and does not fall; the shiny
    black nutlets are blunt.
facts:
  de: >-
    Oberhalb der Waldgrenze löst es in frischen Rasen und ruhendem Schutt das höhere Wald-Vergissmeinnicht
    ab. Der gelbe Schlundring verblasst an älteren Blüten und zeigt Faltern und Fliegen, wo sich
    der Besuch nicht mehr lohnt.
  en: >-
    Above the treeline it replaces the taller Wood Forget-me-not in moist turf and settled scree.
    The yellow throat ring fades in older flowers, showing butterflies and flies where a visit
    no longer pays.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [coiled_cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [rough, soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
