id: 641
scientific_name: Salix caprea
author: L.
synonyms: []
common_names:
  de: Sal-Weide
  de_ch: Sal-Weide
  en: Goat Willow
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [300, 1000]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter breit elliptisch, unterseits samtig graufilzig
    en: Leaves broadly elliptic, velvety grey-felted beneath
  - organ: flower
    de: Dicke, silberpelzige Kätzchen vor dem Laub
    en: Fat, silver-furred catkins before the leaves
  - organ: stem
    de: Holz unter der Rinde glatt, ohne Striemen
    en: Wood beneath the bark smooth, without ridges
morphology:
  de: >-
    Der Großstrauch oder kleine Baum hat eine graue Rinde mit rautenförmigen Korkwarzen und verkahlende
    Zweige. Seine Blätter sind etwa doppelt so lang wie breit, in der Mitte am breitesten und
    enden in einer kurzen, schiefen Spitze. Die großen, eiförmigen Kätzchen blühen am kahlen Zweig,
    männliche goldgelb, weibliche graugrün.
  en: >-
    This large shrub or small tree has grey bark with diamond-shaped lenticels and twigs that
    become hairless. Its leaves are about twice as long as wide, broadest in the middle, and end
    in a short, oblique point. The large ovoid catkins flower on bare twigs, the males golden
    and the females grey-green.
facts:
  de: >-
    Ihre Palmkätzchen sind die erste große Nahrungsquelle für Hummelköniginnen und überwinterte
    Falter. Anders als die meisten Weiden wächst sie fern vom Wasser auf Schlägen und in Kiesgruben.
    Caprea erinnert an Ziegen, die das Laub abweiden.
  en: >-
    Its pussy-willow catkins are the first big food source for queen bumblebees and overwintered
    butterflies. Unlike most willows it grows far from water, in clearings and gravel pits. Caprea
    recalls the goats that browse its foliage.
traits:
  plant_group: [woody]
  growth_form: [shrub, tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle, ball]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [wavy, crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [wrinkled]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless, spreading]
  bark: [smooth, furrowed]
  bud_color: [brown, red]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [forest_edge, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
