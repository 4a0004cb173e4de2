id: 3
scientific_name: Acer opalus
author: Mill.
synonyms: [Acer opulifolium]
common_names:
  de: Schneeballblättriger Ahorn
  de_ch: Schneeballblättriger Ahorn
  en: Italian Maple
levels: [L3]
height_cm: [500, 1800]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter mit drei bis fünf kurzen, stumpf gezähnten Lappen
    en: Leaves with three to five short, bluntly toothed lobes
  - organ: flower
    de: Hellgelbe Blüten in schlaff hängenden Büscheln
    en: Pale yellow flowers in limply hanging clusters
morphology:
  de: >-
    Der mittelgroße Baum hat spitze, hellbraune Knospen und im Alter eine schuppige Borke. Seine
    gegenständigen, derben Blätter sind nur seicht gelappt, stumpf gezähnt und unterseits graugrün;
    Milchsaft fehlt. Die blassgelben Blüten hängen kurz vor oder mit dem Laub an langen, kahlen
    Stielen. Die Fruchtflügel bilden einen spitzen bis rechten Winkel.
  en: >-
    This medium-sized tree has pointed, light brown buds and scaly bark in old age. Its opposite,
    firm leaves are only shallowly lobed, bluntly toothed and grey-green beneath, without milky
    sap. The pale yellow flowers hang on long, hairless stalks shortly before or with the foliage.
    The fruit wings form an acute to right angle.
facts:
  de: >-
    Die westmediterrane Art folgt den warmen Kalkhängen des Jura und des Rhonetals und erreicht
    Deutschland nur bei Grenzach am Hochrhein. Im noch kahlen Frühlingswald fallen ihre gelben
    Kronen von Weitem auf.
  en: >-
    This western Mediterranean species follows the warm limestone slopes of the Jura and the Rhône
    valley and reaches Germany only at Grenzach on the Rhine. Its yellow crowns stand out from
    afar in the still bare spring woods.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [tassel, bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [monoecious, bisexual]
  flowering_stage: [before_leaves, with_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [round]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like]
  leaf_margin: [crenate, toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [scaly]
  bud_color: [brown]
  fruit_type: [samara]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [half_shade]
