id: 339
scientific_name: Glyceria maxima
author: (Hartm.) Holmb.
synonyms: [Glyceria aquatica]
common_names:
  de: Wasser-Schwaden
  de_ch: Grosses Süssgras
  en: Reed Sweet-grass
levels: [SILVER]
height_cm: [80, 200]
flowering_months: [6, 8]
red_list:
  ch: VU
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Junge Triebe können Blausäure freisetzen und haben Weidevieh vergiftet.
  en: Young shoots can release hydrogen cyanide and have poisoned grazing cattle.
key_features:
  - organ: leaf
    de: Breite Blätter mit Kahnspitze, Scheiden geschlossen
    en: Broad leaves with boat-shaped tip, sheaths closed
  - organ: flower
    de: Große, allseitswendige Rispe mit vielblütigen, grannenlosen Ährchen
    en: Large, evenly spreading panicle of many-flowered, awnless spikelets
morphology:
  de: >-
    Rohrartiges, hellgrünes Gras mit kräftigem Rhizom und bis 1 cm dicken Halmen. Die 1–2 cm breiten
    Blätter sind gekielt, die Scheiden fein quer geadert; das Blatthäutchen hat eine Mittelspitze.
    Die aufrechte, 20–40 cm lange Rispe ist reich mit 5–10 mm langen, gelbgrünen bis bräunlichen
    Ährchen besetzt.
  en: >-
    A reed-like, bright green grass with a stout rhizome and culms up to 1 cm thick. The keeled
    leaves are 1–2 cm wide, the sheaths finely cross-veined, and the ligule has a central point.
    The erect panicle, 20–40 cm long, is crowded with yellowish-green to brownish spikelets of
    5–10 mm.
facts:
  de: >-
    An sehr nährstoffreichen, schlammigen Ufern mit schwankendem Wasserstand ersetzt die Art das
    Schilf durch eigene, artenarme Röhrichte. In Australien und Nordamerika verstopft sie als
    Neophyt Wasserläufe.
  en: >-
    On very nutrient-rich, muddy banks with changing water levels it replaces Common Reed with
    species-poor beds of its own. In Australia and North America it is an invader that chokes
    waterways.
traits:
  plant_group: [grass]
  growth_form: [upright]
  graminoid_habit: [reed_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, brown]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
  blade_form: [flat, keeled]
  blade_width: [over_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round, flattened]
  fruit_type: [grain]
  habitat: [water, wetland]
  altitude: [colline]
  soil_moisture: [wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
