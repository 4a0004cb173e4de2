id: 745
scientific_name: Tilia cordata
author: Mill.
synonyms: [Tilia parvifolia]
common_names:
  de: Winter-Linde
  de_ch: Winter-Linde
  en: Small-leaved Lime
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [1500, 3000]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter herzförmig, unterseits blaugrün mit rostbraunen Achselbärten
    en: Leaves heart-shaped, blue-green beneath with rusty tufts
  - organ: fruit
    de: Nüsschen dünnschalig, zerdrückbar, kaum gerippt
    en: Nutlets thin-shelled, crushable, scarcely ribbed
morphology:
  de: >-
    Zweige und Blattstiele sind kahl, die rötlichen Knospen zeigen meist zwei Schuppen. Die schief
    herzförmigen, vier bis sieben Zentimeter großen Blätter sind oben dunkelgrün und unten bläulich,
    behaart nur in den Nervenwinkeln. Vier bis zwölf duftende, gelblich weiße Blüten stehen schräg
    über das Laub ab. Ihr Stiel ist mit einem Flügelblatt verwachsen.
  en: >-
    Twigs and leaf stalks are hairless, and the reddish buds usually show two scales. The obliquely
    heart-shaped leaves, four to seven centimetres across, are dark green above and bluish beneath,
    hairy only in the vein axils. Four to twelve scented, creamy flowers stand out above the foliage.
    Their stalk is fused to a wing-like bract.
facts:
  de: >-
    Sie blüht etwa zwei Wochen nach der Sommer-Linde und erträgt mehr Kälte und Trockenheit. In
    den Haarbüscheln wohnen Milben, die das Blatt sauber halten. Merke: Im Winter trägt man den
    braunen Pelz.
  en: >-
    It flowers about two weeks after Large-leaved Lime and bears more cold and drought. Mites
    live in the hair tufts and keep the leaf clean. Germans call it the winter lime: it wears
    brown fur.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, 2_to_5]
  flower_orientation: [sideways, upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [heart]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart, asymmetric]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [blue_green, rusty]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  bud_color: [red, green]
  fruit_type: [nut]
  fruit_shape: [round]
  fruit_appendage: [wing]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [half_shade]
