id: 350
scientific_name: Helictotrichon pubescens
author: (Huds.) Pilg.
synonyms: [Avenula pubescens, Avena pubescens]
common_names:
  de: Flaumiger Wiesenhafer
  de_ch: Flaum-Wiesenhafer
  en: Downy Oat-grass
levels: [L2, L3, SILVER]
height_cm: [30, 120]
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
    de: Silbrige Ährchen mit zwei bis drei geknieten Grannen
    en: Silvery spikelets with two or three bent awns
  - organ: leaf
    de: Untere Scheiden und Blätter abstehend weichhaarig
    en: Lower sheaths and leaves with soft, spreading hairs
morphology:
  de: >-
    Lockere Horste mit stumpfen, flaumig behaarten Blättern, die oberseits eine Doppelrille zeigen.
    Das obere Blatthäutchen ist spitz und 4–6 mm lang. Die schmale, aufrechte Rispe trägt 12–20
    mm lange, silbrig und violett gescheckte Ährchen. Deren Achse ist lang weiß behaart, und jede
    Blüte hat eine gekniete Granne.
  en: >-
    Loose tufts of blunt, downy leaves with a double groove above. The upper ligule is pointed
    and 4–6 mm long. The narrow, erect panicle bears spikelets 12–20 mm long, mottled silver and
    purple. Their axis has long white hairs, and each floret carries a bent awn.
facts:
  de: >-
    Das Gras vermittelt zwischen Fettwiese und Halbtrockenrasen und weicht starker Düngung. Zum
    Merken zählt man Grannen: Der Glatthafer hat meist eine je Ährchen, der Flaumhafer mindestens
    zwei.
  en: >-
    It bridges fertile meadow and semi-dry grassland and retreats under heavy manuring. Count
    the awns to remember it: False Oat-grass usually has one per spikelet, this species at least
    two.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle, narrow_panicle]
  spikelet_florets: [two_or_three]
  spikelet_length: [over_10_mm]
  awn: [bent]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [soft]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  ligule: [long]
  auricles: [absent]
  sheath_hairs: [hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
