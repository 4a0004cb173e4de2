id: 402
scientific_name: Lamium purpureum
author: L.
synonyms: []
common_names:
  de: Purpurrote Taubnessel
  de_ch: Acker-Taubnessel
  en: Red Dead-nettle
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [3, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Obere Blätter gedrängt, gestielt, purpurn überlaufen
    en: Upper leaves crowded, stalked, flushed purple
  - organ: flower
    de: Blüten nur 10–15 mm lang, mit fast gerader Röhre
    en: Flowers only 10–15 mm long, with an almost straight tube
morphology:
  de: >-
    Das niedrige, vom Grund an verzweigte Kraut riecht zerrieben unangenehm. Über einem langen,
    blattlosen Stängelstück drängen sich die herzförmigen, stumpf gekerbten, weichhaarigen Blätter
    zu einer kleinen rötlichen Pyramide. Zwischen ihnen schauen purpurrosa Blüten mit helmförmiger
    Oberlippe und zweilappiger, dunkel gezeichneter Unterlippe hervor.
  en: >-
    This low herb branches from the base and smells unpleasant when bruised. Above a long bare
    stretch of stem, the heart-shaped, bluntly crenate, downy leaves crowd into a small reddish
    pyramid. Purplish-pink flowers peep out between them, with a hooded upper lip and a two-lobed,
    dark-marked lower lip.
facts:
  de: >-
    Auf Äckern, in Gärten und Rebbergen bringt sie mehrere Generationen im Jahr hervor und blüht
    in milden Wintern durch. Für die ersten Hummelköniginnen ist sie deshalb eine wichtige Nektarquelle.
  en: >-
    In fields, gardens and vineyards it produces several generations a year and flowers right
    through mild winters. That makes it an important source of nectar for the first queen bumblebees.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green, purple]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless, appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
