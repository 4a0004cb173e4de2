id: 43
scientific_name: Androsace alpina
author: (L.) Lam.
synonyms: [Androsace glacialis]
common_names:
  de: Alpen-Mannsschild
  de_ch: Alpen-Mannsschild
  en: Alpine Rock-jasmine
levels: [L3]
height_cm: [1, 5]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: false
key_features:
  - organ: habit
    de: Flache, lockere Polster im Silikatschutt
    en: Flat, loose cushions on siliceous scree
  - organ: flower
    de: Blüten einzeln, rosa bis weiß, mit gelbem Schlundring
    en: Flowers solitary, pink to white, with a yellow throat ring
morphology:
  de: >-
    Die kurzen Triebe enden in kleinen Rosetten aus 3–6 mm langen, länglichen Blättchen. Unter
    der Lupe zeigen Blätter, Blütenstiele und Kelche kurze, verzweigte Sternhaare. Die kurz gestielten
    Blüten haben fünf gerundete Zipfel und stehen oft so dicht, dass vom graugrünen Polster kaum
    etwas zu sehen bleibt.
  en: >-
    The short shoots end in small rosettes of oblong leaves 3–6 mm long. A lens reveals short,
    branched, star-like hairs on leaves, flower stalks and calyces. The short-stalked flowers
    have five rounded lobes and are often so crowded that hardly anything of the grey-green cushion
    remains visible.
facts:
  de: >-
    Er kommt nur in den Alpen vor und gehört zu ihren am höchsten steigenden Blütenpflanzen: Am
    Matterhorn wurde er auf rund 4200 m gefunden. Typisch sind feuchte, lange schneebedeckte Moränen
    und Schuttfluren.
  en: >-
    Confined to the Alps, it is one of their highest-climbing flowering plants and has been found
    at about 4200 m on the Matterhorn. Damp moraines and screes with long snow cover are typical
    sites.
traits:
  plant_group: [herb]
  growth_form: [cushion]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [salver]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft]
  leaf_color: [gray, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [scree]
  altitude: [alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [sun]
