id: 44
scientific_name: Androsace chamaejasme
author: Wulfen
synonyms: []
common_names:
  de: Wimper-Mannsschild
  de_ch: Bewimperter Mannsschild
  en: Sweet-flowered Rock-jasmine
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
    de: Blätter am Rand lang bewimpert, auf der Fläche fast kahl
    en: Leaves long-fringed at the edge, almost hairless on the surface
  - organ: flower
    de: Blüten weiß mit gelbem oder rotem Auge, in Dolden
    en: Flowers white with a yellow or red eye, in umbels
  - organ: stem
    de: Schaft lang zottig behaart
    en: Stalk shaggy with long hairs
morphology:
  de: >-
    Flach ausgebreitete Rosetten sind durch kurze Ausläufer zu lockeren Rasen verbunden. Ihre
    lanzettlichen, ganzrandigen Blätter werden 5–15 mm lang. Der blattlose Schaft trägt eine gedrängte
    Dolde aus zwei bis acht Blüten, deren Stiele kaum länger als die Hüllblätter sind. Die Kronröhre
    ist am Schlund verengt.
  en: >-
    Flat rosettes are linked by short runners into loose mats. Their lanceolate, entire leaves
    are 5–15 mm long. The leafless stalk carries a compact umbel of two to eight flowers on pedicels
    scarcely longer than the bracts. The corolla tube is constricted at the throat.
facts:
  de: >-
    Der Kalkzeiger wächst in steinigen Blaugras- und Polsterseggenrasen. Mit dem Altern der Blüte
    wechselt der Schlundring von Gelb zu Rot, sodass eine Dolde oft beide Farben zeigt. Chamaejasme
    heißt Zwergjasmin.
  en: >-
    This lime indicator grows in stony turf of blue moor-grass and cushion sedge. As a flower
    ages its throat ring turns from yellow to red, so one umbel often shows both colours. Chamaejasme
    means dwarf jasmine.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [salver]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [umbel]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
