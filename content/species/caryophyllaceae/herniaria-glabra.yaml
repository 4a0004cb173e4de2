id: 355
scientific_name: Herniaria glabra
author: L.
synonyms: []
common_names:
  de: Kahles Bruchkraut
  de_ch: Kahles Bruchkraut
  en: Smooth Rupturewort
levels: [L3, SILVER]
height_cm: [1, 5]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Gelbgrüne, flach angedrückte Matten
    en: Yellow-green mats pressed flat to the ground
  - organ: flower
    de: Blüten winzig, grün, in blattachselständigen Knäueln
    en: Flowers minute, green, in axillary clusters
morphology:
  de: >-
    Von einer Pfahlwurzel strahlen bis zwanzig Zentimeter lange, reich verzweigte Triebe flach
    über den Boden aus. Die kahlen, elliptischen Blättchen sind unten gegenständig, oben scheinbar
    wechselständig und haben winzige häutige Nebenblätter. Kaum millimetergroße, gelbgrüne Blüten
    ohne sichtbare Krone sitzen zu etwa zehnt in dichten Knäueln.
  en: >-
    Much-branched shoots up to twenty centimetres long radiate flat over the ground from a taproot.
    The small, hairless, elliptic leaves are opposite below, seemingly alternate above, and have
    minute papery stipules. Yellow-green flowers barely a millimetre wide, with no visible corolla,
    sit in dense clusters of about ten.
facts:
  de: >-
    Ursprünglich eine Art offener Sandrasen und Kiesbänke, lebt sie heute vor allem in Pflasterfugen.
    Tritt schadet ihr wenig. Wegen der zahllosen Blütenknäuel heißt sie auch «Tausendkorn».
  en: >-
    Originally a plant of open sandy turf and gravel bars, it now lives chiefly between paving
    stones, where trampling does it little harm. Its countless flower clusters earned it the German
    nickname 'thousand-grain'.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [annual, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_count: [over_20]
  stamen_count: [five]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [acidic, neutral]
  light: [sun]
