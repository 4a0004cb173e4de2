id: 165
scientific_name: Carex vesicaria
author: L.
synonyms: []
common_names:
  de: Blasen-Segge
  de_ch: Blasen-Segge
  en: Bladder-sedge
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Schläuche aufgeblasen, allmählich geschnäbelt, schräg aufrecht
    en: Utricles inflated, tapering into the beak, ascending
  - organ: stem
    de: Stängel scharf dreikantig, Blätter hellgrün
    en: Stem sharply triangular, leaves bright green
morphology:
  de: >-
    Lockerrasige Großsegge mit oben rauem Stängel, flachen, 4–7 mm breiten Blättern und roten,
    netzfaserigen Grundscheiden. Auf zwei bis drei männliche Ähren folgen ebenso viele dicke,
    walzliche weibliche, deren unterste etwas nicken kann. Die glänzend gelbgrünen, ei-kegelförmigen
    Schläuche werden 6–8 mm lang.
  en: >-
    A tall, loosely creeping sedge with a stem that is rough above, flat leaves 4–7 mm wide and
    red basal sheaths fraying into a network. Two or three male spikes are followed by as many
    thick, cylindrical female ones, the lowest sometimes nodding. The glossy, yellowish-green,
    conical utricles reach 6–8 mm.
facts:
  de: >-
    Sie besiedelt zeitweise überflutete Senken und Teichufer, die nährstoffreicher sind als die
    Wuchsorte der Schnabel-Segge. Vesica ist die Blase; die Hülle dient der Frucht als Schwimmkörper.
  en: >-
    It occupies periodically flooded hollows and pond margins that are richer than the haunts
    of Bottle Sedge. Vesica is Latin for bladder, and the envelope serves the fruit as a float.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [reed_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, yellow]
  inflorescence_outline: [candle]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [upright]
  female_spike_shape: [long_cylindrical]
  glume_color: [brown]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
  blade_form: [flat, keeled]
  blade_width: [5_to_10_mm, 2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [long]
  utricle_hairs: [hairless]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun]
