id: 138
scientific_name: Carex atrata
author: L.
synonyms: []
common_names:
  de: Trauer-Segge
  de_ch: Trauer-Segge
  en: Black Alpine-sedge
levels: [L3]
height_cm: [15, 50]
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
    de: Drei bis fünf schwarze, gestielte, zuletzt nickende Ähren
    en: Three to five black, stalked, finally nodding spikes
  - organ: flower
    de: Endähre oben weiblich, unten männlich
    en: Top spike female above, male below
morphology:
  de: >-
    Lockere Horste mit 3–8 mm breiten, flachen Blättern und dreikantigem Stängel. Die länglich
    eiförmigen, 1–2 cm langen Ähren stehen genähert, die unteren auf deutlichen Stielen. Nur die
    endständige trägt am Grund männliche Blüten. Schwarze Spelzen decken die gelbbraunen bis dunklen,
    kurz geschnäbelten Schläuche mit drei Narben.
  en: >-
    Loose tufts with flat leaves 3–8 mm wide and a triangular stem. The oblong-ovoid spikes, 1–2
    cm long, stand close together, the lower on distinct stalks. Only the terminal one has male
    flowers, at its base. Black glumes cover the yellow-brown to dark, short-beaked utricles with
    three stigmas.
facts:
  de: >-
    Atrata bedeutet in Trauer gekleidet. Die dunklen Ähren erwärmen sich in der Gebirgssonne rasch.
    Die Art wächst in steinigen Rasen und auf windigen Graten, oft zusammen mit dem Nacktried.
  en: >-
    Atrata means dressed in mourning. The dark spikes warm up quickly in the mountain sun. The
    species grows in stony turf and on windy ridges, often together with Elyna myosuroides.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [drooping, upright]
  female_spike_shape: [short_cylindrical]
  glume_color: [blackish]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
