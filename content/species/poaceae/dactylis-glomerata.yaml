id: 226
scientific_name: Dactylis glomerata
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Knaulgras
  de_ch: Wiesen-Knäuelgras
  en: Cock's-foot
levels: [L1, L2, L3, BRONZE, SILVER]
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
    de: Ährchen in dichten Knäueln, unterster Ast abspreizend
    en: Spikelets in dense clumps, lowest branch jutting out
  - organ: stem
    de: Triebe stark abgeflacht, zweischneidig
    en: Shoots strongly flattened, two-edged
morphology:
  de: >-
    Kräftiges, graugrünes Horstgras mit flach gedrückten Trieben, gekielten, rauen Scheiden und
    langem Blatthäutchen. Die im Umriss dreieckige Rispe hat wenige steife, einzeln stehende Äste.
    An deren Ende drängen sich die drei- bis fünfblütigen Ährchen einseitig zusammen; die Deckspelzen
    sind am Kiel bewimpert und grannenspitzig.
  en: >-
    A robust, grey-green tussock grass with flattened shoots, rough keeled sheaths and a long
    ligule. The panicle is triangular in outline, with a few stiff branches borne singly. The
    three- to five-flowered spikelets crowd to one side at their ends; the lemmas are fringed
    on the keel and awn-tipped.
facts:
  de: >-
    Das ertragreiche Futtergras liebt Stickstoff und übersteht Trockenheit gut. Sein Pollen gehört
    zu den wichtigsten Auslösern von Heuschnupfen. Glomerata heißt geknäuelt; der unterste Rispenast
    steht ab wie die Hinterzehe eines Hahns.
  en: >-
    This productive fodder grass loves nitrogen and withstands drought. Its pollen is among the
    chief causes of hay fever. The lowest branch sticks out like the hind toe of a cockerel.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [coarse_tussock]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [bunch, spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [clustered]
  spikelet_florets: [two_or_three, four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  blade_form: [keeled, flat]
  blade_width: [5_to_10_mm]
  ligule: [long]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [flattened]
  fruit_type: [grain]
  habitat: [meadow, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
