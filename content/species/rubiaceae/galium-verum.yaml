id: 313
scientific_name: Galium verum
author: L.
synonyms: []
common_names:
  de: Echtes Labkraut
  de_ch: Echtes Labkraut
  en: Lady's Bedstraw
levels: [L2, L3, SILVER]
height_cm: [20, 70]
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
    de: Blüten goldgelb, nach Honig duftend, in dichter Rispe
    en: Flowers golden yellow, honey-scented, in a dense panicle
  - organ: leaf
    de: Blätter nadelförmig, umgerollt, zu acht bis zwölf
    en: Leaves needle-like, rolled at the edges, eight to twelve per whorl
morphology:
  de: >-
    Der steife, rundliche Stängel hat vier feine Längsleisten und ist oben kurz flaumig. Die etwa
    1 mm breiten, stachelspitzigen Blätter glänzen oberseits dunkelgrün und sind unterseits dicht
    hell behaart. Unzählige 2–3 mm breite, vierzipflige Blüten lassen den endständigen Blütenstand
    schaumig wirken. Die Früchte sind glatt.
  en: >-
    The stiff, roundish stem has four fine ribs and is shortly downy above. The bristle-tipped
    leaves, about 1 mm wide, are glossy dark green above and densely pale-hairy beneath. Countless
    four-lobed flowers, 2–3 mm across, give the terminal inflorescence a frothy look. The fruits
    are smooth.
facts:
  de: >-
    Der Magerkeitszeiger wächst in Trockenrasen, an Rainen und in wechseltrockenen Moorwiesen.
    Der Legende nach polsterte Maria damit die Krippe, daher der Volksname Liebfrauenbettstroh.
    Die Wurzel enthält einen roten Farbstoff.
  en: >-
    An indicator of infertile soil, it grows in dry grassland, on banks and in fen meadows that
    dry out in summer. Legend has Mary lining the manger with it, hence the English name. The
    root contains a red dye.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray, candle]
  inflorescence_size: [over_10_cm]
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
  leaf_shape: [linear, needle]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire, rolled]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [sparse]
  leaf_color: [dark_glossy]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [round, ridged]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [dry_grassland, forest_edge, meadow]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
