id: 294
scientific_name: Festuca valesiaca
author: Gaudin
synonyms: []
common_names:
  de: Walliser Schwingel
  de_ch: Walliser Schwingel
  en: Volga Fescue
levels: [L2, L3]
height_cm: [20, 40]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter haarfein, rau, blaugrün bereift
    en: Leaves hair-fine, rough, with a bluish bloom
  - organ: habitat
    de: Dichte Horste in Steppenrasen
    en: Dense tufts in steppe grassland
morphology:
  de: >-
    Dichthorstiges Gras mit abwischbarer, bläulicher Wachsschicht. Die rauen Borstenblätter sind
    nur etwa 0,5 mm dick, haben drei Bastbündel und erscheinen trocken seitlich gefurcht. Ihre
    Scheiden sind bis zum Grund offen. In der schmalen, kurzen Rispe stehen bereifte, 5–6 mm lange
    Ährchen mit kurzen Grannen.
  en: >-
    A densely tufted grass with a bluish wax coating that rubs off. The rough bristle leaves are
    only about 0.5 mm thick, contain three fibre strands and are grooved along the sides when
    dry. Their sheaths are open to the base. The short, narrow panicle has bloomed, short-awned
    spikelets 5–6 mm long.
facts:
  de: >-
    Gaudin beschrieb die Art aus dem Wallis, doch ihr Hauptareal sind die Steppen Osteuropas und
    Asiens. Bei uns lebt sie als Relikt in inneralpinen Tälern und im mitteldeutschen Trockengebiet.
  en: >-
    Gaudin described it from the Valais, but its main range is the steppe of eastern Europe and
    Asia. Here it survives as a relict in inner Alpine valleys and the dry heart of Germany.
traits:
  plant_group: [grass]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [dry_grassland, rock]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
