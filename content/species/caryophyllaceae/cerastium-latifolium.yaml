id: 180
scientific_name: Cerastium latifolium
author: L.
synonyms: []
common_names:
  de: Breitblättriges Hornkraut
  de_ch: Breitblättriges Hornkraut
  en: Broad-leaved Mouse-ear
levels: [L3]
height_cm: [3, 12]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter blaugrün, steif, spitz, unter der Mitte am breitesten
    en: Leaves blue-green, stiff, pointed, widest below the middle
  - organ: flower
    de: Kronblätter über doppelt so lang wie der Kelch
    en: Petals over twice as long as the sepals
  - organ: habitat
    de: Beweglicher Kalkschutt der Hochalpen
    en: Mobile limestone scree of the high Alps
morphology:
  de: >-
    Lockerrasige Schuttpflanze mit langen, zwischen den Steinen kriechenden Trieben. Die bläulich
    grünen, etwas dicklichen Blätter sind spitz eiförmig, bis drei Zentimeter lang und kurz drüsig
    behaart. Jeder Stängel trägt ein bis drei weit offene Blüten mit seicht eingeschnittenen Kronblättern.
    Die Tragblätter gleichen den Laubblättern und haben keinen Hautrand.
  en: >-
    A loosely matted scree plant with long shoots creeping between the stones. The bluish-green,
    rather thick leaves are pointed ovate, up to three centimetres long and shortly glandular-hairy.
    Each stem carries one to three wide-open flowers with shallowly notched petals. The bracts
    resemble the leaves and lack papery margins.
facts:
  de: >-
    Wird es von rutschendem Geröll verschüttet, wachsen seine Triebe wieder ans Licht. Es ist
    streng an Kalk und Dolomit gebunden; auf Silikat vertritt es das Einblütige Hornkraut.
  en: >-
    When buried by sliding rubble, its shoots simply grow back to the light. It is strictly tied
    to limestone and dolomite; on siliceous rock the One-flowered Mouse-ear takes its place.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary, cyme]
  inflorescence_outline: [single]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft, glandular]
  leaf_color: [blue_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [scree]
  altitude: [alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
