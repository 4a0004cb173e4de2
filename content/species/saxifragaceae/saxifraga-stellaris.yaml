id: 668
scientific_name: Saxifraga stellaris
author: L.
german_checklist_name: Micranthes stellaris
synonyms: [Micranthes stellaris]
common_names:
  de: Stern-Steinbrech
  de_ch: Sternblütiger Steinbrech
  en: Starry Saxifrage
levels: [L3]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Spitze weiße Kronblätter mit je zwei gelben Punkten
    en: Pointed white petals, each with two yellow spots
  - organ: leaf
    de: Blätter keilförmig, vorn grob gezähnt, in Rosetten
    en: Leaves wedge-shaped, coarsely toothed at the tip, in rosettes
morphology:
  de: >-
    Die etwas fleischigen, glänzenden Rosettenblätter sind verkehrt eiförmig, keilig verschmälert
    und nur vorn grob gezähnt. Der blattlose, drüsige Stängel trägt eine lockere Rispe. Jedes
    der fünf lanzettlichen weißen Kronblätter hat am Grund zwei gelbe Flecken. Die Kelchblätter
    sind zurückgeschlagen, die Staubbeutel rot und die Fruchtknoten oberständig.
  en: >-
    The rather fleshy, shiny rosette leaves are obovate, wedge-shaped at the base and coarsely
    toothed only towards the tip. A leafless, glandular stem carries a loose panicle. Each of
    the five lanceolate white petals has two yellow spots at its base. The sepals are reflexed,
    the anthers red and the ovary superior.
facts:
  de: >-
    Er wurzelt in den triefenden Moospolstern kalter Quellfluren. Nach Erbgutvergleichen steht
    er den echten Steinbrechen so fern, dass neuere Listen ihn in die Gattung Micranthes stellen.
  en: >-
    It roots in the dripping moss cushions of cold springs. Genetic comparisons show it to be
    so distant from the true saxifrages that recent lists place it in the genus Micranthes.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm, 5_to_10_mm]
  inflorescence: [panicle, cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [spotted]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval, succulent]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [above]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [water, wetland, snowbed]
  altitude: [subalpine, alpine]
  soil_moisture: [wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
