id: 213
scientific_name: Crataegus monogyna
author: Jacq.
synonyms: []
common_names:
  de: Eingriffliger Weißdorn
  de_ch: Eingriffeliger Weissdorn
  en: Hawthorn
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [200, 800]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Ein Griffel, rote Frucht mit einem Kern
    en: One style, red fruit with a single stone
  - organ: leaf
    de: Blätter tief fiederspaltig, Lappen nur vorn gezähnt
    en: Leaves deeply lobed, lobes toothed only at the tip
morphology:
  de: >-
    Der Strauch oder kleine Baum ist mit spitzen Sprossdornen bewehrt. Seine ei- bis rautenförmigen,
    unterseits helleren Blätter sind bis über die Mitte in drei bis sieben spitzliche Lappen gespalten.
    Die weißen, streng riechenden Blüten stehen in Doldenrispen und besitzen einen einzigen Griffel.
    In der dunkelroten Frucht liegt ein Steinkern.
  en: >-
    This shrub or small tree is armed with sharp thorns. Its ovate to diamond-shaped leaves, paler
    beneath, are cut more than halfway into three to seven rather pointed lobes. The white, heavily
    scented flowers stand in corymbs and have a single style. One stone lies inside the dark red
    fruit.
facts:
  de: >-
    Als Hagedorn bildete er lebende Zäune und schützt heute die Nester vieler Heckenvögel. Merkhilfe:
    Der Weißdorn hat helle Rinde und blüht nach dem Laubaustrieb, der dunkelrindige Schwarzdorn
    davor.
  en: >-
    For centuries it made living fences, and it shelters the nests of many hedgerow birds. To
    remember: Hawthorn, or whitethorn, has pale bark and flowers after leafing, whereas dark-barked
    Blackthorn flowers before.
traits:
  plant_group: [woody]
  growth_form: [shrub, tree]
  scent: [none]
  milky_sap: [none]
  armature: [thorns]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, diamond]
  leaf_division: [pinnately_lobed]
  foliage_type: [oak_like]
  leaf_margin: [serrate, entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [leaf_like]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [scaly]
  bud_color: [red, brown]
  fruit_type: [pome]
  fruit_shape: [egg, round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
