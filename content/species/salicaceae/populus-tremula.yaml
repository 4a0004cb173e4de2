id: 563
scientific_name: Populus tremula
author: L.
synonyms: []
common_names:
  de: Zitter-Pappel
  de_ch: Zitter-Pappel
  en: Aspen
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [1000, 2500]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter fast kreisrund, grob stumpf gezähnt, kahl
    en: Leaves almost circular, coarsely blunt-toothed, hairless
  - organ: leaf
    de: Blattstiel lang und seitlich abgeflacht
    en: Leaf stalk long and flattened sideways
morphology:
  de: >-
    Die gelblich graue Rinde bleibt lange glatt; die spitzen Knospen glänzen braun. Die rundlichen,
    buchtig gezähnten Blätter sind unterseits matt bläulich und hängen an langen, zusammengedrückten
    Stielen. Wurzelschösslinge tragen abweichende, herzförmige, behaarte Blätter. Die dicken,
    grauzottigen Kätzchen mit roten Staubbeuteln oder Narben erscheinen lange vor dem Laub.
  en: >-
    The yellowish-grey bark long stays smooth, and the pointed buds are shiny brown. The roundish,
    wavy-toothed leaves are dull bluish beneath and hang on long, compressed stalks. Root suckers
    bear different, heart-shaped, hairy leaves. The thick, grey-shaggy catkins with red anthers
    or stigmas appear well before the foliage.
facts:
  de: >-
    Der flache Stiel lässt das Espenlaub beim leisesten Hauch zittern. Als Pionier besiedelt der
    Baum Schläge und Brachen und bildet mit Wurzelbrut große Klone. An ihm leben die Raupen des
    Großen Eisvogels.
  en: >-
    The flat stalk makes the leaves tremble in the faintest breath of air. A pioneer, the tree
    colonises clearings and waste land and forms large clones by suckering. Caterpillars of the
    Poplar Admiral live on it.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [round]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [toothed, wavy]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth, furrowed]
  bud_color: [brown]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [forest_edge, forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
