id: 140
scientific_name: Carex caryophyllea
author: Latourr.
synonyms: [Carex verna]
common_names:
  de: Frühlings-Segge
  de_ch: Frühlings-Segge
  en: Spring-sedge
levels: [L1, L2, L3, SILVER]
height_cm: [5, 30]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Keulige männliche Ähre dicht über kurzen weiblichen
    en: Club-shaped male spike just above short female ones
  - organ: fruit
    de: Schläuche kurz behaart, Spelzen rostbraun
    en: Utricles downy, glumes rusty brown
  - organ: habit
    de: Niedrig, mit kurzen Ausläufern
    en: Low-growing, with short rhizomes
morphology:
  de: >-
    Kleine, lockerrasige Segge mit steifen, oft zurückgebogenen, 2–3 mm breiten Blättern. Der
    stumpf dreikantige Stängel trägt eine keulenförmige männliche und ein bis drei genäherte,
    länglich eiförmige weibliche Ähren. Das unterste Hüllblatt hat eine kurze Scheide. Die Spelzen
    sind grün gekielt, die flaumigen Schläuche dreinarbig.
  en: >-
    A small, loosely creeping sedge with stiff, often recurved leaves 2–3 mm wide. The bluntly
    triangular stem carries one club-shaped male spike and one to three oblong-ovoid female spikes
    close below. The lowest bract has a short sheath. The glumes have a green keel, and the downy
    utricles three stigmas.
facts:
  de: >-
    Im noch winterbraunen Magerrasen leuchten ihre gelben Staubbeutel wie kleine Pinsel. Wenige
    Wochen später ist die Pflanze zwischen den Gräsern kaum mehr zu finden. Ameisen verbreiten
    die Früchte.
  en: >-
    In poor grassland still brown from winter its yellow anthers shine like little brushes. A
    few weeks later the plant can hardly be found among the grasses. Ants disperse the fruits.
traits:
  plant_group: [sedge]
  growth_form: [upright, tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown, green]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [short_cylindrical]
  glume_color: [brown]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairy]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
