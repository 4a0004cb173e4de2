id: 76
scientific_name: Asplenium trichomanes
author: L.
synonyms: []
common_names:
  de: Braunstieliger Streifenfarn
  de_ch: Braunstieliger Streifenfarn
  en: Maidenhair Spleenwort
levels: [L1, L2, L3, SILVER]
height_cm: [5, 30]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stiel und Spindel bis zur Spitze glänzend schwarzbraun
    en: Stalk and rachis glossy blackish brown to the tip
  - organ: leaf
    de: Wedel schmal, einfach gefiedert, Fiedern rundlich
    en: Fronds narrow, once pinnate, pinnae rounded
morphology:
  de: >-
    Die wintergrünen, linealischen Wedel breiten sich in dichten Büscheln aus. An der drahtigen,
    glänzend schwarzbraunen und sehr schmal geflügelten Spindel sitzen fünfzehn bis dreißig Paare
    ovaler, fein gekerbter Fiedern mit strichförmigen Sori. Alte Fiedern fallen einzeln ab, sodass
    die nackten Spindeln noch lange stehen bleiben.
  en: >-
    The evergreen, linear fronds spread in dense tufts. Fifteen to thirty pairs of oval, finely
    crenate pinnae with linear sori sit on the wiry, glossy blackish-brown, very narrowly winged
    rachis. Old pinnae drop off one by one, so that the bare rachises remain standing for a long
    time.
facts:
  de: >-
    Der Artname spielt auf die haarartigen, dunklen Stiele an. Hinter ihm verbergen sich mehrere
    Unterarten: Die häufige tetraploide Sippe wächst an Kalkfelsen und Mauern, die diploide auf
    Silikat.
  en: >-
    The epithet alludes to the dark, hair-like stalks. It covers several subspecies: the common
    tetraploid grows on limestone and walls, while the diploid keeps to siliceous rock.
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
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, shade]
