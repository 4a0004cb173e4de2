id: 672
scientific_name: Scleranthus annuus
author: L.
synonyms: []
common_names:
  de: Einjähriger Knäuel
  de_ch: Einjähriger Knäuel
  en: Annual Knawel
levels: [SILVER]
height_cm: [3, 20]
flowering_months: [5, 9]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten grün, geknäuelt, Kelchzipfel spitz, kaum hautrandig
    en: Flowers green, clustered, sepals pointed, barely pale-edged
  - organ: leaf
    de: Blätter pfriemlich, paarweise häutig verbunden
    en: Leaves awl-shaped, each pair joined by a membrane
morphology:
  de: >-
    Unscheinbares, vom Grund an gabelästiges Kraut mit pfriemlichen, am Grund häutig verbundenen
    Blattpaaren. Die kronblattlosen grünen Blüten sitzen in end- und achselständigen Knäueln.
    Ihre fünf spitzen Kelchzipfel haben nur einen sehr schmalen weißen Rand und spreizen zur Reife.
    Der verhärtete Blütenbecher umschließt ein einsamiges Nüsschen.
  en: >-
    An inconspicuous herb, forking from the base, with pairs of awl-shaped leaves joined by a
    membrane. The green, petalless flowers sit in terminal and axillary clusters. Their five pointed
    sepals have only a very narrow white border and spread in fruit. The hardened floral cup encloses
    a one-seeded nutlet.
facts:
  de: >-
    Der Gattungsname bedeutet «Hartblüte», weil der Kelch mit der Frucht verhärtet und abfällt.
    Auf sandigen Äckern ist die Art ein verlässlicher Säurezeiger, der nach Kalkung verschwindet.
  en: >-
    The generic name means 'hard flower', because the calyx hardens and falls with the fruit.
    In sandy fields the species is a reliable sign of acidity and disappears after liming.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [cyme, axillary]
  inflorescence_outline: [along_stem]
  inflorescence_size: [under_3_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three, five]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, needle]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [fused_pair]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [in_lines]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
