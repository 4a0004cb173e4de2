id: 564
scientific_name: Potamogeton natans
author: L.
synonyms: []
common_names:
  de: Schwimmendes Laichkraut
  de_ch: Schwimmendes Laichkraut
  en: Broad-leaved Pondweed
levels: [SILVER]
height_cm: [50, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Ledrige, ovale Schwimmblätter mit hellem Gelenk am Stiel
    en: Leathery oval floating leaves with a pale stalk joint
  - organ: flower
    de: Grünliche Ähren aufrecht über dem Wasser
    en: Greenish spikes held upright above the water
morphology:
  de: >-
    Im Grund wurzelnde Wasserpflanze mit langen, runden Stängeln. Die bogennervigen, oft bräunlichen
    Schwimmblätter werden bis 12 cm lang und sind am Grund abgerundet bis schwach herzförmig.
    Die Tauchblätter sind binsenartig schmal und vergehen früh. Auffällig sind lange, häutige
    Nebenblätter. Die dichte Ähre besteht aus unscheinbaren, vierzähligen Blüten.
  en: >-
    A bottom-rooted water plant with long, round stems. The often brownish floating leaves have
    arching veins, reach 12 cm and are rounded to slightly heart-shaped at the base. The submerged
    leaves are narrow and rush-like and decay early. Long papery stipules are conspicuous. The
    dense spike consists of insignificant four-parted flowers.
facts:
  de: >-
    In Teichen und stillen Buchten bieten seine Bestände Fischen und Libellen Platz zur Eiablage,
    daher Laichkraut. Das biegsame Gelenk hält die Spreite auch bei Wellen flach auf dem Wasser.
  en: >-
    In ponds and quiet bays its beds give fish and damselflies a place to lay their eggs. The
    flexible joint keeps each blade flat on the water even in waves. Natans means swimming.
traits:
  plant_group: [herb]
  growth_form: [floating]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green, dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun]
