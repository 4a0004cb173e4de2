id: 306
scientific_name: Galium aparine
author: L.
synonyms: []
common_names:
  de: Kletten-Labkraut
  de_ch: Kletten-Labkraut
  en: Cleavers
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 150]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel klimmend, durch rückwärts gerichtete Häkchen haftend
    en: Stem scrambling, clinging by backward-pointing hooks
  - organ: fruit
    de: Früchte paarige Kugeln mit Hakenborsten, 3–5 mm
    en: Fruits paired globes with hooked bristles, 3–5 mm
morphology:
  de: >-
    Die schlaffen, scharf vierkantigen Stängel des einjährigen Krauts sind an den Knoten verdickt
    und behaart. Je sechs bis acht schmale, nach vorn verbreiterte, stachelspitzige Blätter bilden
    einen Quirl; auch sie sind rau. Die nur 2 mm breiten, weißlichen Blüten stehen zu wenigen
    auf Stielen aus den Blattachseln.
  en: >-
    The limp, sharply four-angled stems of this annual are thickened and hairy at the nodes. Six
    to eight narrow, bristle-tipped leaves, widening towards the end, make up each whorl; they
    too are rough. The whitish flowers, only 2 mm wide, stand a few together on stalks from the
    leaf axils.
facts:
  de: >-
    Der Stickstoffzeiger hangelt sich als Spreizklimmer an Brennnesseln, Hecken und Getreide zum
    Licht. Früchte und ganze Sprosse reisen an Fell und Kleidung mit, was ihm den Namen Klebkraut
    eintrug, obwohl er keinen Klebstoff bildet.
  en: >-
    This nitrogen indicator scrambles towards the light over nettles, hedges and cereals. Fruits
    and whole shoots hitch a ride on fur and clothing, earning it the name Sticky Willy although
    it produces no glue.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [cyme, axillary]
  inflorescence_outline: [spray, along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [bristly]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [hooks]
  habitat: [forest_edge, ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade, sun]
