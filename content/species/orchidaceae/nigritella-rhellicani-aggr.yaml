id: 488
scientific_name: Nigritella rhellicani aggr.
author: null
synonyms: [Nigritella nigra aggr., Gymnadenia rhellicani]
common_names:
  de: Gewöhnliches Kohlröschen
  de_ch: Schwarzes Männertreu
  en: Black Vanilla Orchid
levels: [L3]
height_cm: [8, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Dichter, schwarzroter Blütenkopf mit Vanilleduft
    en: Dense, blackish-red head smelling of vanilla
  - organ: flower
    de: Lippe ungeteilt, nach oben gerichtet
    en: Lip undivided, pointing upwards
  - organ: leaf
    de: Blätter grasartig schmal
    en: Leaves narrow and grass-like
morphology:
  de: >-
    Niedrige Orchidee mit zahlreichen linealischen, rinnigen Blättern, die am Grund des kantigen
    Stängels gehäuft sind. Der Blütenstand ist erst kegelförmig, dann kugelig bis eiförmig. Die
    kleinen, dunkel braunroten Blüten öffnen sich sternartig; ihre dreieckige, zugespitzte Lippe
    weist aufwärts, der Sporn ist sehr kurz.
  en: >-
    A low orchid with many linear, channelled leaves crowded at the base of the angular stem.
    The inflorescence is conical at first, then globular to ovoid. The small, dark brownish-red
    flowers open like stars; their triangular, pointed lip faces upwards, and the spur is very
    short.
facts:
  de: >-
    Weil sich der Fruchtknoten nicht dreht, steht die Blüte im Vergleich zu anderen Orchideen
    kopf. Der Name ehrt den Zürcher Humanisten Rhellicanus, der die Pflanze 1536 am Stockhorn
    beschrieb.
  en: >-
    Because the ovary does not twist, the flower is upside down compared with other orchids. The
    name honours the Zurich humanist Rhellicanus, who described the plant on the Stockhorn in
    1536.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, brown]
  flower_shape: [orchid]
  flower_shade: [dark]
  petal_count: [six]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [head, spike]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [short]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [undivided]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
