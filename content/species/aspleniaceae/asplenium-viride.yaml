id: 77
scientific_name: Asplenium viride
author: Huds.
synonyms: [Asplenium trichomanes-ramosum]
common_names:
  de: Grünstieliger Streifenfarn
  de_ch: Grünstieliger Streifenfarn
  en: Green Spleenwort
levels: [L3]
height_cm: [5, 20]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Spindel grün, nur der Stielgrund braun
    en: Rachis green, only the base of the stalk brown
  - organ: leaf
    de: Wedel einfach gefiedert, Fiedern rundlich und deutlich gekerbt
    en: Fronds once pinnate, pinnae rounded and distinctly crenate
morphology:
  de: >-
    Zierlicher Farn mit hellgrünen, weichen, schmal linealischen Wedeln. Der Stiel ist nur ganz
    unten rotbraun, sonst wie die rinnige, ungeflügelte Spindel grün. Die rundlich rautenförmigen,
    kurz gestielten Fiedern sind deutlich gekerbt und welken zusammen mit der Spindel. Die kurzen,
    strichförmigen Sori liegen nahe am Mittelnerv.
  en: >-
    A dainty fern with light green, soft, narrowly linear fronds. The stalk is red-brown only
    at the very bottom and otherwise green, like the grooved, unwinged rachis. The roundly diamond-shaped,
    short-stalked pinnae are distinctly crenate and wither together with the rachis. Short, linear
    sori lie close to the midvein.
facts:
  de: >-
    Er braucht es kühler und feuchter als sein braunstieliger Verwandter und löst ihn mit zunehmender
    Höhe ab. Schattige Kalkfelsen und moosige Blockhalden der Bergwälder sind sein Lebensraum.
  en: >-
    It needs cooler, moister conditions than its dark-stalked relative and replaces it with increasing
    altitude. Shady limestone rocks and mossy boulder slopes in mountain woods are its home.
traits:
  plant_group: [fern]
  growth_form: [tuft]
  leaf_arrangement: [basal]
  leaf_persistence: [evergreen]
  frond_division: [once_pinnate]
  frond_outline: [linear]
  stalk_scales: [sparse]
  sori: [linear]
  habitat: [rock]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous]
  light: [half_shade, shade]
