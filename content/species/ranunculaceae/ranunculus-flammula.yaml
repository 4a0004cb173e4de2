id: 605
scientific_name: Ranunculus flammula
author: L.
synonyms: []
common_names:
  de: Brennender Hahnenfuß
  de_ch: Kleiner Sumpf-Hahnenfuss
  en: Lesser Spearwort
levels: [SILVER]
height_cm: [15, 50]
flowering_months: [5, 9]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Der brennend scharfe Saft ist giftig, auch für Weidetiere.
  en: The burning, acrid sap is poisonous, to grazing animals too.
key_features:
  - organ: leaf
    de: Blätter ungeteilt, lanzettlich, fast ganzrandig
    en: Leaves undivided, lanceolate, almost entire
  - organ: flower
    de: Blüten gelb, unter zwei Zentimeter breit, Stiel gefurcht
    en: Flowers yellow, under two centimetres across, stalk furrowed
morphology:
  de: >-
    Der kahle, oft rötliche Stängel steigt bogig auf und wurzelt nur an den untersten Knoten.
    Alle Blätter sind ungeteilt, die unteren elliptisch und lang gestielt, die oberen schmal lanzettlich
    und sitzend, ganzrandig oder entfernt gezähnelt. Die hellgelben Blüten messen etwa anderthalb
    Zentimeter und stehen auf gefurchten Stielen.
  en: >-
    The hairless, often reddish stem curves upwards and roots only at the lowest nodes. All leaves
    are undivided, the lower elliptic and long-stalked, the upper narrowly lanceolate and sessile,
    entire or distantly toothed. The light yellow flowers are about one and a half centimetres
    wide, on furrowed stalks.
facts:
  de: >-
    Flammula heißt «Flämmchen» und spielt auf die Schärfe des Saftes an. Als Pionier besetzt die
    Art offene, nasse und kalkarme Stellen in Flachmooren, Gräben und Fahrspuren.
  en: >-
    Flammula means 'little flame', alluding to the fiery sap. As a pioneer the species takes over
    bare, wet, lime-poor patches in fens, ditches and wheel ruts.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire, toothed]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [acidic]
  light: [sun]
