id: 41
scientific_name: Amelanchier ovalis
author: Medik.
synonyms: []
common_names:
  de: Gemeine Felsenbirne
  de_ch: Felsenmispel
  en: Snowy Mespilus
levels: [L2, L3]
height_cm: [100, 300]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: true
warning:
  de: Samen und Blätter sind durch Blausäureglykoside schwach giftig.
  en: Seeds and leaves are mildly poisonous owing to cyanogenic glycosides.
key_features:
  - organ: flower
    de: Fünf lange, schmale, weit getrennte weiße Kronblätter
    en: Five long, narrow, widely spaced white petals
  - organ: leaf
    de: Blätter oval, fein gesägt, jung unterseits weißfilzig
    en: Leaves oval, finely serrate, white-felted beneath when young
morphology:
  de: >-
    Der lockere, dornenlose Strauch treibt weißwollig aus und verkahlt später. Seine zwei bis
    vier Zentimeter langen Blätter sind an beiden Enden abgerundet und fein gesägt. Die Blüten
    stehen in kurzen Trauben und haben bandförmige, außen zottige Kronblätter. Die erbsengroßen,
    blauschwarzen, bereiften Früchte werden von den Kelchzipfeln gekrönt.
  en: >-
    This open, thornless shrub comes into leaf white and woolly and later loses its hairs. Its
    leaves, two to four centimetres long, are rounded at both ends and finely serrate. The flowers
    stand in short racemes and have strap-shaped petals, shaggy outside. Sepals crown the pea-sized,
    blue-black, bloomed fruits.
facts:
  de: >-
    Der Strauch wurzelt in den Spalten sonniger Kalkfelsen und in lichten Föhrenwäldern. Wegen
    der filzigen weißen Blütensterne heißt er auch Edelweißstrauch. Im Herbst färbt er sich orange
    bis scharlachrot.
  en: >-
    The shrub roots in the cracks of sunny limestone cliffs and in open pine woods. Its felted
    white stars have earned it the Alpine nickname of edelweiss bush. In autumn it turns orange
    to scarlet.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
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
  leaf_shape: [elliptic, round]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [white_hairy, green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [felted, hairless]
  bark: [smooth]
  bud_color: [red, brown]
  fruit_type: [pome]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black, blue]
  habitat: [rock, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
