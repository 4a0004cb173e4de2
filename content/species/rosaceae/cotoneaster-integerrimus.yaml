id: 211
scientific_name: Cotoneaster integerrimus
author: Medik.
synonyms: []
common_names:
  de: Gewöhnliche Zwergmispel
  de_ch: Kahle Steinmispel
  en: Common Cotoneaster
levels: [L3]
height_cm: [50, 150]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig; besonders die Samen enthalten Blausäureglykoside.
  en: Mildly poisonous; the seeds in particular contain cyanogenic glycosides.
key_features:
  - organ: leaf
    de: Blätter ganzrandig, oben kahl, unten filzig
    en: Leaves entire, hairless above, felted beneath
  - organ: fruit
    de: Rote, kahle, nickende Früchte mit kahlem Kelch
    en: Red, hairless, nodding fruits with a hairless calyx
morphology:
  de: >-
    Der sparrige, dornenlose Kleinstrauch hat rundlich eiförmige, ganzrandige Blätter von zwei
    bis vier Zentimetern. Sie sind oberseits mattgrün und kahl, unterseits dicht graufilzig. Ein
    bis vier kleine, glockige, blassrosa Blüten nicken an Kurztrieben; ihr Kelchbecher ist außen
    kahl. Die kugeligen, roten Früchte enthalten meist zwei oder drei Steinkerne.
  en: >-
    This straggling, thornless small shrub has roundish-ovate, entire leaves of two to four centimetres.
    They are matt green and hairless above, densely grey-felted beneath. One to four small, bell-shaped,
    pale pink flowers nod on short shoots, their calyx cup hairless outside. The globular red
    fruits usually hold two or three stones.
facts:
  de: >-
    Der lichtbedürftige Felsstrauch wird vor allem von Wespen bestäubt. Integerrimus bedeutet
    völlig ganzrandig, eine Seltenheit unter heimischen Rosengewächsen. Der Gattungsname heißt
    etwa unechte Quitte, nach den ähnlich filzigen Blättern.
  en: >-
    This light-demanding shrub of crags is pollinated mainly by wasps. Integerrimus means completely
    entire, a rarity among native members of the rose family. The genus name means roughly false
    quince, from the similarly felted leaves.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [along_stem]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, one]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [two, three]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, round]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [felted]
  bark: [smooth]
  bud_color: [gray, brown]
  fruit_type: [pome]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [rock, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
