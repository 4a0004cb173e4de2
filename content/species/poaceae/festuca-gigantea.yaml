id: 290
scientific_name: Festuca gigantea
author: (L.) Vill.
synonyms: [Lolium giganteum, Schedonorus giganteus]
common_names:
  de: Riesen-Schwingel
  de_ch: Riesen-Schwingel
  en: Giant Fescue
levels: [BRONZE, SILVER]
height_cm: [60, 150]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Breite, glänzende Blätter mit großen rötlichen Öhrchen
    en: Broad, glossy leaves with large reddish auricles
  - organ: flower
    de: Überhängende Rispe mit langen, geschlängelten Grannen
    en: Drooping panicle with long, wavy awns
morphology:
  de: >-
    Kahles, lockerhorstiges Waldgras mit dunkelroten Halmknoten. Die schlaffen, bis 18 mm breiten
    Blätter kehren oft ihre glänzende Unterseite nach oben und umgreifen den Halm mit sichelförmigen
    Öhrchen. Die lockere Rispe wird bis 40 cm lang. Die feinen Grannen sind mindestens doppelt
    so lang wie die Deckspelzen.
  en: >-
    A hairless, loosely tufted woodland grass with dark red nodes. The limp leaves, up to 18 mm
    wide, often turn their glossy underside upwards and grip the culm with sickle-shaped auricles.
    The open panicle grows to 40 cm. The fine awns are at least twice as long as the lemmas.
facts:
  de: >-
    Die Art wächst in Auenwäldern und an feuchten Waldwegen, wo ihre Grannen an Fell und Kleidern
    haften. Von den ähnlichen Wald-Trespen trennen sie die völlig kahlen Blattscheiden.
  en: >-
    It grows in riverside woods and along damp forest tracks, where its awns cling to fur and
    clothing. Completely hairless sheaths separate it from the similar woodland bromes.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [long]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  blade_form: [flat]
  blade_width: [over_10_mm, 5_to_10_mm]
  ligule: [very_short, medium]
  auricles: [present]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [shade, half_shade]
