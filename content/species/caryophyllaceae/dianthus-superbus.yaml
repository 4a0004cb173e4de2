id: 236
scientific_name: Dianthus superbus
author: L.
synonyms: []
common_names:
  de: Pracht-Nelke
  de_ch: Pracht-Nelke
  en: Large Pink
levels: [L2, L3]
height_cm: [30, 60]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kronblätter bis über die Mitte fedrig zerschlitzt
    en: Petals slashed beyond the middle into a feathery fringe
  - organ: leaf
    de: Blätter gegenständig, lineal-lanzettlich, kahl
    en: Leaves opposite, linear-lanceolate, hairless
morphology:
  de: >-
    Der kahle, oben verzweigte Stängel trägt lineal-lanzettliche Blattpaare und wenige, bis sechs
    Zentimeter breite, stark duftende Blüten. Die blassrosa bis lila Kronblätter sind tief und
    unregelmäßig in feine Fransen zerschlitzt, am Schlund grünlich gefleckt und bärtig. Kurze
    Außenkelchschuppen umfassen den Grund der langen, schmalen Kelchröhre.
  en: >-
    The hairless stem, branched above, bears pairs of linear-lanceolate leaves and a few strongly
    scented flowers up to six centimetres across. The pale pink to lilac petals are deeply and
    irregularly cut into fine fringes, with a greenish, bearded patch at the throat. Short epicalyx
    scales clasp the long, narrow calyx tube.
facts:
  de: >-
    Ihr Duft lockt langrüsselige Schwärmer an. Im Tiefland lebt sie in spät gemähten Pfeifengraswiesen
    und ist mit ihnen selten geworden; auf Bergwiesen wächst eine großblütige Unterart.
  en: >-
    Its perfume draws long-tongued hawk-moths. In the lowlands it lives in late-mown moor-grass
    meadows and has become rare along with them; a larger-flowered subspecies grows in mountain
    meadows.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [salver]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [over_40_mm, 20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [single, spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [fringed]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [fused, epicalyx]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [fused_pair]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [wetland, meadow, alpine_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
