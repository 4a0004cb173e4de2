id: 74
scientific_name: Asperula cynanchica
author: L.
synonyms: [Cynanchica pyrenaica subsp. cynanchica]
common_names:
  de: Hügel-Meier
  de_ch: Hügel-Waldmeister
  en: Squinancywort
levels: [L3]
height_cm: [10, 40]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten blassrosa, trichterförmig, vierzipflig, außen rau
    en: Flowers pale pink, funnel-shaped, four-lobed, rough outside
  - organ: leaf
    de: Blätter nadelschmal, zu viert, oben ungleich lang
    en: Leaves needle-narrow, in fours, unequal in the upper whorls
morphology:
  de: >-
    Aus einer Pfahlwurzel steigen viele dünne, vierkantige, verzweigte Stängel auf. Ihre nur etwa
    1 mm breiten Blätter sind stachelspitzig; die untersten sind zur Blütezeit meist vertrocknet.
    Die 3–4 mm großen Blüten haben eine deutliche Röhre und stehen in lockeren Trugdolden. Die
    zweiteiligen Früchte sind körnig rau.
  en: >-
    Many thin, square, branched stems ascend from a taproot. Their leaves, only about 1 mm wide,
    end in a fine point; the lowest have usually withered by flowering time. The flowers, 3–4
    mm in size, have a distinct tube and stand in loose cymes. The two-part fruits are finely
    warty.
facts:
  de: >-
    Die zierliche Art wächst in Kalk-Magerrasen, wo ihre Blüten frei über dem Gras zu schweben
    scheinen und schwach nach Vanille duften. Von den Labkräutern trennen sie die rosa Farbe und
    die lange Kronröhre.
  en: >-
    This dainty species grows in unimproved limestone grassland, where its flowers seem to float
    above the turf and smell faintly of vanilla. The pink colour and long corolla tube set it
    apart from the bedstraws.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [cyme, panicle]
  inflorescence_outline: [spray]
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
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [tiny, grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
