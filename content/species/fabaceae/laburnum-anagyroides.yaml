id: 396
scientific_name: Laburnum anagyroides
author: Medik.
synonyms: [Cytisus laburnum]
common_names:
  de: Gewöhnlicher Goldregen
  de_ch: Gemeiner Goldregen
  en: Laburnum
levels: [L2, L3]
height_cm: [200, 700]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: nb
origin:
  ch: I
  de: N
is_toxic: true
warning:
  de: >-
    Sehr giftig (Cytisin); wenige Samen gefährden ein Kind. Die Hülsen werden mit Erbsen oder
    Bohnen, die Blütentrauben mit denen der Robinie verwechselt.
  en: >-
    Very poisonous (cytisine); a few seeds endanger a child. The pods are mistaken for peas or
    beans, the racemes for those of False-acacia.
key_features:
  - organ: flower
    de: Lange, hängende, goldgelbe Trauben
    en: Long, hanging, golden racemes
  - organ: leaf
    de: Blätter dreizählig, unterseits anliegend seidenhaarig
    en: Leaves trifoliate, with appressed silky hairs beneath
morphology:
  de: >-
    Der Großstrauch oder kleine Baum hat eine glatte, olivgrüne Rinde und anliegend grau behaarte
    Jungtriebe. Seine lang gestielten Blätter bestehen aus drei elliptischen, unterseits seidigen
    Blättchen. Die gelben Blüten mit braun gezeichneter Fahne hängen in zehn bis zwanzig Zentimeter
    langen Trauben. Die jung seidenhaarigen Hülsen enthalten dunkle Samen.
  en: >-
    This large shrub or small tree has smooth olive bark and young shoots with appressed grey
    hairs. Its long-stalked leaves consist of three elliptic leaflets, silky beneath. The yellow
    flowers, marked brown on the standard, hang in racemes ten to twenty centimetres long. The
    pods, silky when young, hold dark seeds.
facts:
  de: >-
    Wild wächst das Gehölz in warmen Flaumeichenwäldern, etwa im Südtessin; weiter nördlich ist
    es meist verwildert. Weil die Traube hängt, dreht sich jeder Blütenstiel, bis die Fahne wieder
    oben steht.
  en: >-
    It is wild in warm Downy Oak woods, as in southern Ticino, and mostly a garden escape further
    north. Because the raceme hangs, each flower stalk twists until the standard is uppermost
    again.
traits:
  plant_group: [woody]
  growth_form: [shrub, tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [tassel]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed]
  bark: [smooth]
  bud_color: [gray]
  fruit_type: [pod]
  fruit_shape: [flat, elongated]
  fruit_appendage: [none]
  habitat: [forest_edge, forest]
  altitude: [colline]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
