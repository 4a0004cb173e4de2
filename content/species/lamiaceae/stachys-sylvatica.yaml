id: 724
scientific_name: Stachys sylvatica
author: L.
synonyms: []
common_names:
  de: Wald-Ziest
  de_ch: Wald-Ziest
  en: Hedge Woundwort
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten dunkel weinrot mit weißer Zeichnung, in blattloser Ähre
    en: Flowers dark claret with white markings, in a leafless spike
  - organ: leaf
    de: Blätter lang gestielt, herzförmig, zerrieben stinkend
    en: Leaves long-stalked, heart-shaped, stinking when crushed
morphology:
  de: >-
    Die ganze Pflanze ist abstehend weich behaart, im oberen Teil auch drüsig. Ihre breit herzförmigen,
    zugespitzten und grob gesägten Blätter ähneln denen der Brennnessel. Über dem Laub erhebt
    sich eine lockere Scheinähre aus meist sechsblütigen Quirlen mit winzigen Tragblättern. Lange
    unterirdische Ausläufer lassen Gruppen entstehen.
  en: >-
    The whole plant has soft, spreading hairs and is also glandular above. Its broadly heart-shaped,
    pointed and coarsely serrate leaves resemble those of a stinging nettle. A loose spike of
    mostly six-flowered whorls with tiny bracts rises above the foliage. Long underground runners
    produce patches.
facts:
  de: >-
    Er zeigt feuchte, nährstoffreiche Böden in Auenwäldern und an Waldwegen an. Auch ohne Blüten
    ist er am Geruch zu erkennen, der beim Zerreiben erst widerlich, dann pilzartig wirkt.
  en: >-
    It indicates damp, fertile soil in floodplain woods and along forest tracks. Even without
    flowers it can be known by its smell, which is rank at first and turns mushroom-like with
    further rubbing.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, red]
  flower_shape: [two_lipped]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [spike, whorls]
  inflorescence_outline: [candle, along_stem]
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
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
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
  stem_hairs: [spreading, glandular]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [shade, half_shade]
