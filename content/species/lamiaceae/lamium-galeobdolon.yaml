id: 400
scientific_name: Lamium galeobdolon
author: (L.) L.
german_checklist_name: Galeobdolon luteum
synonyms: [Galeobdolon luteum, Lamiastrum galeobdolon]
common_names:
  de: Echte Goldnessel
  de_ch: Goldnessel
  en: Yellow Archangel
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 50]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I/N
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten goldgelb, Unterlippe rotbraun gezeichnet
    en: Flowers golden yellow, lower lip marked reddish brown
  - organ: flower
    de: Unterlippe mit drei spitzen, ähnlich großen Lappen
    en: Lower lip with three pointed lobes of similar size
  - organ: leaf
    de: Blätter nesselartig, oft silbrig gefleckt
    en: Leaves nettle-like, often blotched with silver
morphology:
  de: >-
    Die Waldstaude treibt während oder nach der Blüte lange, beblätterte oberirdische Ausläufer.
    Ihre gestielten, eiförmigen bis lanzettlichen Blätter sind grob gesägt und überdauern oft
    den Winter. Die rund 2 cm langen Blüten stehen in mehreren Scheinquirlen übereinander; der
    hohe Helm birgt kahle, gelbe Staubbeutel.
  en: >-
    This woodland perennial puts out long, leafy surface runners during or after flowering. Its
    stalked, ovate to lanceolate leaves are coarsely serrate and often last through the winter.
    The flowers, about 2 cm long, stand in several tiers of whorls; the tall hood shelters hairless
    yellow anthers.
facts:
  de: >-
    Sie zeigt mullreiche Laubwaldböden an und umfasst mehrere Sippen. Die Gartenform mit großen,
    ganzjährigen Silberflecken (subsp. argentatum) verwildert aus Grünabfällen und überwuchert
    in Siedlungsnähe ganze Waldböden.
  en: >-
    It indicates mull-rich broadleaved woodland and comprises several races. The garden form with
    large, year-round silver patches (subsp. argentatum) escapes from dumped waste and smothers
    woodland floors near settlements.
traits:
  plant_group: [herb]
  growth_form: [upright, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem]
  inflorescence_size: [over_10_cm]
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
  leaf_shape: [ovate, heart]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, long_pointed]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green, spotted]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade, half_shade]
