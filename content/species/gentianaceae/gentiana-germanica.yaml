id: 318
scientific_name: Gentiana germanica
author: Willd.
german_checklist_name: Gentianella germanica
synonyms: [Gentianella germanica]
common_names:
  de: Deutscher Kranzenzian
  de_ch: Deutscher Enzian
  en: Chiltern Gentian
levels: [L3]
height_cm: [5, 35]
flowering_months: [8, 10]
red_list:
  ch: VU
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten rotviolett, fünfzipflig, mit hellem Fransenkranz im Schlund
    en: Flowers reddish violet, five-lobed, with a pale fringe in the throat
  - organ: flower
    de: Fünf etwa gleich breite Kelchzipfel
    en: Five calyx lobes of about equal width
morphology:
  de: >-
    Der straffe, häufig purpurne Stängel verzweigt sich meist erst in der oberen Hälfte zu einer
    Doldenrispe. Seine gegenständigen Blätter sind eiförmig, zugespitzt und sitzen mit breitem
    Grund. Die 25–35 mm lange Krone ist etwa doppelt so lang wie der Kelch und hat spitze Zipfel.
    Der Fruchtknoten ist gestielt.
  en: >-
    The stiff, frequently purple stem usually branches only in its upper half, forming a flat-topped
    panicle. Its opposite leaves are ovate, tapering and broadly sessile. The corolla, 25–35 mm
    long, is about twice the length of the calyx and has pointed lobes. The ovary is stalked.
facts:
  de: >-
    Der zweijährige Herbstblüher lebt in beweideten Kalk-Magerrasen, wo Schafe das bittere Kraut
    verschmähen. Seine Bestände schwanken von Jahr zu Jahr stark. Der Fransenkranz hält kleine
    Insekten vom Nektar fern.
  en: >-
    This autumn-flowering biennial lives in grazed limestone grassland, where sheep spurn its
    bitter foliage. Its numbers swing widely from year to year. The fringe in the throat keeps
    small insects away from the nectar.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [panicle, corymb]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [dry_grassland, alpine_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
