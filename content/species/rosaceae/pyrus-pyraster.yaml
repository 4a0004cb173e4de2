id: 594
scientific_name: Pyrus pyraster
author: (L.) Burgsd.
synonyms: [Pyrus communis subsp. pyraster]
common_names:
  de: Wild-Birne
  de_ch: Wilder Birnbaum
  en: Wild Pear
levels: [L3, SILVER]
height_cm: [500, 2000]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Reinweiße Blüten mit roten Staubbeuteln
    en: Pure white flowers with red anthers
  - organ: leaf
    de: Blätter rundlich, glänzend, Stiel etwa so lang wie die Spreite
    en: Leaves roundish, glossy, stalk about as long as the blade
morphology:
  de: >-
    Der Baum hat dornige Zweige und eine in kleine Würfel zerrissene Borke. Seine rundlichen,
    sehr fein gesägten Blätter glänzen und sitzen an langen, dünnen Stielen. Die weißen Blüten
    mit purpurroten Staubbeuteln und fünf freien Griffeln stehen in Doldentrauben. Die kleinen,
    kugeligen bis kreiselförmigen Früchte sind hart und voller Steinzellen.
  en: >-
    The tree has thorny twigs and bark cracked into small cubes. Its roundish, very finely serrate
    leaves are glossy and sit on long, thin stalks. The white flowers, with purple-red anthers
    and five free styles, stand in corymbs. The small, globular to top-shaped fruits are hard
    and full of grit cells.
facts:
  de: >-
    Von der Buche verdrängt, hält sich die Holzbirne an trockenen Hängen und in Hartholzauen.
    Reine Wildformen sind von verwilderten Kulturbirnen schwer zu trennen. Das Falllaub und gepresste
    Blätter werden auffallend schwarz.
  en: >-
    Crowded out by Beech, it holds on along dry slopes and in hardwood floodplain forest. Pure
    wild trees are hard to separate from escaped orchard pears. Fallen and pressed leaves turn
    strikingly black.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [thorns]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, 2_to_5]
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
  leaf_shape: [round, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [scaly]
  bud_color: [brown]
  fruit_type: [pome]
  fruit_shape: [round, egg]
  fruit_appendage: [none]
  fruit_color: [green, yellow]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
