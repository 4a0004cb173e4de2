id: 522
scientific_name: Phleum pratense aggr.
author: null
synonyms: []
common_names:
  de: Wiesen-Lieschgras
  de_ch: Wiesen-Lieschgras
  en: Timothy
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 120]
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
    de: Ährenrispe eine lange, feste, raue Walze
    en: Flower head a long, firm, rough cylinder
  - organ: flower
    de: Ährchen zweihörnig wie ein Stiefelknecht
    en: Spikelets two-horned like a bootjack
morphology:
  de: >-
    Hell graugrünes, kahles Horstgras, dessen Halme am Grund oft zwiebelig verdickt sind. Das
    Blatthäutchen trägt beiderseits ein Zähnchen. Die bis 15 cm lange, gleichmäßig walzliche Ährenrispe
    bleibt beim Umbiegen ungelappt. Ihre waagrecht abstehenden Ährchen haben freie, gestutzte
    Hüllspelzen mit bewimpertem Kiel und kurzer, steifer Granne.
  en: >-
    A pale grey-green, hairless tufted grass whose culms are often bulbous at the base. The ligule
    has a small tooth on either side. The evenly cylindrical head, up to 15 cm long, does not
    break into lobes when bent. Its horizontal spikelets have free, truncate glumes with a fringed
    keel and a short, stiff awn.
facts:
  de: >-
    Das sehr winterharte Futtergras blüht als eines der letzten Wiesengräser. Sein Zweitname Timothe
    erinnert an den Farmer Timothy Hanson, der den Anbau im 18. Jahrhundert in Nordamerika verbreitete.
  en: >-
    This very hardy fodder grass is among the last meadow grasses to flower. It is named after
    the farmer Timothy Hanson, who promoted its cultivation in eighteenth-century North America.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [cylindrical]
  spikelet_florets: [one]
  spikelet_length: [under_4_mm]
  awn: [short]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, blue_green]
  blade_form: [flat]
  blade_width: [5_to_10_mm, 2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
