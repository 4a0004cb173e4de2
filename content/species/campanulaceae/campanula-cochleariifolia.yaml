id: 118
scientific_name: Campanula cochleariifolia
author: Lam.
synonyms: [Campanula pusilla]
common_names:
  de: Zwerg-Glockenblume
  de_ch: Niedliche Glockenblume
  en: Fairy's-thimble
levels: [L3]
height_cm: [5, 15]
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
    de: Niedrige, dichte Rasen in Kalkschutt und Felsspalten
    en: Low, dense mats in limestone scree and crevices
  - organ: leaf
    de: Rundliche, grob gezähnte Grundblätter zur Blütezeit vorhanden
    en: Roundish, coarsely toothed basal leaves present at flowering
  - organ: flower
    de: Kurze, bauchige, hellblaue, nickende Glocken
    en: Short, rounded, pale blue, nodding bells
morphology:
  de: >-
    Dünne Kriechtriebe bilden Rasen mit vielen Rosetten kleiner, gestielter, rundlicher Blätter,
    die wenige grobe Zähne tragen. Die zarten, unten behaarten Stängel haben elliptische bis lanzettliche,
    entfernt gezähnte Blätter und eine bis wenige Blüten. Knospen und Blüten nicken; die hellblaue
    Krone ist 1–2 cm lang und am Grund halbkugelig.
  en: >-
    Thin creeping shoots make mats with many rosettes of small, stalked, roundish leaves bearing
    a few coarse teeth. The delicate stems, hairy below, have elliptic to lanceolate, distantly
    toothed leaves and one to a few flowers. Buds and flowers nod; the pale blue corolla is 1–2
    cm long with a hemispherical base.
facts:
  de: >-
    Ihre Triebe durchspinnen feuchten Kalkschutt und wachsen nach Verschüttung wieder ans Licht.
    Flüsse schwemmen sie bis auf Kiesbänke des Vorlands. Der Artname vergleicht die Grundblätter
    mit denen des Löffelkrauts, Cochlearia.
  en: >-
    Its shoots weave through damp limestone scree and regain the light after burial. Rivers wash
    it down to gravel bars in the foothills. The epithet compares the basal leaves with those
    of scurvygrass, Cochlearia.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [blue]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme, solitary]
  inflorescence_outline: [single, spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [round, lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny, rounded]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [rounded, tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [scree, rock]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [sun]
