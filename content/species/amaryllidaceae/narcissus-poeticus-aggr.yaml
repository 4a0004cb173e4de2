id: 483
scientific_name: Narcissus poeticus aggr.
author: null
synonyms: []
common_names:
  de: Weiße Narzisse
  de_ch: Weisse Narzisse
  en: Pheasant's-eye Daffodil
levels: [L3]
height_cm: [20, 50]
flowering_months: [4, 6]
red_list:
  ch: DD
  de: '*'
origin:
  ch: A
  de: N
is_toxic: true
warning:
  de: Alle Teile sind giftig, besonders die Zwiebel; der Saft reizt die Haut.
  en: All parts are poisonous, especially the bulb; the sap irritates the skin.
key_features:
  - organ: flower
    de: Weißer Stern mit kurzer, gelber, rot gesäumter Nebenkrone
    en: White star with a short, yellow, red-rimmed corona
  - organ: leaf
    de: Blätter linealisch, graugrün
    en: Leaves linear, grey-green
morphology:
  de: >-
    Zwiebelpflanze mit meist vier flachen, 5–10 mm breiten Blättern und zusammengedrücktem Schaft.
    Aus einem häutigen Hochblatt tritt eine einzelne, stark duftende, 4–6 cm breite Blüte. Ihre
    lange, enge Röhre endet in sechs ausgebreiteten weißen Zipfeln und einer nur 2–3 mm hohen,
    schüsselförmigen Nebenkrone mit krausem Rand.
  en: >-
    A bulbous plant, usually with four flat leaves 5–10 mm wide and a compressed scape. A single,
    strongly scented flower 4–6 cm across emerges from a papery spathe. Its long, narrow tube
    ends in six spreading white lobes and a bowl-shaped, frilled corona only 2–3 mm high.
facts:
  de: >-
    Die Wildsippe Narcissus radiiflorus färbt Bergwiesen über Montreux so weiß, dass man vom Maischnee
    spricht. Das Vieh meidet sie, frühe Mahd und Düngung lassen sie jedoch verschwinden. Bestäuber
    sind langrüsselige Falter.
  en: >-
    The wild segregate Narcissus radiiflorus turns the meadows above Montreux so white that people
    speak of May snow. Cattle avoid it, but early mowing and fertiliser drive it out. Long-tongued
    moths pollinate it.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [salver]
  petal_count: [six]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [flattened]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg, three_sided]
  fruit_appendage: [none]
  habitat: [meadow]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
