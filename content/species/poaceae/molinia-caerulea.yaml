id: 478
scientific_name: Molinia caerulea
author: (L.) Moench
synonyms: []
common_names:
  de: Gewöhnliches Pfeifengras
  de_ch: Blaues Pfeifengras
  en: Purple Moor-grass
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Halm scheinbar knotenlos, am Grund zwiebelig verdickt
    en: Culm seemingly without nodes, swollen at the base
  - organ: leaf
    de: Haarkranz statt Blatthäutchen
    en: Ring of hairs in place of a ligule
  - organ: flower
    de: Schmale, blauviolette Rispe
    en: Narrow, bluish-purple panicle
morphology:
  de: >-
    Horstgras mit steifen Halmen, deren Knoten alle dicht über dem Boden zusammengedrängt sind.
    Die flachen, 3–8 mm breiten Blätter sind bläulich grün und zerstreut behaart. Die schmale,
    oft unterbrochene Rispe trägt schieferblaue, grannenlose Ährchen mit zwei bis fünf Blüten;
    Staubbeutel und Narben sind dunkelviolett.
  en: >-
    A tussock grass with stiff culms whose nodes are all crowded just above the ground. The flat
    leaves, 3–8 mm wide, are bluish green with scattered hairs. The narrow, often interrupted
    panicle bears slate-blue, awnless spikelets of two to five florets; the anthers and stigmas
    are dark purple.
facts:
  de: >-
    Das Leitgras der Streuwiesen zieht seine Nährstoffe vor der Herbstmahd in den Halmgrund zurück
    und färbt sich dabei goldorange. Mit den knotenlosen Halmen reinigte man früher lange Tabakspfeifen.
  en: >-
    The leading grass of litter meadows withdraws its nutrients into the culm base before the
    autumn cut, turning golden orange as it does. The nodeless stalks once served to clean long
    tobacco pipes.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [coarse_tussock]
  life_span: [perennial]
  runners: [none]
  flower_color: [purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle]
  spikelet_florets: [two_or_three, four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [sparse]
  leaf_color: [blue_green, green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  ligule: [hairs]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [wetland, bog, heath]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [acidic, neutral, calcareous]
  light: [sun, half_shade]
