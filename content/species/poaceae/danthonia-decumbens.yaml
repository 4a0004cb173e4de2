id: 229
scientific_name: Danthonia decumbens
author: (L.) DC.
synonyms: [Sieglingia decumbens]
common_names:
  de: Dreizahn
  de_ch: Dreizahn
  en: Heath-grass
levels: [SILVER]
height_cm: [15, 50]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Haarkranz statt Blatthäutchen, seitlich lange Haarbüschel
    en: Ligule a ring of hairs, with longer side tufts
  - organ: flower
    de: Nur wenige dicke, grannenlose Ährchen
    en: Only a few plump, awnless spikelets
morphology:
  de: >-
    Flache Horste mit niederliegenden bis aufsteigenden Halmen. Die oberseits graugrünen Blätter
    und ihre Scheiden sind locker lang behaart. Der schmale, traubige Blütenstand hat nur vier
    bis zwölf eiförmige, glänzende Ährchen. Ihre langen Hüllspelzen umschließen die Blüten, deren
    Deckspelzen in drei kurzen Zähnen enden.
  en: >-
    Flat tufts with prostrate to ascending culms. The leaves, grey-green above, and their sheaths
    carry scattered long hairs. The narrow, raceme-like inflorescence has only four to twelve
    ovoid, glossy spikelets. Their long glumes enclose the florets, whose lemmas end in three
    short teeth.
facts:
  de: >-
    Das unauffällige Gras zeigt magere, saure Böden in Borstgrasrasen und Heiden an. Seine Blüten
    bestäuben sich meist selbst, ohne sich zu öffnen; Ameisen verschleppen die Früchte.
  en: >-
    This easily missed grass indicates poor, acid soil in Mat-grass swards and heaths. Its florets
    usually pollinate themselves without ever opening, and ants carry off the fruits.
traits:
  plant_group: [grass]
  growth_form: [tuft, ascending]
  graminoid_habit: [low_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [narrow_panicle, raceme]
  spikelet_florets: [four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [none]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [sparse]
  leaf_color: [blue_green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [hairs]
  auricles: [absent]
  sheath_hairs: [hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [heath, dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
