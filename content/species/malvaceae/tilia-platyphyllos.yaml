id: 746
scientific_name: Tilia platyphyllos
author: Scop.
synonyms: [Tilia grandifolia]
common_names:
  de: Sommer-Linde
  de_ch: Sommer-Linde
  en: Large-leaved Lime
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [2000, 4000]
flowering_months: [6, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter herzförmig, weich behaart, mit weißlichen Achselbärten
    en: Leaves heart-shaped, softly hairy, with whitish tufts
  - organ: fruit
    de: Nüsschen hart, mit fünf deutlichen Rippen
    en: Nutlets hard, with five distinct ribs
morphology:
  de: >-
    Junge Zweige und Blattstiele sind flaumig, die Knospen meist dreischuppig. Die acht bis fünfzehn
    Zentimeter großen, schief herzförmigen Blätter sind beiderseits grün und weich; unterseits
    treten auch die Quernerven deutlich hervor. Nur zwei bis fünf Blüten hängen an jedem Flügelblatt.
    Die filzigen, verholzten Früchte lassen sich nicht zerdrücken.
  en: >-
    Young twigs and leaf stalks are downy, and the buds usually have three scales. The obliquely
    heart-shaped leaves, eight to fifteen centimetres across, are soft and green on both sides;
    even the cross veins stand out beneath. Only two to five flowers hang from each bract. The
    felted, woody fruits cannot be crushed.
facts:
  de: >-
    Viele jahrhundertealte Dorf- und Gerichtslinden gehören zu dieser Art. Wild wächst sie in
    luftfeuchten Schlucht- und Blockwäldern. Ihr Blühbeginn zeigt den Hochsommer an, und aus dem
    weichen Holz schnitzte Riemenschneider seine Altäre.
  en: >-
    Many centuries-old village and court limes belong to this species. In the wild it grows in
    humid ravine and boulder woods. Its first flowers announce high summer, and Riemenschneider
    carved his altarpieces from soft limewood.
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
  flower_count: [2_to_5]
  flower_orientation: [nodding]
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
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart, asymmetric]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [furrowed]
  bud_color: [red]
  fruit_type: [nut]
  fruit_shape: [round, egg]
  fruit_appendage: [wing]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade]
