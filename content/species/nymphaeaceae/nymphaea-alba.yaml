id: 490
scientific_name: Nymphaea alba
author: L.
synonyms: []
common_names:
  de: Weiße Seerose
  de_ch: Weisse Seerose
  en: White Water-lily
levels: [L2, L3, SILVER]
height_cm: [50, 250]
flowering_months: [6, 8]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die Pflanze gilt wegen ihrer Alkaloide in allen Teilen als giftig.
  en: Every part of the plant is considered poisonous because of its alkaloids.
key_features:
  - organ: flower
    de: Große, weiße, schwimmende Blüte mit vielen Kronblättern
    en: Large, white, floating flower with many petals
  - organ: leaf
    de: Rundliche Schwimmblätter, Seitennerven am Rand vernetzt
    en: Roundish floating leaves, side veins netted at the margin
morphology:
  de: >-
    Die fast kreisrunden, tief eingeschnittenen Schwimmblätter sind 10–30 cm groß, unterseits
    oft rötlich und sitzen an runden Stielen. Ihre Nerven verbinden sich vor dem Rand zu einem
    Netz. Die 9–15 cm breiten Blüten liegen auf dem Wasser. Auf vier außen grüne Kelchblätter
    folgen etwa zwanzig weiße Kronblätter, die allmählich in gelbe Staubblätter übergehen.
  en: >-
    The almost circular, deeply slit floating leaves measure 10–30 cm, are often reddish beneath
    and have round stalks. Their veins join into a network near the margin. The flowers, 9–15
    cm wide, rest on the water. Four sepals, green outside, are followed by about twenty white
    petals that grade into yellow stamens.
facts:
  de: >-
    Die größte Blüte der heimischen Flora öffnet sich morgens und schließt sich am späten Nachmittag.
    Die Frucht reift unter Wasser. Die Spaltöffnungen liegen auf der Blattoberseite. Rosa blühende
    Pflanzen sind meist ausgesetzte Gartenhybriden.
  en: >-
    The largest flower in the native flora opens in the morning and closes in late afternoon.
    The fruit ripens under water, and the stomata lie on the upper leaf surface. Pink-flowered
    plants are usually introduced garden hybrids.
traits:
  plant_group: [herb]
  growth_form: [floating]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [many]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [round, heart]
  leaf_division: [simple]
  foliage_type: [rounded, rhubarb_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green, purple]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [green]
  habitat: [water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun]
