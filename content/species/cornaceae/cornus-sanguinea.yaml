id: 208
scientific_name: Cornus sanguinea
author: L.
synonyms: [Swida sanguinea]
common_names:
  de: Blutroter Hartriegel
  de_ch: Roter Hartriegel
  en: Dogwood
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [150, 400]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter gegenständig, ganzrandig, mit drei bis vier Bogennervenpaaren
    en: Leaves opposite, entire, with three to four pairs of arching veins
  - organ: stem
    de: Zweige auf der Sonnenseite dunkelrot
    en: Twigs dark red on the sunny side
  - organ: flower
    de: Blüten weiß, vierzählig, in flachen Schirmrispen
    en: Flowers white, four-parted, in flat-topped clusters
morphology:
  de: >-
    Der Strauch bildet mit Wurzelsprossen Dickichte aus geraden Ruten. Seine schmalen Knospen
    haben keine Schuppen. Die breit elliptischen, beidseits grünen und zerstreut behaarten Blätter
    werden im Herbst weinrot. Die streng riechenden Blüten erscheinen nach dem Laub; aus ihnen
    reifen erbsengroße, blauschwarze, fein hell punktierte Steinfrüchte.
  en: >-
    This shrub suckers into thickets of straight wands. Its narrow buds have no scales. The broadly
    elliptic leaves, green and sparsely hairy on both sides, turn wine-red in autumn. The rank-smelling
    flowers appear after the foliage and ripen into pea-sized, blue-black drupes with fine pale
    dots.
facts:
  de: >-
    Er ist einer der häufigsten Sträucher in Hecken, Waldmänteln und Auen und dringt rasch in
    brachliegende Magerrasen ein. Zieht man ein Blatt vorsichtig quer auseinander, halten feine
    Fäden aus den Nerven die Hälften zusammen.
  en: >-
    One of the commonest shrubs of hedges, wood edges and floodplains, it quickly invades abandoned
    grassland. Pull a leaf gently apart crosswise and fine threads from the veins hold the two
    halves together.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed]
  bark: [smooth]
  bud_color: [brown, red]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [calcareous, neutral]
  light: [sun, half_shade]
