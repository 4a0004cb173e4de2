id: 409
scientific_name: Lathyrus vernus
author: (L.) Bernh.
synonyms: [Orobus vernus]
common_names:
  de: Frühlings-Platterbse
  de_ch: Frühlings-Platterbse
  en: Spring Pea
levels: [L2, L3, SILVER]
height_cm: [20, 40]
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
    de: Breite, lang zugespitzte Fiedern, Grannenspitze statt Ranke
    en: Broad, long-pointed leaflets, a bristle instead of a tendril
  - organ: flower
    de: Blüten erst purpurrot, dann blau
    en: Flowers first purple-red, then blue
morphology:
  de: >-
    Die kahle Waldstaude steht ohne Stütze aufrecht, ihr Stängel ist kantig und ungeflügelt. Zwei
    bis vier Paare eiförmiger, lang zugespitzter, unterseits glänzender Fiedern bilden das Blatt,
    das in einem Spitzchen endet. Die drei bis acht Blüten jeder Traube öffnen sich rotviolett
    und welken blaugrün. Die Hülsen sind schmal und braun.
  en: >-
    This hairless woodland perennial stands upright unaided on an angled, unwinged stem. Two to
    four pairs of ovate, long-pointed leaflets, shiny beneath, make up a leaf that ends in a small
    point. The three to eight flowers of each raceme open red-violet and fade blue-green. The
    pods are narrow and brown.
facts:
  de: >-
    Die Art blüht in Kalkbuchenwäldern, bevor sich das Kronendach schließt. Ihr Farbwechsel beruht
    auf dem sinkenden Säuregehalt des Zellsafts und zeigt Hummeln, welche Blüten noch jung sind.
  en: >-
    It flowers in beech woods on limestone before the canopy closes. The colour change follows
    falling acidity in the cell sap and shows bumblebees which flowers are still young.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  leaflet_count: [5_to_9, 2_to_4]
  leaf_end: [point]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [shade, half_shade]
