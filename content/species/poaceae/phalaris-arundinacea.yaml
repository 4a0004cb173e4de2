id: 520
scientific_name: Phalaris arundinacea
author: L.
synonyms: [Typhoides arundinacea, Phalaroides arundinacea]
common_names:
  de: Rohr-Glanzgras
  de_ch: Rohr-Glanzgras
  en: Reed Canary-grass
levels: [BRONZE, SILVER]
height_cm: [80, 200]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter schilfartig, aber mit langem häutigem Blatthäutchen
    en: Leaves reed-like, but with a long membranous ligule
  - organ: flower
    de: Geknäuelte Rispe, Ährchen einblütig, ohne Haarkranz
    en: Lobed panicle, spikelets one-flowered, without a hair ring
morphology:
  de: >-
    Hohes, kahles Ufergras mit kriechendem Rhizom und steifen, glatten Halmen. Die flachen Blätter
    sind 8–18 mm breit, das Blatthäutchen misst etwa 5 mm. Die längliche, gelappte Rispe ist bleichgrün
    oder rötlich und zieht sich nach der Blüte zusammen. Gekielte, grannenlose Hüllspelzen umschließen
    eine glänzende Deckspelze.
  en: >-
    A tall, hairless waterside grass with a creeping rhizome and stiff, smooth culms. The flat
    leaves are 8–18 mm wide, and the ligule measures about 5 mm. The oblong, lobed panicle is
    pale green or reddish and contracts after flowering. Keeled, awnless glumes enclose one glossy
    lemma.
facts:
  de: >-
    An Fließgewässern ersetzt es das Schilf, weil seine Halme sich nach Hochwasser wieder aufrichten.
    Es blüht gut einen Monat früher als dieses. Eine weiß gestreifte Form ziert Gärten.
  en: >-
    Along running water it replaces Common Reed, because its culms right themselves after a flood.
    It also flowers a good month earlier. A white-striped form is grown in gardens as Gardener's
    Garters.
traits:
  plant_group: [grass]
  growth_form: [upright]
  graminoid_habit: [reed_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, purple]
  inflorescence_outline: [candle, spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [clustered]
  spikelet_florets: [one]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  blade_form: [flat]
  blade_width: [over_10_mm, 5_to_10_mm]
  ligule: [long]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
