id: 579
scientific_name: Pritzelago alpina
author: (L.) Kuntze
german_checklist_name: Hornungia alpina
synonyms: [Hornungia alpina, Hutchinsia alpina]
common_names:
  de: Alpen-Gämskresse
  de_ch: Gämskresse
  en: Chamois Cress
levels: [L3]
height_cm: [3, 12]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter klein, regelmäßig gefiedert, alle grundständig
    en: Leaves small, neatly pinnate, all basal
  - organ: flower
    de: Blüten reinweiß, vierzählig, auf blattlosem Stängel
    en: Flowers pure white, four-petalled, on a leafless stem
morphology:
  de: >-
    Die Zwergstaude bildet lockere Polster aus Rosetten dunkelgrüner Blätter, die bis zur Mittelrippe
    in kleine elliptische Fiedern geteilt sind. Die blattlosen, fein flaumigen Stängel tragen
    eine zunächst halbkugelige Traube reinweißer Blüten mit plötzlich in den Nagel verschmälerten
    Kronblättern. Die lanzettlichen, spitzen Schötchen sind ungeflügelt.
  en: >-
    This dwarf perennial forms loose cushions of rosettes, their dark green leaves cut to the
    midrib into small elliptic leaflets. Leafless, finely downy stems carry a raceme, domed at
    first, of pure white flowers whose petals narrow abruptly into a claw. The lanceolate, pointed
    fruits are unwinged.
facts:
  de: >-
    Sie wächst dort, wo Gämsen klettern: im feuchten, lange schneebedeckten Kalkschutt. Ihr wissenschaftlicher
    Name wechselte mehrfach, weshalb man sie in Büchern auch unter Hutchinsia und Hornungia suchen
    muss.
  en: >-
    It grows where chamois clamber, on damp limestone scree with late-lying snow. Its scientific
    name has changed several times, so books may list it under Hutchinsia or Hornungia.
traits:
  plant_group: [herb]
  growth_form: [rosette, cushion]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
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
  leaf_arrangement: [basal]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [silicle]
  fruit_shape: [egg, flat]
  fruit_appendage: [none]
  habitat: [scree, snowbed]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [sun]
