id: 638
scientific_name: Salix alba
author: L.
synonyms: []
common_names:
  de: Silber-Weide
  de_ch: Silber-Weide
  en: White Willow
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [1000, 2500]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter lanzettlich, fein gesägt, silbrig seidig behaart
    en: Leaves lanceolate, finely serrate, silvery-silky
  - organ: habit
    de: Hoher Uferbaum mit biegsamen Zweigen
    en: Tall riverside tree with pliant twigs
morphology:
  de: >-
    Der große Baum hat eine längsrissige Borke und schlanke, jung anliegend behaarte Zweige. Seine
    lanzettlichen Blätter sind in der Mitte am breitesten, fein drüsig gesägt und besonders unterseits
    mit längs gerichteten Seidenhaaren bedeckt. Die schlanken Kätzchen erscheinen zusammen mit
    dem Laub; ihre Tragblätter sind einfarbig gelblich, die Fruchtknoten kahl.
  en: >-
    This large tree has bark fissured lengthwise and slender twigs with appressed hairs when young.
    Its lanceolate leaves are broadest in the middle, finely gland-toothed and covered, especially
    beneath, with silky hairs lying lengthwise. The slim catkins appear together with the foliage;
    their scales are uniformly yellowish and the ovaries hairless.
facts:
  de: >-
    Der Leitbaum der Weichholzaue übersteht monatelange Überflutung. Regelmäßig geköpft wird er
    zur Kopfweide, in deren hohlem Stamm Steinkauz und seltene Käfer wohnen. Im Wind schimmert
    die ganze Krone silbern.
  en: >-
    The leading tree of softwood floodplain forest survives months of flooding. Cut regularly,
    it becomes a pollard whose hollow trunk houses Little Owls and rare beetles. In the wind the
    whole crown shimmers silver.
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
  leaf_hairs: [soft]
  leaf_color: [gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed]
  bark: [furrowed]
  bud_color: [brown, red]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [water, forest]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [calcareous, neutral]
  light: [sun]
