id: 157
scientific_name: Carex paniculata
author: L.
synonyms: []
common_names:
  de: Rispen-Segge
  de_ch: Rispen-Segge
  en: Greater Tussock-sedge
levels: [SILVER]
height_cm: [40, 120]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Viele kleine Ähren in verzweigter, hellbrauner Rispe
    en: Many small spikes in a branched, light brown panicle
  - organ: habit
    de: Große Bulte mit braunen, nicht zerfasernden Scheiden
    en: Large tussocks with brown sheaths that do not fray
morphology:
  de: >-
    Stattliche Horste mit sehr rauen, dreikantigen Stängeln und steifen, 3–6 mm breiten Blättern.
    Die Grundscheiden glänzen dunkelbraun. Der bis 10 cm lange Blütenstand hat abstehende Äste
    mit zahlreichen gleichartigen Ähren. Breite Hautränder lassen die Spelzen silbrig schimmern;
    die zweinarbigen Schläuche tragen einen gesägten Schnabel.
  en: >-
    Imposing tussocks with very rough, triangular stems and stiff leaves 3–6 mm wide. The basal
    sheaths are a glossy dark brown. The inflorescence, up to 10 cm long, has spreading branches
    with many similar spikes. Broad papery margins give the glumes a silvery sheen; the utricles
    have two stigmas and a saw-edged beak.
facts:
  de: >-
    Die Art zeigt basenreiches Quell- und Sickerwasser an. Ihre Bulte wachsen über Jahrzehnte
    aus alten Wurzeln und Blattresten empor und bieten Farnen und Erlenkeimlingen einen trockenen
    Platz.
  en: >-
    It indicates base-rich spring and seepage water. Its tussocks build up over decades from old
    roots and leaf remains, offering ferns and alder seedlings a dry perch above the swamp.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [coarse_tussock]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [candle, spray]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [branched]
  stigma_count: [two]
  glume_color: [brown]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [keeled]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [wetland, water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
