id: 289
scientific_name: Festuca arundinacea
author: Schreb.
synonyms: [Lolium arundinaceum, Schedonorus arundinaceus]
common_names:
  de: Rohr-Schwingel
  de_ch: Rohr-Schwingel
  en: Tall Fescue
levels: [L3, SILVER]
height_cm: [60, 180]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter derb, stark gerieft, Öhrchen bewimpert
    en: Leaves tough, strongly ribbed, auricles fringed
  - organ: flower
    de: Kürzerer unterster Rispenast mit mindestens vier Ährchen
    en: Shorter lowest panicle branch with four or more spikelets
morphology:
  de: >-
    Grobes Gras in großen Horsten mit steifen, bis über 10 mm breiten, oberseits rauen Blättern.
    Die Öhrchen tragen einzelne kurze Wimpern. Die große, etwas überhängende Rispe bleibt nach
    der Blüte ausgebreitet; ihre paarigen Äste sind beide reich mit länglichen, unbegrannten oder
    kurz begrannten Ährchen besetzt.
  en: >-
    A coarse grass in large tussocks, with stiff leaves that are rough above and up to 10 mm wide
    or more. The auricles bear a few short hairs. The large, slightly nodding panicle stays open
    after flowering; both branches of each pair carry many oblong, awnless or short-awned spikelets.
facts:
  de: >-
    Der Tiefwurzler zeigt verdichtete, wechselfeuchte Böden an und erträgt Nässe ebenso wie Dürre.
    Das Vieh verschmäht die harten Blätter. Die Wimpern der Öhrchen sucht man am besten an jungen
    Trieben.
  en: >-
    Deep-rooted, it indicates compacted, seasonally wet soil and endures both flooding and drought.
    Livestock spurn the hard leaves. The hairs on the auricles are best sought on young shoots.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [coarse_tussock]
  life_span: [perennial]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [none, short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm, over_10_mm]
  ligule: [very_short, medium]
  auricles: [present]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow, wetland, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
