id: 467
scientific_name: Melittis melissophyllum
author: L.
synonyms: []
common_names:
  de: Immenblatt
  de_ch: Immenblatt
  en: Bastard Balm
levels: [L2, L3]
height_cm: [20, 50]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig; das Kraut enthält Cumarin.
  en: Mildly poisonous; the foliage contains coumarin.
key_features:
  - organ: flower
    de: Blüten sehr groß, 3–4 cm, weiß mit purpurrosa Unterlippe
    en: Flowers very large, 3–4 cm, white with purplish-pink lower lip
  - organ: flower
    de: Kelch weit glockig, unregelmäßig gelappt
    en: Calyx widely bell-shaped, irregularly lobed
morphology:
  de: >-
    Der meist einfache Stängel ist dicht und weich abstehend behaart. Er trägt gestielte, eiförmige,
    runzelige Blätter mit regelmäßig grob gekerbtem Rand. Je eine bis drei Blüten stehen in den
    oberen Achseln und wenden sich nach derselben Seite. Ihre Oberlippe ist fast flach; auch ganz
    rosa oder weiße Kronen kommen vor.
  en: >-
    The usually simple stem is densely clothed in soft, spreading hairs. It bears stalked, ovate,
    wrinkled leaves with regular, coarse scallops. One to three flowers sit in each upper axil,
    all turned to the same side. The upper lip is almost flat; wholly pink or white corollas also
    occur.
facts:
  de: >-
    Die Art wärmeliebender, lichter Laubwälder auf Kalk duftet nach Honig. Imme und griechisch
    melitta bedeuten beide Biene, doch an den tief verborgenen Nektar gelangen vor allem Hummeln
    und Falter.
  en: >-
    A honey-scented plant of warm, open broadleaved woods on limestone. Greek melitta means bee,
    yet it is mainly bumblebees and moths that can reach the deeply hidden nectar.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [whorls, axillary]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [fused, inflated]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [half_shade]
