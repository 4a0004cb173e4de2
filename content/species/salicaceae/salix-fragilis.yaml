id: 644
scientific_name: Salix fragilis
author: L.
synonyms: [Salix ×fragilis]
common_names:
  de: Bruch-Weide
  de_ch: Bruch-Weide
  en: Crack-willow
levels: [BRONZE, SILVER]
height_cm: [500, 2000]
flowering_months: [4, 5]
red_list:
  ch: null
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Zweige brechen am Ansatz knackend ab
    en: Twigs snap off at the base with a crack
  - organ: leaf
    de: Blätter lanzettlich, kahl, glänzend, lang zugespitzt
    en: Leaves lanceolate, hairless, glossy, long-pointed
morphology:
  de: >-
    Der oft krummstämmige Baum hat eine grob gefurchte Borke und kahle, glänzend lehmgelbe, weit
    abspreizende Zweige. Die bis sechzehn Zentimeter langen Blätter sind unterhalb der Mitte am
    breitesten, knorpelig gesägt und unterseits blass bläulich grün. Am Stielende sitzen Drüsen.
    Die gestielten Kätzchen entfalten sich gleichzeitig mit dem Laub.
  en: >-
    This often crooked tree has coarsely furrowed bark and hairless, shiny, clay-yellow twigs
    that spread widely. The leaves, up to sixteen centimetres long, are broadest below the middle,
    firmly serrate and pale bluish green beneath. Glands sit at the top of the stalk. The stalked
    catkins unfold along with the foliage.
facts:
  de: >-
    Vom Hochwasser abgerissene Zweige bewurzeln sich bachabwärts und gründen neue Bäume. Die Abgrenzung
    ist verwickelt: Neuere Floren beziehen den Namen auf den häufigen Bastard aus Silber-Weide
    und Salix euxina.
  en: >-
    Twigs torn off by floods take root downstream and found new trees. Its limits are tangled:
    recent floras apply the name to the common hybrid between White Willow and Salix euxina.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle, tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  bud_color: [brown, black]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [water, forest]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral, acidic]
  light: [sun]
