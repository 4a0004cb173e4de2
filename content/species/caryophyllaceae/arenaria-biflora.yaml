id: 64
scientific_name: Arenaria biflora
author: L.
synonyms: []
common_names:
  de: Zweiblütiges Sandkraut
  de_ch: Zweiblütiges Sandkraut
  en: Two-flowered Sandwort
levels: [L3]
height_cm: [1, 5]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: F
is_toxic: false
key_features:
  - organ: habit
    de: Lange, dem Boden angedrückte, wurzelnde Triebe
    en: Long, rooting shoots pressed to the ground
  - organ: leaf
    de: Blätter winzig, rundlich, stumpf, etwas glänzend
    en: Leaves tiny, rounded, blunt, rather shiny
  - organ: flower
    de: Blüten zu ein bis zwei, Kronblätter ungeteilt
    en: Flowers in ones or twos, petals undivided
morphology:
  de: >-
    Die bis zwanzig Zentimeter langen Stängel kriechen flach über den Boden und wurzeln an den
    Knoten. Sie sind dicht mit rundlichen, nur drei bis vier Millimeter langen, am Grund bewimperten
    Blättchen besetzt. Kurze Seitentriebe tragen ein bis zwei weiße Blüten, deren ungeteilte Kronblätter
    den Kelch wenig überragen.
  en: >-
    Stems up to twenty centimetres long creep flat over the ground, rooting at the nodes. They
    are closely set with rounded leaves only three to four millimetres long and fringed at the
    base. Short side shoots bear one or two white flowers whose undivided petals slightly exceed
    the calyx.
facts:
  de: >-
    Die Art gehört mit Kraut-Weide und Zwerg-Ruhrkraut zu den Pflanzen saurer Schneetälchen. Dort
    genügen ihr zwei bis drei schneefreie Monate, um zu blühen und zu fruchten.
  en: >-
    Along with Dwarf Willow and Dwarf Cudweed it belongs to the plants of acid snowbeds. Two or
    three snow-free months are all it needs there to flower and set seed.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [solitary, cyme]
  inflorescence_outline: [single]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [round, obovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [snowbed]
  altitude: [alpine]
  soil_moisture: [damp]
  soil_reaction: [acidic]
  light: [sun]
