id: 476
scientific_name: Minuartia verna
author: (L.) Hiern
synonyms: [Sabulina verna]
common_names:
  de: Frühlings-Miere
  de_ch: Frühlings-Miere
  en: Spring Sandwort
levels: [L3]
height_cm: [5, 15]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter pfriemlich, dreinervig, in lockeren Polstern
    en: Leaves awl-shaped, three-veined, in loose cushions
  - organ: flower
    de: Weiße Sternblüten, Kronblätter ungeteilt, Staubbeutel rötlich
    en: Starry white flowers, petals undivided, anthers reddish
morphology:
  de: >-
    Zierliche, polsterig wachsende Staude mit fädlichen, oben oft drüsigen Stängeln. Die pfriemlichen
    Blätter werden etwa einen Zentimeter lang und zeigen unterseits drei Nerven. Die weißen, ganzrandigen
    Kronblätter sind so lang wie die spitzen, dreinervigen Kelchblätter oder etwas länger. Drei
    Griffel und eine dreiklappige Kapsel kennzeichnen die Gattung.
  en: >-
    A dainty, cushion-forming perennial with thread-like stems, often glandular above. The awl-shaped
    leaves are about a centimetre long and show three veins beneath. The white, entire petals
    equal or slightly exceed the pointed, three-veined sepals. Three styles and a three-valved
    capsule mark the genus.
facts:
  de: >-
    Außer in steinigen Alpenrasen wächst sie auf zink- und bleihaltigen Bergbauhalden, etwa im
    Harz. Dort erträgt sie als Galmeipflanze Schwermetalle, an denen ihre Konkurrenten zugrunde
    gehen.
  en: >-
    Besides stony alpine turf, it grows on mine spoil rich in zinc and lead, for example in the
    Harz. There it tolerates heavy metals that kill its competitors, hence the old name leadwort.
traits:
  plant_group: [herb]
  growth_form: [cushion, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, needle]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular, hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, scree, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
