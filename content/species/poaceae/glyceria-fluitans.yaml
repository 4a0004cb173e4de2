id: 338
scientific_name: Glyceria fluitans
author: (L.) R. Br.
synonyms: []
common_names:
  de: Flutender Schwaden
  de_ch: Flutendes Süssgras
  en: Floating Sweet-grass
levels: [BRONZE, SILVER]
height_cm: [40, 120]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Lange, schmale Rispe mit stielrunden, grannenlosen Ährchen
    en: Long, narrow panicle of cylindrical, awnless spikelets
  - organ: habit
    de: Triebe kriechend, Blätter oft auf dem Wasser liegend
    en: Shoots creeping, leaves often lying on the water
morphology:
  de: >-
    Schlaffes Ufergras mit liegenden, wurzelnden Trieben und zusammengedrückten, geschlossenen
    Scheiden. Die jung gefalteten Blätter enden in einer Kahnspitze, das Blatthäutchen ist lang.
    Die bis 50 cm lange Rispe ist einseitswendig und wenigästig. Ihre Ährchen messen 2–3 cm; die
    siebennervigen, etwas spitzen Deckspelzen sind 6–7 mm lang.
  en: >-
    A limp waterside grass with prostrate, rooting shoots and flattened, closed sheaths. The leaves,
    folded when young, end in a boat-shaped tip, and the ligule is long. The one-sided, few-branched
    panicle reaches 50 cm. Its spikelets measure 2–3 cm, with rather pointed, seven-veined lemmas
    6–7 mm long.
facts:
  de: >-
    In Gräben, Bächen und Tümpeln bildet die Art schwimmende Decken, an deren Blätter Molche ihre
    Eier heften. Luftkanäle versorgen die untergetauchten Teile. Fluitans bedeutet flutend.
  en: >-
    In ditches, streams and ponds it forms floating rafts, and newts fold their eggs into its
    leaves. Air channels supply the submerged parts. Fluitans is Latin for floating.
traits:
  plant_group: [grass]
  growth_form: [ascending, creeping, floating]
  graminoid_habit: [soft_arching]
  life_span: [perennial]
  runners: [above_ground]
  flower_color: [green]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [keeled, flat]
  blade_width: [5_to_10_mm]
  ligule: [long]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [flattened, round]
  fruit_type: [grain]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [acidic, neutral]
  light: [sun, half_shade]
