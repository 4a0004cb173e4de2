id: 46
scientific_name: Androsace obtusifolia
author: All.
synonyms: []
common_names:
  de: Stumpfblättriger Mannsschild
  de_ch: Stumpfblättriger Mannsschild
  en: Blunt-leaved Rock-jasmine
levels: [L3]
height_cm: [4, 12]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '1'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Schaft nur sehr kurz flaumig, mit Sternhaaren
    en: Stalk only minutely downy, with star-shaped hairs
  - organ: leaf
    de: Blätter stumpflich, über der Mitte am breitesten
    en: Leaves bluntish, widest above the middle
  - organ: flower
    de: Blüten weiß mit gelbem Schlund, in lockerer Dolde
    en: Flowers white with a yellow throat, in a loose umbel
morphology:
  de: >-
    Die Rosetten stehen einzeln oder zu wenigen beisammen. Ihre 1–2 cm langen, ganzrandigen Blätter
    tragen am Rand nur ganz kurze Härchen. Auf schlanken Schäften sitzen Dolden aus meist zwei
    bis sieben weißen, selten rötlichen Blüten; deren Stiele sind deutlich länger als die kleinen
    Hüllblätter.
  en: >-
    The rosettes stand singly or a few together. Their entire leaves, 1–2 cm long, have only very
    short hairs along the edge. Slender stalks carry umbels of usually two to seven white, rarely
    pinkish flowers, whose pedicels are clearly longer than the small bracts.
facts:
  de: >-
    Er wächst in sauren Krummseggen- und Borstgrasrasen und vertritt dort den kalkliebenden Wimper-Mannsschild.
    Als Merkhilfe dient die Behaarung: auf Silikat kurz geschoren, auf Kalk langhaarig. Obtusifolia
    bedeutet stumpfblättrig.
  en: >-
    It grows in acid turf of curved sedge and mat-grass, where it replaces the lime-loving Androsace
    chamaejasme. Let the hairs remind you: close-cropped on silicate, long-haired on limestone.
    Obtusifolia means blunt-leaved.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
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
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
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
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
