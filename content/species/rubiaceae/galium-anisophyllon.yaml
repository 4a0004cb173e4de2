id: 305
scientific_name: Galium anisophyllon
author: Vill.
synonyms: []
common_names:
  de: Ungleichblättriges Labkraut
  de_ch: Alpen-Labkraut
  en: Alpine Bedstraw
levels: [L3]
height_cm: [5, 20]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Niedrige, dichte Rasen in Gebirgslagen
    en: Low, dense tufts in the mountains
  - organ: leaf
    de: Blätter zu sieben bis neun, oft ungleich, mit Grannenspitze
    en: Leaves seven to nine per whorl, often unequal, bristle-tipped
  - organ: flower
    de: Blüten gelblich weiß, in Doldenrispen
    en: Flowers creamy white, in flat-topped panicles
morphology:
  de: >-
    Die zahlreichen dünnen, vierkantigen Stängel sind glatt und meist kahl. Ihre 5–15 mm langen
    Blätter sind im vorderen Drittel am breitesten; der Rand ist glatt oder trägt rückwärts gerichtete
    Börstchen. Die bis 4 mm breiten Blüten haben spitze, aber unbegrannte Zipfel. Die Früchte
    sind fast glatt.
  en: >-
    The many thin, square stems are smooth and usually hairless. Their leaves, 5–15 mm long, are
    widest in the outer third; the margin is smooth or has tiny backward-pointing bristles. The
    flowers, up to 4 mm across, have pointed but awnless lobes. The fruits are almost smooth.
facts:
  de: >-
    Es ist das häufigste Labkraut der Alpweiden, Blaugrashalden und ruhenden Schuttfluren und
    umfasst Sippen mit verschiedenen Chromosomenzahlen. Der griechische Artname bedeutet ungleichblättrig
    und meint die Blätter eines einzelnen Quirls.
  en: >-
    The commonest bedstraw of alpine pastures, blue moor-grass slopes and settled scree, it includes
    races with different chromosome numbers. The Greek epithet means unequal-leaved and refers
    to the leaves within a single whorl.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [corymb, panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [alpine_grassland, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
