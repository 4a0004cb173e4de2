id: 496
scientific_name: Ophrys insectifera
author: L.
synonyms: [Ophrys muscifera]
common_names:
  de: Fliegen-Ragwurz
  de_ch: Fliegen-Ragwurz
  en: Fly Orchid
levels: [L2, L3]
height_cm: [15, 40]
flowering_months: [5, 6]
red_list:
  ch: VU
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Schmale, samtig braune Lippe mit graublauem Fleck
    en: Narrow, velvety brown lip with a grey-blue patch
  - organ: flower
    de: Zwei fadenförmige Perigonblätter wie Fühler
    en: Two thread-like tepals resembling antennae
morphology:
  de: >-
    Sehr schlanke Orchidee mit wenigen bläulich grünen, lanzettlichen Blättern nahe dem Grund.
    Die zwei bis zehn spornlosen Blüten stehen weit voneinander entfernt. Vor drei grünen äußeren
    Perigonblättern sitzen zwei dunkle, fädliche innere und die dreilappige, purpurbraune Lippe,
    deren langer Mittellappen vorn gespalten ist.
  en: >-
    A very slender orchid with a few bluish-green, lanceolate leaves near the base. The two to
    ten spurless flowers are widely spaced. In front of three green outer tepals sit two dark,
    thread-like inner ones and the three-lobed, purple-brown lip, whose long middle lobe is notched
    at the tip.
facts:
  de: >-
    Die Blüte ahmt den Sexuallockstoff weiblicher Grabwespen nach. Die Männchen versuchen sich
    mit ihr zu paaren und tragen dabei die Pollenpakete fort; Fliegen spielen trotz des Namens
    keine Rolle.
  en: >-
    The flower mimics the sex pheromone of female digger wasps. The males try to mate with it
    and carry off the pollen masses as they do; despite the name, flies play no part.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, green]
  flower_shape: [orchid]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [two_colored, contrasting_center]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [insect_like]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [dry_grassland, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
