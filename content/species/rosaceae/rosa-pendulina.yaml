id: 626
scientific_name: Rosa pendulina
author: L.
synonyms: [Rosa alpina]
common_names:
  de: Alpen-Hecken-Rose
  de_ch: Alpen-Hagrose
  en: Alpine Rose
levels: [L3]
height_cm: [50, 200]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kräftig purpurrosa Blüten an fast stachellosen Zweigen
    en: Deep purplish-pink flowers on almost unarmed twigs
  - organ: fruit
    de: Hängende, flaschenförmige Hagebutten mit aufrechtem Kelch
    en: Hanging, flask-shaped hips with upright sepals
morphology:
  de: >-
    Der niedrige Strauch trägt höchstens unten nadelförmige Stacheln, die Blütenzweige sind meist
    wehrlos. Seine Blätter haben sieben bis elf dünne, längliche, doppelt drüsig gesägte Fiedern.
    Die leuchtend karminrosa Blüten stehen gewöhnlich einzeln. Ihre ungeteilten, langen Kelchblätter
    bleiben auf der schlanken, oft drüsenborstigen, hängenden Hagebutte stehen.
  en: >-
    This low shrub bears needle-like prickles only near the base, if at all, and the flowering
    twigs are mostly unarmed. Its leaves have seven to eleven thin, oblong leaflets with double,
    glandular teeth. The bright carmine-pink flowers usually stand alone. Their long, undivided
    sepals remain on the slender, often bristly, hanging hip.
facts:
  de: >-
    Die sprichwörtliche Rose ohne Dornen wächst in Bergwäldern und Hochstaudenfluren bis über
    die Waldgrenze. Pendulina bezieht sich auf die hängenden Früchte. Mit den Alpenrosen der Gattung
    Rhododendron ist sie nicht verwandt.
  en: >-
    The proverbial rose without thorns grows in mountain woods and tall-herb stands to above the
    tree line. Pendulina refers to the hanging fruits. It is unrelated to the alpenroses of the
    genus Rhododendron.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none, prickles]
  flower_color: [pink, purple]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [leaf_like]
  leaflet_count: [5_to_9, 10_to_20]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [red]
  fruit_type: [hip]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge, tall_herbs, forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
