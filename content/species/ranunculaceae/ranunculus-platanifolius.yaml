id: 609
scientific_name: Ranunculus platanifolius
author: L.
synonyms: []
common_names:
  de: Platanen-Hahnenfuß
  de_ch: Platanenblättriger Hahnenfuss
  en: Large White Buttercup
levels: [L2, L3]
height_cm: [40, 120]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig; beim Pflücken kann der Saft die Haut reizen.
  en: Poisonous; the sap may irritate the skin on picking.
key_features:
  - organ: leaf
    de: Blattabschnitte am Grund breit miteinander verbunden
    en: Leaf segments broadly joined at the base
  - organ: flower
    de: Blüten weiß, auf langen, kahlen Stielen
    en: Flowers white, on long, hairless stalks
morphology:
  de: >-
    Stattliche Staude mit steif aufwärts gerichteten Ästen. Die großen Grundblätter sind fünf-
    bis siebenspaltig, aber nicht bis zum Stielansatz geteilt; die oberen Stängelblätter haben
    schmale, fast ganzrandige Zipfel. Die weißen Blüten stehen auf dünnen, kahlen Stielen, die
    vier- bis fünfmal so lang wie ihr Tragblatt sind.
  en: >-
    A stately perennial with stiffly ascending branches. The large basal leaves are cleft into
    five to seven lobes but not down to the stalk; the upper stem leaves have narrow, almost entire
    lobes. White flowers stand on slender, hairless pedicels four to five times as long as their
    bract.
facts:
  de: >-
    Er steht trockener und schattiger als sein eisenhutblättriger Doppelgänger, etwa in Bergwäldern
    und Grünerlengebüschen. Merkhilfe: Wie beim Platanenblatt hängen die Lappen in der Mitte zusammen.
  en: >-
    It grows in drier, shadier places than its aconite-leaved double, such as mountain woods and
    green alder scrub. As in a plane leaf, the lobes stay joined in the middle.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [tall_herbs, forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade]
