id: 812
scientific_name: Viola tricolor
author: L.
synonyms: []
common_names:
  de: Wildes Stiefmütterchen
  de_ch: Gewöhnliches Stiefmütterchen
  en: Wild Pansy
levels: [L1, L2, L3, SILVER]
height_cm: [10, 35]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten violett, gelb und weiß, Krone länger als der Kelch
    en: Flowers violet, yellow and white, petals longer than the sepals
  - organ: leaf
    de: Gekerbte Blätter mit großen, tief zerteilten Nebenblättern
    en: Crenate leaves with large, deeply divided stipules
morphology:
  de: >-
    Die aufsteigenden, kantigen Stängel tragen eiförmige bis lanzettliche Blätter und laubige,
    fiederspaltige Nebenblätter. Die flachen Blüten sind anderthalb bis drei Zentimeter hoch und
    überragen den Kelch deutlich. Meist sind die oberen Kronblätter violett, die aufwärts gerichteten
    seitlichen heller und das untere gelb mit dunklen Strichen. Der Sporn bleibt kurz.
  en: >-
    The ascending, angled stems carry ovate to lanceolate leaves and leafy, pinnately cut stipules.
    The flat flowers are one and a half to three centimetres tall and clearly exceed the calyx.
    Usually the upper petals are violet, the upturned side ones paler and the lowest yellow with
    dark lines. The spur stays short.
facts:
  de: >-
    Der Volksmund sieht im untersten Kronblatt die Stiefmutter, die auf zwei Kelchblättern sitzt,
    während sich die beiden Stieftöchter oben eines teilen. Die Art der Bergwiesen und Sandfelder
    ist eine Stammform des Garten-Stiefmütterchens.
  en: >-
    German folklore sees the lowest petal as a stepmother seated on two sepals, while the two
    stepdaughters at the top share one. This plant of upland meadows and sandy fields is an ancestor
    of the garden pansy.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [annual, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, yellow, white]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm, 10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [two_colored, veined]
  spur: [short]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow, arable]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
