id: 398
scientific_name: Lamium album
author: L.
synonyms: []
common_names:
  de: Weiße Taubnessel
  de_ch: Weisse Taubnessel
  en: White Dead-nettle
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 50]
flowering_months: [4, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten weiß, 20–25 mm, mit bewimperter Helmlippe
    en: Flowers white, 20–25 mm, with a fringed hood
  - organ: leaf
    de: Blätter brennnesselartig zugespitzt, aber ohne Brennhaare
    en: Leaves long-pointed like a nettle's, but without stinging hairs
morphology:
  de: >-
    Mit unterirdischen Ausläufern bildet die Staude Gruppen aufrechter, hohler Stängel. Die gestielten
    Blätter sind herz-eiförmig, grob gesägt und locker weichhaarig. In den oberen Achseln stehen
    Scheinquirle aus 6–16 Blüten mit aufwärts gekrümmter Röhre. Unter der helmförmigen Oberlippe
    liegen schwarzbraune, weiß behaarte Staubbeutel.
  en: >-
    Underground runners give rise to patches of upright, hollow stems. The stalked leaves are
    ovate with a heart-shaped base, coarsely serrate and loosely soft-haired. The upper axils
    carry whorls of 6–16 flowers whose tube curves upwards. Blackish anthers with white hairs
    lie beneath the helmet-shaped upper lip.
facts:
  de: >-
    Sie wächst auf stickstoffreichem Boden oft mitten unter Brennnesseln, ist aber taub, brennt
    also nicht. Den Nektar erreichen langrüsselige Hummeln; kurzrüsselige beißen die Kronröhre
    einfach von außen an.
  en: >-
    It often grows among stinging nettles on nitrogen-rich soil but is dead in the sense that
    it cannot sting. Long-tongued bumblebees reach the nectar; short-tongued ones simply bite
    through the tube.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [two_lipped]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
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
  leaf_tip: [long_pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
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
  habitat: [ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
