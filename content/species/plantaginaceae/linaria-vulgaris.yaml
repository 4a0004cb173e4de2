id: 424
scientific_name: Linaria vulgaris
author: Mill.
synonyms: []
common_names:
  de: Gewöhnliches Leinkraut
  de_ch: Gemeines Leinkraut
  en: Common Toadflax
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 70]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten schwefelgelb mit orangem Gaumen und langem, geradem Sporn
    en: Flowers sulphur-yellow with an orange palate and long, straight spur
  - organ: leaf
    de: Blätter lineal, bläulich grün, dicht wechselständig, ohne Milchsaft
    en: Leaves linear, bluish green, densely alternate, without milky sap
morphology:
  de: >-
    Aus Wurzelsprossen entstehen Gruppen aufrechter, bis auf den Blütenstand kahler Stängel. Die
    sitzenden, spitzen Blätter sind 2–6 cm lang und am Rand leicht umgerollt. In einer dichten
    Traube stehen 2–3 cm lange Blüten, deren Schlund fest verschlossen ist. Die Kapseln enthalten
    scheibenförmige, geflügelte Samen.
  en: >-
    Root suckers give rise to groups of erect stems, hairless except in the inflorescence. The
    sessile, pointed leaves are 2–6 cm long with slightly rolled edges. Flowers of 2–3 cm, their
    throats firmly shut, stand in a dense raceme. The capsules contain disc-shaped, winged seeds.
facts:
  de: >-
    Es besiedelt Bahndämme, Wegränder und Schotter. Nur kräftige Hummeln und Wildbienen können
    die federnde Unterlippe aufdrücken. Ohne Blüten ähnelt es dem Lein, daher der Name, und noch
    mehr der Zypressen-Wolfsmilch.
  en: >-
    It colonises railway banks, waysides and gravel. Only strong bumblebees and solitary bees
    can force the sprung lower lip open. Out of flower it resembles flax, hence the name, and
    Cypress Spurge even more.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [long]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [closed_throat]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral]
  light: [sun]
