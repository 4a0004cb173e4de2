id: 557
scientific_name: Polygonum bistorta
author: L.
german_checklist_name: Bistorta officinalis
synonyms: [Bistorta officinalis, Persicaria bistorta]
common_names:
  de: Schlangen-Wiesenknöterich
  de_ch: Schlangen-Knöterich
  en: Common Bistort
levels: [L2, L3, SILVER]
height_cm: [30, 100]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Eine dicke, rosa Blütenwalze am unverzweigten Stängel
    en: One thick pink cylinder of flowers on an unbranched stem
  - organ: leaf
    de: Blätter unterseits blaugrün, Stiel wellig geflügelt
    en: Leaves blue-green beneath, stalk with wavy wings
morphology:
  de: >-
    Dem dicken, gewundenen Rhizom entspringen länglich eiförmige, unterseits bläuliche Grundblätter,
    deren gestutzte Spreite in einen wellig geflügelten Stiel übergeht. Der unverzweigte Stängel
    trägt wenige, herzförmig sitzende Blätter mit langen Scheiden. Er endet in einer einzigen,
    ein bis zwei Zentimeter dicken, rosa Scheinähre mit herausragenden Staubblättern.
  en: >-
    From a thick, contorted rhizome arise oblong-ovate basal leaves, bluish beneath, whose truncate
    blade runs into a wavy-winged stalk. The unbranched stem carries a few sessile, cordate leaves
    with long sheaths. It ends in a single pink spike, one to two centimetres thick, with protruding
    stamens.
facts:
  de: >-
    Bistorta, «zweimal gedreht», beschreibt das schlangenförmige Rhizom; Kinder nennen den Blütenstand
    «Zahnbürstchen». In feuchten Bergwiesen ernährt die Art die Raupen des seltenen Blauschillernden
    Feuerfalters. Sie wächst oft in großen Herden.
  en: >-
    Bistorta, 'twice twisted', describes the snake-like rhizome; Swiss children call the flower
    spike a toothbrush. In damp mountain meadows the species feeds the caterpillars of the rare
    Violet Copper. It often grows in large colonies.
traits:
  plant_group: [herb]
  growth_form: [upright]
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
  stamen_count: [seven_to_twelve]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [wetland, meadow]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral, acidic]
  light: [sun]
