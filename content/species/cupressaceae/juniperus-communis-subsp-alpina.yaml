id: 390
scientific_name: Juniperus communis subsp. alpina
author: Čelak.
synonyms: [Juniperus communis subsp. nana, Juniperus nana, Juniperus sibirica]
common_names:
  de: Zwerg-Wacholder
  de_ch: Zwerg-Wacholder
  en: Dwarf Juniper
levels: [L3]
height_cm: [20, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Das ätherische Öl reizt die Nieren. Verwechslungsgefahr mit dem ebenfalls niederliegenden,
    sehr giftigen Sadebaum, der Schuppenblätter hat.
  en: >-
    The essential oil irritates the kidneys. It can be confused with the equally prostrate, highly
    poisonous Savin, which has scale leaves.
key_features:
  - organ: habit
    de: Niederliegender, dichter Teppichstrauch der Hochlagen
    en: Prostrate, dense carpeting shrub of high altitudes
  - organ: leaf
    de: Nadeln zu dritt, kurz, einwärts gekrümmt, kaum stechend
    en: Needles in threes, short, incurved, scarcely prickly
morphology:
  de: >-
    Die knorrigen Äste schmiegen sich an Boden und Felsblöcke. Die Nadelquirle folgen so dicht
    aufeinander, dass sie sich dachziegelig decken. Jede der 4–10 mm langen, kahnförmigen Nadeln
    ist plötzlich zugespitzt und trägt oberseits ein breites weißes Band. Weibliche Sträucher
    bilden blau bereifte Beerenzapfen.
  en: >-
    The gnarled branches hug the ground and boulders. The whorls of needles follow one another
    so closely that they overlap like tiles. Each boat-shaped needle, 4–10 mm long, is abruptly
    pointed and has a broad white band on its upper side. Female bushes produce berry-like cones
    with a blue bloom.
facts:
  de: >-
    Er prägt sonnige, früh ausapernde Zwergstrauchheiden, oft zusammen mit der Bärentraube, während
    die Alpenrose schneereiche Schattenhänge besetzt. Mit Funden über 3500 m steigt er höher als
    jedes andere Nadelgehölz der Alpen.
  en: >-
    It dominates sunny dwarf-shrub heaths that thaw early, often with Bearberry, while Alpenrose
    takes the snowy, shaded slopes. With records above 3500 m, it climbs higher than any other
    conifer in the Alps.
traits:
  plant_group: [conifer]
  growth_form: [dwarf_shrub, creeping]
  scent: [resinous]
  flower_sex: [dioecious]
  leaf_arrangement: [whorled]
  leaf_shape: [needle]
  leaf_tip: [pointed]
  leaf_color: [blue_green]
  leaf_persistence: [evergreen]
  needle_grouping: [threes]
  needle_stripes: [above]
  fruit_type: [berry_cone]
  fruit_color: [blue]
  habitat: [heath, alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [acidic, neutral]
  light: [sun]
