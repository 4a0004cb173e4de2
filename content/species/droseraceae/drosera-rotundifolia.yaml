id: 245
scientific_name: Drosera rotundifolia
author: L.
synonyms: []
common_names:
  de: Rundblättriger Sonnentau
  de_ch: Rundblättriger Sonnentau
  en: Round-leaved Sundew
levels: [L2, L3]
height_cm: [5, 20]
flowering_months: [7, 8]
red_list:
  ch: NT
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter kreisrund, mit roten, klebrigen Drüsententakeln
    en: Leaves circular, with red, sticky, gland-tipped tentacles
  - organ: habitat
    de: Auf Torfmoospolstern im Hochmoor
    en: On bog-moss hummocks in raised bogs
morphology:
  de: >-
    Die Rosette liegt flach auf dem Torfmoos. Ihre knapp zentimetergroßen, runden Blattspreiten
    sind plötzlich in einen langen, behaarten Stiel verschmälert und oberseits mit roten Tentakeln
    besetzt, die glitzernde Schleimtropfen tragen. Aus der Mitte steigt ein blattloser Schaft
    mit einem anfangs eingerollten, einseitswendigen Stand kleiner weißer Blüten.
  en: >-
    The rosette lies flat on the bog-moss. Its round blades, just under a centimetre wide, narrow
    abruptly into a long, hairy stalk and are covered above with red tentacles bearing glistening
    drops of mucilage. From the centre rises a leafless scape with a one-sided row of small white
    flowers, coiled at first.
facts:
  de: >-
    Im stickstoffarmen Moor deckt er seinen Bedarf mit Insekten, die am vermeintlichen Tau kleben
    bleiben und verdaut werden. Charles Darwin widmete ihm jahrelange Versuche. Die Art ist geschützt.
  en: >-
    In the nitrogen-poor bog it meets its needs with insects, which stick to the seeming dew and
    are digested. Charles Darwin spent years experimenting on it. The species is protected.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [coiled_cyme, raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [round]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_hairs: [glandular]
  leaf_color: [yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [bog]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [acidic]
  light: [sun]
