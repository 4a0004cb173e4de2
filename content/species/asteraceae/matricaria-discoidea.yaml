id: 457
scientific_name: Matricaria discoidea
author: DC.
synonyms: [Chamomilla suaveolens, Matricaria matricarioides]
common_names:
  de: Strahlenlose Kamille
  de_ch: Strahlenlose Kamille
  en: Pineappleweed
levels: [L2, L3, BRONZE, SILVER]
height_cm: [5, 30]
flowering_months: [6, 10]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
toxicity_rejection: The reference gives no known toxicity, and none is recorded in the floras.
key_features:
  - organ: flower
    de: Grüngelbe, kegelförmige Köpfchen ohne Zungen
    en: Greenish-yellow, conical heads without rays
  - organ: leaf
    de: Blätter fein zerteilt, zerrieben fruchtig duftend
    en: Leaves finely cut, with a fruity scent when crushed
morphology:
  de: >-
    Die gedrungene, kahle Pflanze ist dicht mit zwei- bis dreifach fiederteiligen Blättern besetzt.
    Auf kurzen, etwas verdickten Stielen sitzen 5–10 mm breite, kegelförmige Köpfchen mit hohlem
    Boden. Sie bestehen nur aus grünlich gelben, vierzipfligen Röhrenblüten und werden von stumpfen,
    weißhäutig berandeten Hüllblättern eingefasst.
  en: >-
    This squat, hairless plant is densely clothed in leaves cut two or three times. Conical heads
    5–10 mm wide with a hollow receptacle sit on short, slightly thickened stalks. They consist
    only of greenish-yellow, four-lobed tubular florets and are framed by blunt bracts with white,
    membranous edges.
facts:
  de: >-
    Sie stammt aus Nordostasien und dem westlichen Nordamerika und verwilderte um 1850 bei Berlin.
    Ihre bei Nässe klebrigen Früchte reisen an Sohlen und Reifen, darum wächst sie auf Feldwegen
    und Hofplätzen. Der Duft erinnert an Ananas.
  en: >-
    Native to north-east Asia and western North America, it escaped near Berlin around 1850. Its
    fruits turn sticky when wet and travel on soles and tyres, so it grows on farm tracks and
    in gateways. The scent recalls pineapple.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb, solitary]
  inflorescence_outline: [single, spray]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
