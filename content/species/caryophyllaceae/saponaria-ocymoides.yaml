id: 658
scientific_name: Saponaria ocymoides
author: L.
synonyms: []
common_names:
  de: Rotes Seifenkraut
  de_ch: Rotes Seifenkraut
  en: Rock Soapwort
levels: [L2, L3]
height_cm: [10, 30]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '2'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Durch Saponine schwach giftig.
  en: Mildly poisonous because of saponins.
key_features:
  - organ: habit
    de: Niederliegende, rosarot überblühte Teppiche
    en: Trailing mats smothered in rose-pink flowers
  - organ: flower
    de: Kelch röhrig, rötlich, dicht drüsig, zwei Griffel
    en: Calyx tubular, reddish, densely glandular, two styles
morphology:
  de: >-
    Die niederliegenden, gabelig verzweigten und kurz behaarten Stängel bilden ausgedehnte Matten.
    Ihre Blätter sind spatelig bis elliptisch, bewimpert und höchstens drei Zentimeter lang. Die
    lebhaft rosaroten, gut zentimeterbreiten Blüten stehen in lockeren Büscheln. Sie haben abgerundete
    Kronblätter, eine kleine Nebenkrone und einen klebrig drüsigen, braunroten Kelch.
  en: >-
    Prostrate, forking, shortly hairy stems form extensive mats. Their leaves are spoon-shaped
    to elliptic, fringed and at most three centimetres long. The vivid rose-pink flowers, a good
    centimetre wide, are borne in loose clusters. They have rounded petals, small coronal scales
    and a sticky, glandular, brownish-red calyx.
facts:
  de: >-
    Ocymoides bedeutet «basilikumähnlich» und meint die Blattform. Die Art überzieht warme Schutthänge,
    Straßenböschungen und lichte Föhrenwälder der Alpen und verwildert anderswo gern aus Steingärten
    und von Mauern.
  en: >-
    Ocymoides means 'like basil' and refers to the leaf shape. The species drapes warm screes,
    road cuttings and open pine woods in the Alps, and elsewhere readily escapes from rock gardens.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [scree, rock, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
