id: 72
scientific_name: Arum maculatum
author: L.
synonyms: []
common_names:
  de: Gefleckter Aronstab
  de_ch: Gemeiner Aronstab
  en: Lords-and-Ladies
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 40]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Alle Teile, auch die roten Beeren, sind stark giftig und reizen Haut und Schleimhäute; junge
    Blätter werden mit Bärlauch, Sauerampfer und Gutem Heinrich verwechselt.
  en: >-
    All parts, including the red berries, are highly poisonous and irritate skin and mucous membranes;
    young leaves get mistaken for Ramsons, Common Sorrel and Good-King-Henry.
key_features:
  - organ: flower
    de: Bleiches, tütenförmiges Hochblatt um einen braunvioletten Kolben
    en: Pale, cowl-shaped bract around a brownish-purple club
  - organ: leaf
    de: Blätter pfeilförmig, netznervig, manchmal gefleckt
    en: Leaves arrow-shaped, net-veined, sometimes spotted
morphology:
  de: >-
    Aus einer Knolle treiben lang gestielte, glänzende, pfeilförmige Blätter mit oder ohne dunkle
    Flecken. Das grünlich weiße Hüllblatt ist unten zu einem Kessel eingeschnürt. Darin trägt
    der Kolben zuunterst weibliche, darüber männliche Blüten und einen Borstenkranz. Im Sommer
    steht nur noch der Fruchtstand mit scharlachroten Beeren.
  en: >-
    A tuber sends up long-stalked, glossy, arrow-shaped leaves with or without dark blotches.
    The greenish-white spathe is constricted below into a chamber. Inside, the spadix bears female
    flowers at the bottom, then male flowers and a ring of bristles. By summer only the spike
    of scarlet berries remains.
facts:
  de: >-
    Der Kolben heizt sich abends stark auf und verströmt Harngeruch. Angelockte Schmetterlingsmücken
    rutschen in den Kessel und kommen erst am nächsten Tag, mit Pollen bepudert, wieder frei.
  en: >-
    In the evening the spadix heats up strongly and gives off a smell of urine. Owl midges drawn
    to it slide into the chamber and are released only the next day, dusted with pollen.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, purple]
  flower_shape: [spathe]
  flower_size: [over_40_mm]
  inflorescence: [spadix]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [one]
  flower_sex: [monoecious]
  leaf_arrangement: [basal]
  leaf_shape: [arrow]
  leaf_division: [simple]
  foliage_type: [arrow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy, spotted]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [berry]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [shade, half_shade]
