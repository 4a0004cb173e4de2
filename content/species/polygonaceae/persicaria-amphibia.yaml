id: 514
scientific_name: Persicaria amphibia
author: (L.) Delarbre
synonyms: [Polygonum amphibium]
common_names:
  de: Wasser-Knöterich
  de_ch: Sumpf-Knöterich
  en: Amphibious Bistort
levels: [SILVER]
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
  - organ: leaf
    de: Blätter länglich, Grund gerundet bis herzförmig, oft schwimmend
    en: Leaves oblong, rounded or cordate at base, often floating
  - organ: flower
    de: Blütenähre eine dichte, rosa Walze, Staubblätter herausragend
    en: Flower spike a dense pink cylinder, stamens protruding
morphology:
  de: >-
    Die Wasserform hat flutende Stängel und lang gestielte, kahle, glänzende Schwimmblätter mit
    Fiedernerven. Die aufrechte Landform trägt kurz gestielte, anliegend behaarte Blätter. Bei
    beiden ist der Spreitengrund abgerundet bis herzförmig, und der Stiel entspringt oberhalb
    der Mitte der Nebenblattscheide. Die rosa Blüten stehen in dichter, aufrechter Scheinähre.
  en: >-
    The aquatic form has trailing stems and long-stalked, hairless, glossy floating leaves with
    pinnate veins. The upright land form bears short-stalked leaves with appressed hairs. In both,
    the blade is rounded to heart-shaped at the base and its stalk arises above the middle of
    the stipular sheath. Pink flowers form a dense, erect spike.
facts:
  de: >-
    Dieselbe Pflanze wechselt je nach Wasserstand ihre Gestalt, ein Musterbeispiel für Modifikation.
    An Land blüht sie selten, hält sich aber mit tiefen Rhizomen selbst in entwässerten Äckern.
  en: >-
    One and the same plant changes its form with the water level, a classic example of phenotypic
    plasticity. On land it seldom flowers, but deep rhizomes let it persist even in drained fields.
traits:
  plant_group: [herb]
  growth_form: [floating, upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [five]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [flat]
  fruit_appendage: [none]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun]
