id: 551
scientific_name: Polygala chamaebuxus
author: L.
synonyms: [Polygaloides chamaebuxus]
common_names:
  de: Buchsblättriges Kreuzblümchen
  de_ch: Buchsblättrige Kreuzblume
  en: Shrubby Milkwort
levels: [L2, L3]
height_cm: [5, 25]
flowering_months: [3, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Weiße oder purpurne Flügel, gelbes Schiffchen
    en: White or purple wings, yellow keel
  - organ: leaf
    de: Blätter immergrün, ledrig, mit Stachelspitze
    en: Leaves evergreen, leathery, with a small point
morphology:
  de: >-
    Der kriechende Zwergstrauch trägt wechselständige, elliptische, ganzrandige Lederblätter.
    Die etwa anderthalb Zentimeter langen Blüten stehen zu ein bis drei in den Achseln. Zwei große
    Kelchblätter sind als weiße, vor allem in den Südalpen purpurne Flügel aufgerichtet. Das gelbe
    Schiffchen endet in einem gelappten Anhängsel und verfärbt sich später braunrot.
  en: >-
    This creeping dwarf shrub carries alternate, elliptic, entire, leathery leaves. The flowers,
    about one and a half centimetres long, stand one to three in the axils. Two large sepals are
    raised as wings, white or, mainly in the southern Alps, purple. The yellow keel ends in a
    lobed appendage and later turns brownish red.
facts:
  de: >-
    Chamaebuxus bedeutet Zwergbuchs. Mit der Schneeheide wächst die Art in lichten Föhrenwäldern
    auf Kalk und blüht an warmen Stellen schon im Winter. Die Blüte ahmt einen Schmetterlingsblütler
    nach, ist aber ganz anders gebaut.
  en: >-
    Chamaebuxus means dwarf box. It grows with Winter Heath in open pine woods on limestone and
    flowers even in winter in warm spots. The blossom mimics a pea flower but is built quite differently.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, creeping]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [three]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [one, 2_to_5]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless]
  fruit_type: [capsule]
  fruit_shape: [flat, heart]
  fruit_appendage: [wing]
  habitat: [forest, dry_grassland, heath]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [half_shade, sun]
