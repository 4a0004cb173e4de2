id: 580
scientific_name: Prunella vulgaris
author: L.
synonyms: [Brunella vulgaris]
common_names:
  de: Gewöhnliche Braunelle
  de_ch: Kleine Brunelle
  en: Selfheal
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 25]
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
    de: Blüten blauviolett, 8–15 mm, in dichter, walziger Kopfähre
    en: Flowers blue-violet, 8–15 mm, in a dense oblong head
  - organ: leaf
    de: Oberstes Blattpaar direkt unter dem Blütenstand
    en: Uppermost leaf pair directly beneath the flower head
morphology:
  de: >-
    Aus kriechendem, wurzelndem Grund steigen spärlich behaarte Stängel auf. Die gestielten Blätter
    sind länglich eiförmig, nahezu ganzrandig und geruchlos. Im Blütenkopf wechseln breite, bewimperte
    Tragblätter mit braunroten, zweilippigen Kelchen ab. Die Krone hat eine helmförmige Oberlippe
    und ist höchstens doppelt so lang wie der Kelch.
  en: >-
    Sparsely hairy stems ascend from a creeping, rooting base. The stalked leaves are oblong-ovate,
    nearly entire and scentless. In the head, broad fringed bracts alternate with brownish-red,
    two-lipped calyces. The corolla has a hooded upper lip and is at most twice as long as the
    calyx.
facts:
  de: >-
    Sie erträgt Tritt und Rasenmäher und blüht selbst in kurzem Zierrasen. Die braunen, zapfenartigen
    Fruchtstände öffnen ihre Kelche bei Nässe; aufschlagende Regentropfen schleudern dann die
    klebrigen Teilfrüchte heraus.
  en: >-
    It tolerates trampling and mowing and flowers even in short lawns. The brown, cone-like fruiting
    heads open their calyces when wet; falling raindrops then catapult the sticky nutlets out.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, blue]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [head, spike]
  inflorescence_outline: [ball, candle]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded, tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
