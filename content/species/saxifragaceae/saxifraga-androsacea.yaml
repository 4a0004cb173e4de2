id: 661
scientific_name: Saxifraga androsacea
author: L.
synonyms: []
common_names:
  de: Mannsschild-Steinbrech
  de_ch: Mannsschild-Steinbrech
  en: Scree Saxifrage
levels: [L3]
height_cm: [2, 10]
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
    de: Blätter spatelig, weich, am Rand lang drüsig bewimpert
    en: Leaves spoon-shaped, soft, fringed with long glandular hairs
  - organ: flower
    de: Ein bis drei weiße Blüten, Kronblätter frei
    en: One to three white flowers, petals free
morphology:
  de: >-
    Die kleinen Rosetten stehen einzeln oder in flachen Rasen. Ihre dunkelgrünen, spateligen Blätter
    sind ganzrandig oder vorn dreizähnig, ohne Kalkgrübchen und am Rand mit langen Drüsenhaaren
    besetzt. Der drüsige, fast blattlose Stängel trägt ein bis drei weiße Blüten, deren abgerundete
    Kronblätter etwa doppelt so lang wie der Kelch sind.
  en: >-
    The small rosettes grow singly or in flat mats. Their dark green, spoon-shaped leaves are
    entire or three-toothed at the tip, lack lime pits and are edged with long glandular hairs.
    The glandular, almost leafless stem bears one to three white flowers, with rounded petals
    about twice as long as the sepals.
facts:
  de: >-
    Die Art zeigt Schneeböden auf Kalk an, die acht bis neun Monate zugedeckt bleiben. Von einem
    echten Mannsschild unterscheiden sie die freien Kronblätter und die zehn Staubblätter.
  en: >-
    The species marks snowbeds on limestone that stay covered for eight or nine months. Free petals
    and ten stamens distinguish it from the true rock-jasmines, Androsace, after which it is named.
traits:
  plant_group: [herb]
  growth_form: [rosette, cushion]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [cyme, solitary]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [glandular, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [snowbed, scree]
  altitude: [alpine]
  soil_moisture: [damp]
  soil_reaction: [calcareous]
  light: [sun]
