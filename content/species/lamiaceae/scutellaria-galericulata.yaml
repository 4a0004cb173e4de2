id: 674
scientific_name: Scutellaria galericulata
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Helmkraut
  de_ch: Sumpf-Helmkraut
  en: Skullcap
levels: [BRONZE, SILVER]
height_cm: [10, 50]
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
    de: Blüten blauviolett, paarweise nach einer Seite gewendet
    en: Flowers blue-violet, in pairs facing one side
  - organ: flower
    de: Kelch ungezähnt, oben mit aufrechter Schuppe
    en: Calyx untoothed, with an upright scale on top
morphology:
  de: >-
    Dünne unterirdische Ausläufer treiben schlanke, fast kahle Stängel. Die sehr kurz gestielten
    Blätter sind länglich lanzettlich, am Grund gestutzt bis herzförmig und entfernt flach gekerbt.
    In jeder oberen Blattachsel steht eine einzige, 12–20 mm lange Blüte mit aufwärts gebogener
    Röhre und weiß gezeichneter Unterlippe.
  en: >-
    Thin underground runners send up slender, almost hairless stems. The very short-stalked leaves
    are oblong-lanceolate, truncate to heart-shaped at the base and shallowly, distantly crenate.
    Each upper axil holds a single flower, 12–20 mm long, with an upcurved tube and a white-marked
    lower lip.
facts:
  de: >-
    Es wächst versteckt zwischen Großseggen und im Erlenbruch. Beide Namensteile beschreiben den
    Kelch: Scutella ist das Schüsselchen, galericulum die kleine Kappe. Seine Schuppe fängt Regentropfen,
    die die Früchte herausschleudern.
  en: >-
    It grows hidden among tall sedges and in alder carr. Both parts of the name describe the calyx:
    scutella is a small dish, galericulum a little cap. Raindrops striking its scale jerk the
    nutlets out.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [hairless, appressed]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
