id: 100
scientific_name: Blechnum spicant
author: (L.) Roth
synonyms: [Struthiopteris spicant]
common_names:
  de: Rippenfarn
  de_ch: Rippenfarn
  en: Hard-fern
levels: [L3, SILVER]
height_cm: [15, 50]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Liegende sterile Wedel um aufrechte, grätenartige Sporenwedel
    en: Spreading sterile fronds around upright, fishbone-like fertile ones
  - organ: leaf
    de: Wedel kammförmig, ledrig, nach beiden Enden verschmälert
    en: Fronds comb-like, leathery, tapering at both ends
morphology:
  de: >-
    Der Farn bildet zweierlei Wedel. Die unfruchtbaren liegen als wintergrüne Rosette am Boden,
    glänzen dunkelgrün und sind kammartig in ganzrandige Abschnitte geteilt. In ihrer Mitte stehen
    längere, sommergrüne Sporenwedel steif aufrecht. Deren sehr schmale, entfernt stehende Fiedern
    sind unterseits ganz von zwei langen Sori bedeckt.
  en: >-
    This fern produces two kinds of frond. The sterile ones lie in an evergreen rosette, glossy
    dark green and divided like a comb into entire segments. In their centre longer, deciduous
    fertile fronds stand stiffly erect. Their very narrow, widely spaced pinnae are wholly covered
    beneath by two long sori.
facts:
  de: >-
    Die Sporenwedel sehen aus wie eine Wirbelsäule mit Rippen. Die Art braucht viel Niederschlag
    und zeigt stark sauren, feuchten Boden in Tannen- und Fichtenwäldern an, oft an Wegböschungen.
  en: >-
    The fertile fronds look like a backbone with ribs. The species needs high rainfall and indicates
    strongly acid, moist soil in fir and spruce forests, often along the banks of tracks.
traits:
  plant_group: [fern]
  growth_form: [tuft]
  leaf_arrangement: [basal]
  leaf_persistence: [evergreen]
  frond_division: [once_pinnate, lobed]
  frond_outline: [lanceolate]
  stalk_scales: [sparse]
  sori: [linear]
  habitat: [forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [shade, half_shade]
