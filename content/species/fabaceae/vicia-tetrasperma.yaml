id: 802
scientific_name: Vicia tetrasperma
author: (L.) Schreb.
synonyms: [Ervum tetraspermum]
common_names:
  de: Viersamige Wicke
  de_ch: Viersamige Wicke
  en: Smooth Tare
levels: [BRONZE, SILVER]
height_cm: [15, 60]
flowering_months: [5, 8]
red_list:
  ch: NT
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Die Samen gelten wegen ungewöhnlicher Aminosäuren als schwach giftig.
  en: The seeds are considered mildly poisonous because of unusual amino acids.
key_features:
  - organ: fruit
    de: Hülse kahl, meist viersamig
    en: Pod hairless, usually four-seeded
  - organ: flower
    de: Ein bis zwei blasslila Blüten auf haarfeinem Stiel
    en: One or two pale lilac flowers on a hair-thin stalk
morphology:
  de: >-
    Die fast kahle, sehr feingliedrige Pflanze klettert mit meist unverzweigten Ranken. Ihre Blätter
    besitzen nur drei bis fünf Paare linealischer Fiedern. Auf dünnem, etwa blattlangem Stiel
    sitzen ein oder zwei blasslila, violett geaderte Blüten von rund sechs Millimetern. Die hellbraune,
    vorn abgerundete Hülse ist unbehaart.
  en: >-
    This almost hairless, very slender plant climbs with mostly unbranched tendrils. Its leaves
    have only three to five pairs of linear leaflets. One or two pale lilac, violet-veined flowers
    of about six millimetres sit on a thin stalk roughly as long as the leaf. The light brown,
    round-ended pod is smooth.
facts:
  de: >-
    Sie wächst auf kalkarmen Lehmäckern und in lückigen Rasen, oft zusammen mit der Behaarten
    Wicke. Hält man eine Hülse gegen das Licht, lassen sich die namengebenden vier Samen abzählen.
  en: >-
    It grows in lime-poor loamy fields and open turf, often together with Hairy Tare. Hold a pod
    against the light and you can count the four seeds that give it the name tetrasperma.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, white]
  flower_shape: [pea]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [single, bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [5_to_9, 10_to_20]
  leaf_end: [tendril]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
