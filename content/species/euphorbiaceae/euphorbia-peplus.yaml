id: 284
scientific_name: Euphorbia peplus
author: L.
synonyms: []
common_names:
  de: Garten-Wolfsmilch
  de_ch: Garten-Wolfsmilch
  en: Petty Spurge
levels: [SILVER]
height_cm: [5, 30]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: >-
    Der Milchsaft ist giftig und ätzt Haut und Augen. Junge Pflanzen werden mit der Vogelmiere
    verwechselt, die keinen Milchsaft führt.
  en: >-
    The latex is poisonous and burns skin and eyes. Young plants are mistaken for Common Chickweed,
    which has no milky sap.
key_features:
  - organ: leaf
    de: Blätter gestielt, ganzrandig, verkehrt eiförmig, mit Milchsaft
    en: Leaves stalked, entire, obovate, with milky sap
  - organ: flower
    de: Dreistrahlige grüne Dolde, Drüsen mit langen Hörnern
    en: Three-rayed green umbel, glands with long horns
morphology:
  de: >-
    Die zarte, kahle, hellgrüne Pflanze verzweigt sich oft schon am Grund. Ihre dünnen, rundlichen
    Blätter sind deutlich gestielt und ungezähnt. Die drei Doldenstrahlen gabeln sich mehrfach
    und tragen eiförmige, laubgrüne Hochblätter. An den winzigen Nektardrüsen sitzen zwei fadenförmige
    Hörner. Jede der drei Kapselkanten hat zwei schmale Flügelleisten.
  en: >-
    This delicate, hairless, light green plant often branches from the base. Its thin, roundish
    leaves are distinctly stalked and untoothed. The three umbel rays fork repeatedly and carry
    ovate, leaf-green bracts. Two thread-like horns sit on each tiny nectar gland. Each of the
    three angles of the capsule has two narrow wings.
facts:
  de: >-
    Der Kulturfolger wächst fast nur dort, wo gehackt und gegossen wird: in Beeten, auf Friedhöfen
    und in Kübeln. Er bringt mehrere Generationen im Jahr hervor und blüht bis zum ersten Frost.
  en: >-
    This follower of cultivation grows almost only where people hoe and water: in beds, cemeteries
    and tubs. It produces several generations a year and flowers until the first frost.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, round]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
