id: 252
scientific_name: Eleocharis palustris
author: (L.) Roem. & Schult.
synonyms: [Scirpus palustris]
common_names:
  de: Echte Sumpfsimse
  de_ch: Gewöhnliche Sumpfbinse
  en: Common Spike-rush
levels: [SILVER]
height_cm: [10, 60]
flowering_months: [5, 8]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Ein einziges spitzes Ährchen an der Stängelspitze
    en: A single pointed spikelet at the stem tip
  - organ: stem
    de: Stängel rund, Scheiden ganz ohne Spreite
    en: Stem round, sheaths with no blade at all
morphology:
  de: >-
    Aus einem kriechenden Rhizom steigen büschelweise runde, grüne, 1–3 mm dicke Stängel auf,
    die nur am Grund rotbraune, gestutzte Scheiden tragen. Das braune, vielblütige Ährchen ist
    5–20 mm lang. Seine beiden untersten Spelzen umfassen es je zur Hälfte. Die Blüten sind zwittrig
    und haben zwei Narben.
  en: >-
    From a creeping rhizome rise clusters of round green stems 1–3 mm thick, bearing only red-brown,
    truncate sheaths at the base. The brown, many-flowered spikelet is 5–20 mm long. Its two lowest
    glumes each clasp half of it. The flowers are bisexual and have two stigmas.
facts:
  de: >-
    Im Flachwasser von Teichen und Flutmulden bildet die Art niedrige Kleinröhrichte; die Stängel
    übernehmen die Fotosynthese. Der Gattungsname bedeutet Sumpfzierde. Auf der Frucht bleibt
    der Griffelgrund als Hütchen sitzen.
  en: >-
    In the shallows of ponds and flooded hollows it forms miniature reed beds, the stems doing
    all the photosynthesis. The genus name means grace of the marsh. The style base stays on the
    fruit like a cap.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [single]
  stigma_count: [two]
  glume_color: [brown]
  leaf_arrangement: [basal]
  leaf_shape: [scale]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [reduced]
  stem_section: [round]
  fruit_type: [achene]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
