id: 588
scientific_name: Pulmonaria obscura
author: Dumort.
synonyms: [Pulmonaria officinalis subsp. obscura]
common_names:
  de: Dunkles Lungenkraut
  de_ch: Dunkelgrünes Lungenkraut
  en: Suffolk Lungwort
levels: [L2, L3, SILVER]
height_cm: [10, 30]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Sommerblätter herzförmig, rau, ohne weiße Flecken
    en: Summer leaves heart-shaped, rough, without white spots
  - organ: flower
    de: Blüten erst rosa, dann blauviolett, röhrig-trichterig
    en: Flowers pink at first, then blue-violet, tubular to funnel-shaped
morphology:
  de: >-
    Der borstig und drüsig behaarte Blütenstängel trägt sitzende, längliche Blätter und endet
    in gedrängten Wickeln. Im Kronschlund stehen fünf Haarbüschel. Erst gegen Ende der Blütezeit
    entfalten sich die dunkelgrünen, höchstens blassgrün gefleckten Grundblätter, deren Stiel
    meist länger als die Spreite ist. Sie überwintern in der Regel nicht.
  en: >-
    The bristly and glandular flowering stem bears sessile, oblong leaves and ends in crowded
    cymes. Five tufts of hair stand in the corolla throat. Only as flowering ends do the dark
    green basal leaves unfold, at most faintly green-spotted and with stalks usually longer than
    the blade. They do not normally overwinter.
facts:
  de: >-
    Der Frühblüher krautreicher Laubwälder wird von Pelzbienen und Hummeln besucht. Sie bevorzugen
    die jungen rosa Blüten, die mehr Nektar bieten als die blauen. Obscura, dunkel, meint das
    ungefleckte Laub.
  en: >-
    An early flower of herb-rich broadleaved woods, it is visited by flower bees and bumblebees.
    They prefer the young pink flowers, which offer more nectar than the blue ones. Obscura, dark,
    refers to the unspotted foliage.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink, blue]
  flower_shape: [funnel]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [coiled_cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly, glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
