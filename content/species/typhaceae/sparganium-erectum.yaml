id: 718
scientific_name: Sparganium erectum
author: L.
synonyms: [Sparganium ramosum]
common_names:
  de: Ästiger Igelkolben
  de_ch: Ästiger Igelkolben
  en: Branched Bur-reed
levels: [SILVER]
height_cm: [30, 150]
flowering_months: [6, 8]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Stachelige Fruchtkugeln an verzweigtem Stängel
    en: Spiky fruiting balls on a branched stem
  - organ: leaf
    de: Blätter steif aufrecht, unten dreikantig
    en: Leaves stiffly upright, three-sided below
morphology:
  de: >-
    Uferpflanze mit Ausläufern und schwammigen, gekielten, 1–2 cm breiten Blättern, die den Blütenstand
    überragen. Dessen zickzackförmige Äste tragen unten wenige große weibliche, oben viele kleine
    männliche Kugelköpfe. Die Blütenhülle besteht nur aus Schüppchen. Die geschnäbelten Früchte
    bilden grüne, später braune Kugeln von etwa 2 cm.
  en: >-
    A waterside plant with runners and spongy, keeled leaves 1–2 cm wide that overtop the inflorescence.
    Its zigzag branches carry a few large female globes below and many small male ones above.
    The perianth consists only of tiny scales. The beaked fruits form green, later brown balls
    about 2 cm across.
facts:
  de: >-
    Die windblütige Art wurzelt im Schlamm nährstoffreicher Gräben und Teiche. Ihre igelartigen
    Köpfe zerfallen im Herbst in Einzelfrüchte, die dank eines Schwammgewebes monatelang auf dem
    Wasser treiben.
  en: >-
    This wind-pollinated plant roots in the mud of nutrient-rich ditches and ponds. In autumn
    its bur-like heads break up into single fruits, whose spongy tissue keeps them afloat for
    months.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, white]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [head, panicle]
  inflorescence_outline: [ball, spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [monoecious]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
