id: 104
scientific_name: Briza media
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Zittergras
  de_ch: Mittleres Zittergras
  en: Quaking-grass
levels: [L1, L2, L3, SILVER]
height_cm: [20, 50]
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
    de: Herzförmige Ährchen an haardünnen Stielen hängend
    en: Heart-shaped spikelets dangling on hair-thin stalks
  - organ: leaf
    de: Blätter kahl, Blatthäutchen kurz und gestutzt
    en: Leaves hairless, ligule short and truncate
morphology:
  de: >-
    Zierliches, lockerrasiges Gras mit kurzen Ausläufern und wenigen, am Rand rauen Blättern.
    Die Rispe ist weit ausgebreitet. An ihren geschlängelten Ästen pendeln rundlich herzförmige,
    seitlich abgeflachte Ährchen von 4–7 mm. Die bauchigen, grannenlosen Spelzen glänzen oft violett
    und sind weißhäutig gesäumt.
  en: >-
    A dainty, loosely tufted grass with short rhizomes and a few rough-edged leaves. The panicle
    spreads widely. From its wavy branches swing roundish, heart-shaped, flattened spikelets of
    4–7 mm. The hooded, awnless lemmas are often glossy purple and have a white papery border.
facts:
  de: >-
    Ein verlässlicher Magerkeitszeiger, der bei Düngung rasch verschwindet: Wo er wächst, lohnt
    die Suche nach weiteren Arten. Die Ährchen zittern beim geringsten Wind, daher der Name.
  en: >-
    A reliable sign of poor soil that soon vanishes when fertiliser is spread, so where it grows
    it pays to look for other species. The spikelets tremble in the lightest wind.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [purple, green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
