id: 726
scientific_name: Stellaria aquatica
author: (L.) Scop.
synonyms: [Myosoton aquaticum, Malachium aquaticum]
common_names:
  de: Wasser-Sternmiere
  de_ch: Wassermiere
  en: Water Chickweed
levels: [SILVER]
height_cm: [20, 100]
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
    de: Fünf Griffel, Kronblätter bis zum Grund gespalten
    en: Five styles, petals split to the base
  - organ: leaf
    de: Blätter herz-eiförmig, oft wellig, die oberen sitzend
    en: Leaves cordate-ovate, often wavy, the upper ones sessile
morphology:
  de: >-
    Die schlaffen, zerbrechlichen Stängel liegen nieder oder stützen sich auf Nachbarpflanzen
    und sind oben dicht drüsig. Ihre herz-eiförmigen, oft gewellten Blätter sitzen, nur die untersten
    sind gestielt. Die bis zum Grund gespaltenen Kronblätter sind etwa anderthalbmal so lang wie
    der Kelch. Die Blüten haben fünf Griffel und bläuliche Staubbeutel.
  en: >-
    The weak, brittle stems sprawl or lean on neighbouring plants and are densely glandular above.
    Their cordate-ovate, often wavy leaves are sessile, only the lowest being stalked. The petals,
    split to the base, are about one and a half times as long as the sepals. Flowers have five
    styles and bluish anthers.
facts:
  de: >-
    Wegen der fünf Griffel wurde der «Wasserdarm» lange in eine eigene Gattung gestellt. Er wuchert
    auf nährstoffreichem Schlick an Ufern und Gräben und blüht bis in den Herbst.
  en: >-
    Its five styles long kept it in a genus of its own. It grows rampantly on nutrient-rich silt
    along banks and ditches and carries on flowering well into autumn.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, heart]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, wavy]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, glandular]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [water, ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [half_shade, sun]
