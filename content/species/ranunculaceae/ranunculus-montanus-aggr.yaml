id: 608
scientific_name: Ranunculus montanus aggr.
author: null
synonyms: []
common_names:
  de: Berg-Hahnenfuß
  de_ch: Berg-Hahnenfuss
  en: Mountain Buttercup
levels: [L3]
height_cm: [5, 30]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Ungetrocknet giftig; das Weidevieh lässt ihn stehen.
  en: Poisonous unless dried; grazing stock leave it alone.
key_features:
  - organ: leaf
    de: Stängelblätter sitzend, fingerförmig in schmale Zipfel geteilt
    en: Stem leaves sessile, cut into narrow finger-like lobes
  - organ: flower
    de: Ein bis drei goldgelbe Blüten, Blütenboden behaart
    en: One to three golden flowers, receptacle hairy
morphology:
  de: >-
    Niedrige Staude mit kurzem Rhizom und meist nur einer bis drei goldgelben Blüten auf runden
    Stielen. Die oft glänzenden, kahlen bis zerstreut behaarten Grundblätter sind tief drei- bis
    fünfteilig. Die wenigen Stängelblätter sitzen und sind in schmale Zipfel gespalten. Der Blütenboden
    ist behaart, der Fruchtschnabel kurz und gebogen.
  en: >-
    A low perennial with a short rhizome and usually just one to three golden flowers on round
    stalks. The basal leaves, often glossy and hairless to sparsely hairy, are deeply cut into
    three to five parts. The few stem leaves are sessile, with narrow lobes. The receptacle is
    hairy, the achene beak short and curved.
facts:
  de: >-
    Auf Alpweiden löst er den Scharfen Hahnenfuß ab. Die Gruppe umfasst mehrere Kleinarten, die
    sich in Behaarung, Chromosomenzahl und ihrer Vorliebe für Kalk oder Silikat unterscheiden.
  en: >-
    It takes over from Meadow Buttercup on alpine pastures. The group comprises several microspecies
    that differ in hairiness, chromosome number and their preference for limestone or siliceous
    rock.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary, cyme]
  inflorescence_outline: [single]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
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
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [sessile]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [alpine_grassland, meadow]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
