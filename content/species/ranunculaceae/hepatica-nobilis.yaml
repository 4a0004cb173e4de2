id: 352
scientific_name: Hepatica nobilis
author: Schreb.
synonyms: [Anemone hepatica, Hepatica triloba]
common_names:
  de: Gewöhnliches Leberblümchen
  de_ch: Leberblümchen
  en: Liverleaf
levels: [SILVER]
height_cm: [5, 15]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Frisch schwach giftig und hautreizend.
  en: Mildly poisonous and a skin irritant when fresh.
key_features:
  - organ: leaf
    de: Blätter dreilappig, ganzrandig, ledrig, unterseits oft violett
    en: Leaves three-lobed, entire, leathery, often purple beneath
  - organ: flower
    de: Blüten blau, dicht darunter drei kelchartige Hochblätter
    en: Flowers blue, with three sepal-like bracts just beneath
morphology:
  de: >-
    Alle Blätter sind grundständig, ledrig und in drei ganzrandige Lappen geteilt; sie überwintern
    und färben sich unterseits purpurn. Vor dem neuen Laub erscheinen behaarte Schäfte mit je
    einer blauen, selten rosa oder weißen Blüte. Drei grüne Hochblätter unter den sechs bis zehn
    Perigonblättern täuschen einen Kelch vor.
  en: >-
    All leaves are basal, leathery and divided into three entire lobes; they overwinter and turn
    purple beneath. Before the new foliage, hairy scapes appear, each with one blue, rarely pink
    or white flower. Three green bracts below the six to ten tepals mimic a calyx.
facts:
  de: >-
    Der Blattumriss erinnert an die Lappen einer Leber. Weil Ameisen die Früchtchen nur wenige
    Meter weit tragen, besiedelt die Art neue Wälder äußerst langsam. Ihre Blüten bieten ausschließlich
    Pollen.
  en: >-
    The leaf outline recalls the lobes of a liver. Because ants carry the achenes only a few metres,
    the species colonises new woods extremely slowly. Its flowers offer nothing but pollen.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [six, many]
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
  leaf_arrangement: [basal]
  leaf_shape: [kidney, heart]
  leaf_division: [palmately_lobed]
  foliage_type: [rounded, clover_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [purple]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [achene_cluster]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [calcareous]
  light: [shade, half_shade]
