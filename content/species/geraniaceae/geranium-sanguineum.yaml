id: 330
scientific_name: Geranium sanguineum
author: L.
synonyms: []
common_names:
  de: Blut-Storchschnabel
  de_ch: Blutroter Storchschnabel
  en: Bloody Crane's-bill
levels: [L2, L3]
height_cm: [15, 50]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Große, leuchtend purpurrote Blüten, einzeln stehend
    en: Large, vivid magenta flowers borne singly
  - organ: leaf
    de: Blätter bis fast zum Grund in linealische Zipfel geteilt
    en: Leaves divided almost to the base into linear lobes
morphology:
  de: >-
    Aus dem kriechenden Rhizom wachsen gabelig verzweigte, lang abstehend behaarte, drüsenlose
    Stängel. Die Grundblätter vertrocknen früh; die gegenständigen Stängelblätter sind in fünf
    bis sieben schmale, zwei- bis dreizipfelige Abschnitte zerteilt. Jeder Blütenstiel trägt nur
    eine drei bis vier Zentimeter breite, karminrote Blüte mit seicht ausgerandeten Kronblättern.
  en: >-
    Forking stems with long spreading hairs and no glands grow from the creeping rhizome. The
    basal leaves wither early; the opposite stem leaves are cut into five to seven narrow segments
    with two or three lobes each. Every stalk carries just one crimson flower, three to four centimetres
    wide, with shallowly notched petals.
facts:
  de: >-
    Nach dieser Art heißen die trockenwarmen Saumgesellschaften zwischen Magerrasen und Eichenwald,
    das Geranion sanguinei. Blutrot wird im Herbst auch das Laub. Die übrigen heimischen Storchschnäbel
    tragen ihre Blüten fast stets paarweise.
  en: >-
    The warm, dry fringe communities between grassland and oak wood, the Geranion sanguinei, are
    named after it. The foliage too turns blood-red in autumn. Other native crane's-bills nearly
    always carry their flowers in pairs.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [forest_edge, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun, half_shade]
