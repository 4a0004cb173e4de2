id: 662
scientific_name: Saxifraga bryoides
author: L.
synonyms: [Saxifraga aspera subsp. bryoides]
common_names:
  de: Moos-Steinbrech
  de_ch: Moosartiger Steinbrech
  en: null
levels: [L3]
height_cm: [2, 8]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Dichte Polster aus kugeligen, borstig bewimperten Trieben
    en: Dense cushions of rounded, bristle-fringed shoots
  - organ: flower
    de: Blüten einzeln, gelblich weiß mit orangegelben Flecken
    en: Flowers solitary, creamy white with orange-yellow spots
morphology:
  de: >-
    Die flachen, dichten Polster bestehen aus kugeligen Trieben mit einwärts gekrümmten, lineal-lanzettlichen
    Blättchen, die steif bewimpert und stachelspitzig sind. In den Achseln sitzen Blattknospen
    von der Länge ihres Tragblatts. Die dünnen, oft rötlichen Stängel tragen je eine verhältnismäßig
    große, rahmweiße Blüte mit orangegelb getupftem Grund.
  en: >-
    The flat, dense cushions consist of rounded shoots with incurved, linear-lanceolate leaves
    that are stiffly fringed and bristle-tipped. Leafy buds as long as their subtending leaf sit
    in the axils. Each thin, often reddish stem carries one relatively large, creamy white flower
    dotted orange-yellow at the base.
facts:
  de: >-
    Bryoides heißt «moosähnlich», und ohne Blüten ist die Täuschung fast vollkommen. Auf Silikatgraten
    steigt die Art bis über 4000 Meter und zählt damit zu den höchststeigenden Blütenpflanzen
    der Alpen.
  en: >-
    Bryoides means 'moss-like', and without flowers the deception is almost complete. On siliceous
    ridges the species climbs above 4,000 metres, placing it among the highest flowering plants
    of the Alps.
traits:
  plant_group: [herb]
  growth_form: [cushion]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [spotted, contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, glandular]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [scree, rock]
  altitude: [alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
