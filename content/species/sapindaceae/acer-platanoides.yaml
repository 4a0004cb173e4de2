id: 4
scientific_name: Acer platanoides
author: L.
synonyms: []
common_names:
  de: Spitz-Ahorn
  de_ch: Spitz-Ahorn
  en: Norway Maple
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [1500, 3000]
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
    de: Blattlappen fein zugespitzt, Buchten rund, Stiel mit Milchsaft
    en: Leaf lobes finely pointed, bays rounded, stalk with milky sap
  - organ: flower
    de: Gelbgrüne, aufrechte Blütensträuße vor dem Laub
    en: Upright bunches of yellow-green flowers before the leaves
morphology:
  de: >-
    Die Borke ist fein längsrissig und schuppt nicht ab, die Knospen sind weinrot. Die gegenständigen,
    beiderseits grünen Blätter haben fünf bis sieben Lappen mit wenigen, lang ausgezogenen Zähnen.
    Kurz vor dem Austrieb öffnen sich die gelbgrünen Blüten in aufrechten Doldenrispen. Die flachen
    Nüsschen tragen stumpfwinklig gespreizte Flügel.
  en: >-
    The bark is finely fissured and does not flake, and the buds are wine-red. The opposite leaves,
    green on both sides, have five to seven lobes with a few long-drawn teeth. The yellow-green
    flowers open in upright corymbs just before leafing. The flat nutlets carry wings spread at
    an obtuse angle.
facts:
  de: >-
    Was im April wie frisches Laub aussieht, sind seine nektarreichen Blüten. Von Natur aus ein
    Baum warmer Hangschuttwälder, sät er sich heute in jeder Stadt aus. Die ähnlich beblätterte
    Platane ist wechselständig.
  en: >-
    What looks like fresh foliage in April is its nectar-rich blossom. By nature a tree of warm
    scree woods, it now seeds itself in every town. The plane, after which it is named, has alternate
    leaves.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [monoecious, bisexual]
  flowering_stage: [before_leaves, with_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [round]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  bud_color: [red]
  fruit_type: [samara]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
