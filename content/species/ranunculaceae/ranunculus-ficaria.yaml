id: 604
scientific_name: Ranunculus ficaria
author: L.
german_checklist_name: Ficaria verna
synonyms: [Ficaria verna]
common_names:
  de: Knöllchen-Scharbockskraut
  de_ch: Scharbockskraut
  en: Lesser Celandine
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 20]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig durch Protoanemonin, besonders ab der Blütezeit.
  en: Poisonous owing to protoanemonin, particularly from flowering onwards.
key_features:
  - organ: flower
    de: Acht bis zwölf schmale Kronblätter, drei Kelchblätter
    en: Eight to twelve narrow petals, three sepals
  - organ: leaf
    de: Blätter herzförmig, fettig glänzend, oft mit Brutknöllchen
    en: Leaves heart-shaped, glossy, often with axillary bulbils
morphology:
  de: >-
    Kahle, niederliegend aufsteigende Pflanze mit keulenförmigen Wurzelknollen. Die etwas fleischigen
    Blätter sind rundlich herzförmig, entfernt gekerbt und glänzend; in ihren Achseln bilden sich
    weiße Brutknöllchen. Die einzeln stehenden Blütensterne haben meist drei Kelchblätter und
    acht bis zwölf schmale, lackgelbe Kronblätter. Früchte reifen nur selten.
  en: >-
    A hairless, sprawling to ascending plant with club-shaped root tubers. The slightly fleshy
    leaves are rounded heart-shaped, distantly crenate and shiny, and white bulbils form in their
    axils. The solitary starry flowers usually have three sepals and eight to twelve narrow, varnished
    yellow petals. Fruits rarely ripen.
facts:
  de: >-
    «Scharbock» ist ein altes Wort für Skorbut. Die Teppiche vergilben schon im Mai; zurück bleiben
    die körnerartigen Brutknöllchen, die zur Sage vom Getreideregen geführt haben.
  en: >-
    The epithet compares the root tubers with figs. Its carpets turn yellow as early as May, leaving
    behind grain-like bulbils that gave rise to tales of wheat raining from the sky.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [many]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [heart, kidney]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest, forest_edge, meadow]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [half_shade]
