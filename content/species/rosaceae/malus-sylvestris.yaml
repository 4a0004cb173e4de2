id: 452
scientific_name: Malus sylvestris
author: (L.) Mill.
synonyms: []
common_names:
  de: Wild-Apfel
  de_ch: Holz-Apfelbaum
  en: Crab Apple
levels: [L3]
height_cm: [300, 1000]
flowering_months: [4, 5]
red_list:
  ch: NT
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die Kerne enthalten das Blausäureglykosid Amygdalin und sind schwach giftig.
  en: The pips contain the cyanogenic glycoside amygdalin and are mildly poisonous.
key_features:
  - organ: flower
    de: Blüten außen rosa überlaufen, Staubbeutel gelb
    en: Flowers flushed pink outside, anthers yellow
  - organ: leaf
    de: Blätter breit eiförmig, unterseits kahl, wenige bogige Nerven
    en: Leaves broadly ovate, hairless beneath, with few curved veins
  - organ: fruit
    de: Gelbgrüne Kernfrucht, am Stiel eingesenkt
    en: Yellow-green pome, sunken at the stalk
morphology:
  de: >-
    Der kleine, dichtkronige Baum hat eine schuppige Borke und oft verdornende Kurztriebe. Seine
    breit eiförmigen, kerbig gesägten Blätter sind ausgewachsen beiderseits kahl und länger als
    ihr Stiel. Die weißen, außen rosa Blüten haben gelbe Staubbeutel und fünf am Grund verwachsene
    Griffel. Die harten, gelbgrünen Früchte messen zwei bis drei Zentimeter.
  en: >-
    This small, dense-crowned tree has scaly bark and short shoots that often end in thorns. Its
    broadly ovate, bluntly serrate leaves are hairless when mature and longer than their stalk.
    The white flowers, pink outside, have yellow anthers and five styles joined at the base. The
    hard, yellow-green fruits measure two to three centimetres.
facts:
  de: >-
    Der lichtbedürftige Baum überlebt in Auwäldern und an Waldrändern, ist aber durch Einkreuzung
    des Kultur-Apfels bedroht. Dieser stammt überwiegend aus Zentralasien und verrät sich auch
    verwildert durch filzige Blattunterseiten.
  en: >-
    This light-demanding tree survives in floodplain forests and on wood edges but is threatened
    by crossing with the orchard apple. That tree comes mainly from Central Asia and betrays itself
    by felted leaf undersides.
traits:
  plant_group: [woody]
  growth_form: [tree, shrub]
  scent: [none]
  milky_sap: [none]
  armature: [thorns, none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [umbel, corymb]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [four_or_five]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, round]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [scaly]
  bud_color: [brown, red]
  fruit_type: [pome]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [green, yellow]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, sun]
