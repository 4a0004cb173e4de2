id: 59
scientific_name: Arabidopsis thaliana
author: (L.) Heynh.
synonyms: []
common_names:
  de: Acker-Schmalwand
  de_ch: Schotenkresse
  en: Thale Cress
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 30]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Sehr dünne Schoten auf abstehenden, fädlichen Stielen
    en: Very slender pods on spreading, thread-like stalks
  - organ: leaf
    de: Rosette ungeteilt, Stängelblätter wenige, nicht umfassend
    en: Rosette undivided, stem leaves few, not clasping
morphology:
  de: >-
    Aus einer kleinen Rosette spateliger, höchstens schwach gezähnter Blätter mit Gabelhaaren
    wächst ein dünner, oben kahler und bläulicher Stängel. Seine wenigen lanzettlichen Blätter
    sitzen mit verschmälertem Grund. Die weißen Blüten messen etwa drei Millimeter. Auf abstehenden
    Stielen folgen leicht aufwärts gebogene Schoten von kaum einem Millimeter Breite.
  en: >-
    A thin stem, hairless and bluish above, grows from a small rosette of spoon-shaped, at most
    faintly toothed leaves with forked hairs. Its few lanceolate leaves are sessile and narrowed
    at the base. The white flowers measure about three millimetres. Slightly upcurved pods barely
    a millimetre wide follow on spreading stalks.
facts:
  de: >-
    Sie ist die wichtigste Modellpflanze der Genetik: Im Jahr 2000 wurde ihr Erbgut als erstes
    einer Pflanze entschlüsselt. Von der Keimung bis zum Samen braucht sie nur sechs Wochen.
  en: >-
    It is the leading model plant of genetics: in 2000 its genome became the first of any plant
    to be sequenced. It needs a mere six weeks from germination to seed.
traits:
  plant_group: [herb]
  growth_form: [upright, rosette]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch, candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, toothed]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, spreading]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
