id: 57
scientific_name: Aphanes arvensis
author: L.
synonyms: [Alchemilla arvensis]
common_names:
  de: Gewöhnlicher Ackerfrauenmantel
  de_ch: Gemeiner Ackerfrauenmantel
  en: Parsley-piert
levels: [SILVER]
height_cm: [3, 20]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Kleine, fächerförmige, dreispaltige, graugrüne Blätter
    en: Small, fan-shaped, three-cleft, grey-green leaves
  - organ: flower
    de: Winzige grüne Blütenknäuel in tütenförmigen Nebenblättern
    en: Tiny green flower clusters in cup-like stipules
morphology:
  de: >-
    Das behaarte, graugrüne Pflänzchen verzweigt sich vom Grund an. Seine kaum zentimetergroßen,
    kurz gestielten Blätter sind in drei nochmals gezipfelte Abschnitte gespalten. Die gezähnten
    Nebenblätter verwachsen zu einer Tüte, in der dem Blatt gegenüber ein Blütenknäuel steckt.
    Die kronlosen, knapp zwei Millimeter langen Blüten haben nur ein Staubblatt.
  en: >-
    This hairy, grey-green little plant branches from the base. Its short-stalked leaves, barely
    a centimetre across, are split into three segments that are lobed again. The toothed stipules
    fuse into a cup holding a flower cluster opposite the leaf. The petalless flowers, under two
    millimetres long, have a single stamen.
facts:
  de: >-
    Das griechische aphanes heißt unscheinbar, und tatsächlich findet man die Art am besten auf
    den Knien. Sie keimt meist im Herbst und kennzeichnet zusammen mit der Echten Kamille kalkarme
    Wintergetreideäcker.
  en: >-
    The Greek aphanes means inconspicuous, and the species is indeed best found on hands and knees.
    It mostly germinates in autumn and, together with Scented Mayweed, marks winter cereal fields
    poor in lime.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [diamond]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like, tiny]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [soft]
  leaf_color: [gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [round]
  stem_hairs: [spreading, appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [arable]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic, neutral]
  light: [sun]
