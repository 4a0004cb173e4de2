id: 212
scientific_name: Crataegus laevigata
author: (Poir.) DC.
synonyms: [Crataegus oxyacantha]
common_names:
  de: Zweigriffliger Weißdorn
  de_ch: Zweigriffeliger Weissdorn
  en: Midland Hawthorn
levels: [L2, L3, BRONZE, SILVER]
height_cm: [200, 800]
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
    de: Zwei bis drei Griffel, Frucht mit ebenso vielen Kernen
    en: Two or three styles, fruit with as many stones
  - organ: leaf
    de: Blätter nur vorn seicht gelappt, Lappen stumpf und gesägt
    en: Leaves shallowly lobed near the tip, lobes blunt and serrate
morphology:
  de: >-
    Der dornige Strauch hat verkehrt eiförmige, oberseits glänzende Blätter mit keiligem Grund.
    Ihre drei bis fünf stumpfen, fein gesägten Lappen reichen kaum ein Drittel in die Spreite.
    Die weißen Blüten mit roten Staubbeuteln stehen auf kahlen Stielen in Doldenrispen und haben
    meist zwei Griffel. Die roten Früchte enthalten zwei bis drei Steinkerne.
  en: >-
    This thorny shrub has obovate leaves, glossy above and wedge-shaped at the base. Their three
    to five blunt, finely serrate lobes cut barely a third into the blade. The white, red-anthered
    flowers stand on hairless stalks in corymbs and usually have two styles. The red fruits contain
    two or three stones.
facts:
  de: >-
    Er erträgt mehr Schatten als der Eingrifflige Weißdorn, wächst auch im Waldinneren und blüht
    ein bis zwei Wochen früher. Da beide oft bastardieren, sollte man die Griffel mehrerer Blüten
    zählen.
  en: >-
    It bears more shade than Common Hawthorn, grows inside woods as well and flowers a week or
    two earlier. As the two often hybridise, count the styles of several flowers.
traits:
  plant_group: [woody]
  growth_form: [shrub]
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
  calyx: [free]
  stamen_count: [many]
  style_count: [two, three]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [oak_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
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
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
