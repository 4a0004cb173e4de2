id: 598
scientific_name: Quercus rubra
author: L.
synonyms: []
common_names:
  de: Rot-Eiche
  de_ch: Rot-Eiche
  en: Red Oak
levels: [SILVER]
height_cm: [2000, 3000]
flowering_months: [5, 5]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: true
warning:
  de: Die Eicheln enthalten viel Gerbstoff und sind schwach giftig.
  en: The acorns contain much tannin and are mildly poisonous.
key_features:
  - organ: leaf
    de: Blätter groß, mit spitzen, grannig auslaufenden Lappen
    en: Leaves large, with pointed, bristle-tipped lobes
  - organ: fruit
    de: Breite Eicheln in flachem, tellerartigem Becher
    en: Broad acorns in a shallow, saucer-like cup
morphology:
  de: >-
    Die graue Rinde bleibt lange glatt und reißt später nur flach auf. Die bis über zwanzig Zentimeter
    langen, lang gestielten Blätter sind etwa bis zur Mitte eingebuchtet; jeder Lappen trägt wenige
    Zähne mit Grannenspitze. Im Herbst färben sie sich rot bis rotbraun. Die tonnenförmigen Eicheln
    reifen erst im zweiten Jahr.
  en: >-
    The grey bark long stays smooth and later cracks only shallowly. The long-stalked leaves,
    up to twenty centimetres or more, are cut about halfway, each lobe bearing a few bristle-tipped
    teeth. In autumn they turn red to russet. The barrel-shaped acorns ripen only in their second
    year.
facts:
  de: >-
    Der Forst- und Parkbaum aus dem östlichen Nordamerika wächst schneller als die heimischen
    Eichen. Sein schwer zersetzliches Laub unterdrückt die Krautschicht. Für Weinfässer taugt
    das Holz nicht, weil seine Poren offen bleiben.
  en: >-
    This forestry and park tree from eastern North America grows faster than the native oaks.
    Its slowly rotting litter smothers the ground flora. The wood is useless for wine casks because
    its pores stay open.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four, five, six]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [pinnately_lobed]
  foliage_type: [oak_like]
  leaf_margin: [toothed]
  leaf_length: [over_15_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth, furrowed]
  bud_color: [brown, red]
  fruit_type: [nut]
  fruit_shape: [egg, round]
  fruit_appendage: [husk]
  habitat: [forest]
  altitude: [colline]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic]
  light: [half_shade, sun]
