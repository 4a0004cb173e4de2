id: 23
scientific_name: Agrostis stolonifera
author: L.
synonyms: []
common_names:
  de: Weißes Straußgras
  de_ch: Kriechendes Straussgras
  en: Creeping Bent
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 70]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Lange, beblätterte oberirdische Ausläufer
    en: Long, leafy runners above ground
  - organ: flower
    de: Ährchen einblütig, Rispe nach der Blüte zusammengezogen
    en: Spikelets one-flowered, panicle contracted after flowering
  - organ: leaf
    de: Blatthäutchen länglich, 2–6 mm
    en: Ligule oblong, 2–6 mm
morphology:
  de: >-
    Die Triebe kriechen weit über den Boden, wurzeln an den Knoten und richten sich knickig auf.
    Sie tragen flache, oft graugrüne Blätter mit länglichem Blatthäutchen. Nur zur Blütezeit spreizt
    die Rispe, danach liegen die Äste an. Ihre winzigen, grannenlosen Ährchen sind weißlich grün
    oder violett überlaufen.
  en: >-
    The shoots creep far over the ground, root at the nodes and then bend upwards. They bear flat,
    often greyish-green leaves with an oblong ligule. The panicle spreads only while in flower,
    its branches closing up afterwards. Its tiny awnless spikelets are whitish green or flushed
    purple.
facts:
  de: >-
    Als Pionier überzieht die Art rasch Ufer, Flutmulden und nasse Fahrspuren; sie erträgt Überschwemmung
    und etwas Salz. Zuchtformen bilden die kurz geschorenen Grüns von Golfplätzen. Stolonifera
    heißt Ausläufer tragend.
  en: >-
    A pioneer that quickly covers banks, flooded hollows and wet ruts, tolerating submersion and
    some salt. Bred forms make up the close-mown greens of golf courses. Stolonifera means bearing
    runners.
traits:
  plant_group: [grass]
  growth_form: [creeping, ascending]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [above_ground]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle, open_panicle]
  spikelet_florets: [one]
  spikelet_length: [under_4_mm]
  awn: [none]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [medium, long]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, water, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
