id: 90
scientific_name: Ballota nigra
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Schwarznessel
  de_ch: Schwarznessel
  en: Black Horehound
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [6, 9]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I/A
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter runzelig, dunkelgrün, zerrieben widerlich riechend
    en: Leaves wrinkled, dark green, foul-smelling when crushed
  - organ: flower
    de: Kelch trichterförmig, zehnrippig, mit fünf Grannenzähnen
    en: Calyx funnel-shaped, ten-ribbed, with five awned teeth
morphology:
  de: >-
    Die buschig verzweigte, weich behaarte Staude wirkt düster und oft staubig. Ihre gestielten
    Blätter sind breit eiförmig, grob gekerbt bis gesägt und netzrunzelig. In den Blattachseln
    sitzen kurz gestielte Büschel schmutzig rotvioletter Blüten mit nur wenig gewölbter, behaarter
    Oberlippe und weiß geaderter Unterlippe.
  en: >-
    This bushy, softly hairy perennial looks sombre and often dusty. Its stalked leaves are broadly
    ovate, coarsely crenate to serrate and wrinkled by sunken veins. The axils hold short-stalked
    clusters of dull reddish-purple flowers, each with a slightly arched, hairy upper lip and
    a white-veined lower lip.
facts:
  de: >-
    Als wärmeliebender Stickstoffzeiger gehört sie zur alten Dorfflora an Mauerfüßen und Zäunen
    und geht mit dem Versiegeln der Dörfer zurück. Der Volksname Stinkandorn nennt ihr einprägsamstes
    Merkmal.
  en: >-
    A warmth-loving nitrogen indicator of the old village flora, it grows by walls and fences
    and declines as villages are paved over. The folk name Stinking Roger records its most memorable
    feature.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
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
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [veined]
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
  leaf_margin: [crenate, serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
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
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, forest_edge]
  altitude: [colline]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
