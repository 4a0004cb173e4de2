id: 475
scientific_name: Minuartia sedoides
author: (L.) Hiern
synonyms: [Cherleria sedoides]
common_names:
  de: Zwerg-Miere
  de_ch: Zwerg-Miere
  en: Cyphel
levels: [L3]
height_cm: [2, 6]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten gelbgrün, meist ohne Kronblätter, kaum gestielt
    en: Flowers yellow-green, usually without petals, barely stalked
  - organ: habit
    de: Dichte, moosartige Polster mit pfriemlichen Blättern
    en: Dense, moss-like cushions with awl-shaped leaves
morphology:
  de: >-
    Die dicht gepackten Triebe schließen sich zu festen, flachen bis halbkugeligen Polstern zusammen.
    Ihre gegenständigen, rinnig pfriemlichen Blätter sind etwa fünf Millimeter lang und decken
    sich dachziegelig. Die einzelnen Blüten ragen kaum heraus; sie bestehen aus fünf gelbgrünen
    Kelchblättern, während die Kronblätter fehlen oder fädlich verkümmert sind.
  en: >-
    Tightly packed shoots combine into firm, flat to domed cushions. Their opposite, channelled,
    awl-shaped leaves are about five millimetres long and overlap like tiles. The solitary flowers
    hardly rise above the surface; they consist of five yellow-green sepals, the petals being
    absent or reduced to threads.
facts:
  de: >-
    Auf windgefegten Graten erträgt sie Frost ohne Schneeschutz. Im Polsterinnern sammelt sich
    Humus aus den eigenen Blättern, der Wasser speichert. Kleine Fliegen besuchen die offen daliegenden
    Nektardrüsen.
  en: >-
    On windswept ridges it endures frost without any snow cover. Humus from its own leaves builds
    up inside the cushion and stores water. Small flies visit the openly displayed nectaries.
traits:
  plant_group: [herb]
  growth_form: [cushion]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  stamen_count: [seven_to_twelve]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, needle]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, scree, rock]
  altitude: [alpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic, neutral]
  light: [sun]
