id: 106
scientific_name: Bromus hordeaceus
author: L.
synonyms: [Bromus mollis]
common_names:
  de: Flaum-Trespe
  de_ch: Gersten-Trespe
  en: Soft-brome
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Ährchen dick, eiförmig, weichhaarig und begrannt
    en: Spikelets plump, ovoid, softly hairy and awned
  - organ: leaf
    de: Scheiden geschlossen und samtig behaart
    en: Sheaths closed and velvety
morphology:
  de: >-
    Graugrünes, fast überall weich behaartes Gras, das einzeln oder in kleinen Büscheln wächst.
    Die kurzästige Rispe steht aufrecht und zieht sich nach der Blüte zusammen. Ihre prallen,
    12–22 mm langen Ährchen verschmälern sich zur Spitze; die breiten, dachziegeligen Deckspelzen
    tragen eine gerade Granne.
  en: >-
    A grey-green grass, softly hairy almost throughout, growing singly or in small tufts. The
    short-branched panicle is erect and contracts after flowering. Its plump spikelets, 12–22
    mm long, narrow towards the tip, and the broad, overlapping lemmas each carry a straight awn.
facts:
  de: >-
    Der kurzlebige Lückenfüller reift schon vor dem ersten Heuschnitt und fällt dann durch frühes
    Vergilben auf. Häufung zeigt eine gestörte Grasnarbe an. Hordeaceus bedeutet gerstenartig.
  en: >-
    This short-lived gap filler ripens before the first hay cut and then stands out by yellowing
    early. Large numbers point to a damaged sward. Hordeaceus means barley-like.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [annual]
  runners: [none]
  flower_color: [green]
  inflorescence_outline: [bunch, spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [soft]
  leaf_color: [gray, green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
