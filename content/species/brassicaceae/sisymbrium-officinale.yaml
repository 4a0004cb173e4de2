id: 704
scientific_name: Sisymbrium officinale
author: (L.) Scop.
synonyms: []
common_names:
  de: Wege-Rauke
  de_ch: Weg-Rauke
  en: Hedge Mustard
levels: [BRONZE, SILVER]
height_cm: [30, 70]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Schwach giftig; enthält Senföle und geringe Mengen herzwirksamer Glykoside.
  en: Mildly poisonous; contains mustard oils and small amounts of cardiac glycosides.
key_features:
  - organ: fruit
    de: Pfriemliche Schoten dem Stängel dicht angedrückt
    en: Awl-shaped pods pressed tight against the stem
  - organ: habit
    de: Steife, fast waagrecht abstehende Äste
    en: Stiff branches spreading almost horizontally
morphology:
  de: >-
    Graugrüne, kurz rauhaarige Pflanze mit drahtigen, sparrig abstehenden Ästen. Die unteren Blätter
    sind schrotsägeförmig fiederteilig, die oberen spießförmig. An den Zweigenden sitzen kleine
    Köpfchen blassgelber, nur drei Millimeter breiter Blüten. Darunter verlängert sich die Traube
    rutenartig, und die kurzen, zugespitzten Schoten liegen der Achse eng an.
  en: >-
    A grey-green, shortly rough-haired plant with wiry, widely spreading branches. The lower leaves
    are deeply and jaggedly lobed, the upper spear-shaped. Small clusters of pale yellow flowers,
    only three millimetres wide, sit at the branch tips. Below them the raceme lengthens like
    a rod, with short, tapering pods lying close against it.
facts:
  de: >-
    Ihr Umriss erinnert an einen verbogenen Armleuchter aus Draht. Als alter Kulturbegleiter steht
    sie an Mauerfüßen und Wegrändern; die dürren Gerüste halten ihre Samen bis in den Winter.
  en: >-
    Its outline suggests a bent wire candelabrum. An ancient companion of settlements, it stands
    at the foot of walls and along paths; the dry skeletons hold their seeds into winter.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray, bunch]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular, arrow]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
