id: 155
scientific_name: Carex pallescens
author: L.
synonyms: []
common_names:
  de: Bleich-Segge
  de_ch: Bleich-Segge
  en: Pale Sedge
levels: [L2, L3, SILVER]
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
  - organ: fruit
    de: Schläuche bleichgrün, glänzend, schnabellos
    en: Utricles pale green, glossy, beakless
  - organ: leaf
    de: Scheiden behaart, unterstes Hüllblatt am Grund quer gewellt
    en: Sheaths hairy, lowest bract crimped at the base
morphology:
  de: >-
    Hellgrüne Horste mit scharf dreikantigen Stängeln und zerstreut behaarten, 2–4 mm breiten
    Blättern. Eine kleine männliche Ähre steht dicht über zwei bis drei gestielten, länglich eiförmigen
    weiblichen, die zuletzt etwas nicken. Das laubige Hüllblatt überragt sie. Weißliche Spelzen
    begleiten die abgerundeten, dreinarbigen Schläuche.
  en: >-
    Light green tufts with sharply triangular stems and sparsely hairy leaves 2–4 mm wide. A small
    male spike stands just above two or three stalked, oblong-ovoid female ones, which finally
    nod a little. The leafy bract overtops them. Whitish glumes accompany the rounded utricles,
    which have three stigmas.
facts:
  de: >-
    Die Art wächst auf entkalkten Lehmböden in Borstgrasrasen und an Waldwegen. Pallescens heißt
    erbleichend: Ihr fehlen die dunklen Spelzen, die so viele andere Seggen gescheckt erscheinen
    lassen.
  en: >-
    It grows on leached loam in Mat-grass swards and along woodland rides. Pallescens means turning
    pale, for it lacks the dark glumes that give so many other sedges a chequered look.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright, drooping]
  female_spike_shape: [short_cylindrical]
  glume_color: [pale]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [sparse]
  leaf_color: [yellow_green, green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [meadow, heath, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic, neutral]
  light: [sun, half_shade]
