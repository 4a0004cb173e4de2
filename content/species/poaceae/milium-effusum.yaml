id: 474
scientific_name: Milium effusum
author: L.
synonyms: []
common_names:
  de: Wald-Flattergras
  de_ch: Waldhirse
  en: Wood Millet
levels: [L2, L3, BRONZE, SILVER]
height_cm: [60, 150]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Sehr lockere Rispe mit herabgebogenen Astquirlen
    en: Very open panicle with down-curved whorls of branches
  - organ: flower
    de: Ährchen klein, eiförmig, einblütig, grannenlos
    en: Spikelets small, ovoid, one-flowered, awnless
  - organ: leaf
    de: Blätter breit, bläulich grün, Blatthäutchen lang
    en: Leaves broad, bluish green, ligule long
morphology:
  de: >-
    Hohes, völlig kahles Waldgras mit kurzen Ausläufern. Die schlaffen, matt blaugrünen Blätter
    sind 8–15 mm breit, ihr Blatthäutchen wird bis 7 mm lang. Die große Rispe hat entfernte Quirle
    dünner, waagrechter bis hängender Äste. In den 3 mm langen, hellgrünen Ährchen reift ein Korn
    zwischen harten, glänzenden Spelzen.
  en: >-
    A tall, entirely hairless woodland grass with short rhizomes. The limp, dull bluish-green
    leaves are 8–15 mm wide, their ligule up to 7 mm long. The large panicle has distant whorls
    of thin, horizontal to drooping branches. In each pale green 3 mm spikelet one grain ripens
    between hard, glossy scales.
facts:
  de: >-
    Die Art zeigt lockeren Mullboden in krautreichen Laubwäldern an und steigt in Hochstaudenfluren
    bis zur Waldgrenze. Milium ist das lateinische Wort für Hirse, effusum heißt ausgebreitet.
  en: >-
    It indicates crumbly mull soil in herb-rich broadleaved woods and climbs to the tree line
    among tall herbs. Milium is the Latin word for millet, and effusum means spread out.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [one]
  spikelet_length: [under_4_mm]
  awn: [none]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  blade_form: [flat]
  blade_width: [over_10_mm, 5_to_10_mm]
  ligule: [long]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest, tall_herbs]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [shade, half_shade]
