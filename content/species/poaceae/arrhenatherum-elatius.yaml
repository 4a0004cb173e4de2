id: 68
scientific_name: Arrhenatherum elatius
author: (L.) J. Presl & C. Presl
synonyms: [Avena elatior]
common_names:
  de: Glatthafer
  de_ch: Französisches Raygras
  en: False Oat-grass
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [50, 150]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I/A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Zweiblütige Ährchen mit meist einer geknieten Granne
    en: Two-flowered spikelets, usually with one bent awn
  - organ: stem
    de: Hoher, glatter Halm mit kahlen Blattscheiden
    en: Tall, smooth culm with hairless sheaths
morphology:
  de: >-
    Hochwüchsiges, lockeres Horstgras mit gelblichen Wurzeln. Die flachen Spreiten sind oberseits
    höchstens zerstreut behaart, die Scheiden kahl. Die längliche, silbrig glänzende Rispe neigt
    sich leicht. In den 7–10 mm langen Ährchen ist die untere Blüte männlich und lang gekniet
    begrannt, die obere zwittrig und meist grannenlos.
  en: >-
    A tall, loosely tufted grass with yellowish roots. The flat blades have at most scattered
    hairs above, and the sheaths none. The oblong, silvery panicle leans slightly. In the 7–10
    mm spikelets the lower floret is male with a long bent awn, the upper bisexual and usually
    awnless.
facts:
  de: >-
    Das Leitgras der zweischürigen Fettwiesen tiefer Lagen, der Fromentalwiesen, verträgt weder
    Tritt noch häufigen Schnitt. Der griechische Gattungsname bedeutet männliche Granne und verrät,
    welche Blüte sie trägt.
  en: >-
    The leading grass of twice-cut lowland hay meadows, it stands neither trampling nor frequent
    mowing. The Greek genus name means male awn and tells you which floret carries it.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle, narrow_panicle]
  spikelet_florets: [two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [bent]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
