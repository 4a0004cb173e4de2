id: 164
scientific_name: Carex sylvatica
author: Huds.
synonyms: []
common_names:
  de: Wald-Segge
  de_ch: Wald-Segge
  en: Wood-sedge
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 70]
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
    de: Dünne, lockere, grüne Ähren an langen Stielen hängend
    en: Thin, loose, green spikes dangling on long stalks
  - organ: fruit
    de: Schläuche kahl, lang geschnäbelt
    en: Utricles hairless, long-beaked
morphology:
  de: >-
    Horstsegge mit weichen, glänzend grünen, 4–8 mm breiten Blättern und glatten, beblätterten,
    oben nickenden Stängeln. Unter einer männlichen Ähre stehen weit entfernt drei bis fünf schlanke
    weibliche von 2–5 cm Länge. Die Spelzen sind bleich mit grünem Kiel, die dreikantigen Schläuche
    haben drei Narben.
  en: >-
    A tufted sedge with soft, shiny green leaves 4–8 mm wide and smooth, leafy stems that nod
    at the top. Below one male spike hang three to five widely spaced, slender female ones 2–5
    cm long. The glumes are pale with a green keel, and the three-sided utricles have three stigmas.
facts:
  de: >-
    Die wohl häufigste Segge unserer Laubwälder zeigt frischen, nährstoffreichen Lehm an. Weil
    sie Bodenverdichtung erträgt und ihre Früchte an Schuhen haften, säumt sie besonders die Waldwege.
  en: >-
    Probably the commonest sedge of our broadleaved woods, it indicates moist, fertile loam. Because
    it tolerates compaction and its fruits travel on muddy boots, it especially lines woodland
    paths.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [tassel]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [drooping]
  female_spike_shape: [loose]
  glume_color: [pale]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [5_to_10_mm, 2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [shade, half_shade]
