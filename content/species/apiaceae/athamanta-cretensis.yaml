id: 84
scientific_name: Athamanta cretensis
author: L.
synonyms: []
common_names:
  de: Zottige Augenwurz
  de_ch: Augenwurz
  en: Candy Carrot
levels: [L3]
height_cm: [10, 40]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Früchte länglich flaschenförmig, dicht abstehend behaart
    en: Fruits narrowly flask-shaped, densely covered in spreading hairs
  - organ: leaf
    de: Blätter graugrün behaart, in linealische Zipfel zerteilt
    en: Leaves grey-green and hairy, cut into linear lobes
  - organ: habitat
    de: Sonnige Kalkfelsen und Kalkschutt
    en: Sunny limestone rocks and scree
morphology:
  de: >-
    Die würzig riechende, meist grau behaarte Pflanze hat runde, fein gerillte Stängel. Ihre dreifach
    gefiederten Blätter enden in kurzen, höchstens 1 mm breiten Zipfeln. Die Dolden sind 5- bis
    15-strahlig mit wenigen Hüll- und mehreren häutig berandeten Hüllchenblättern. Selbst die
    weißen Kronblätter sind außen behaart, ebenso die 6–8 mm langen Früchte.
  en: >-
    This aromatic, usually grey-haired plant has round, finely grooved stems. Its three times
    pinnate leaves end in short lobes at most 1 mm wide. The umbels have 5 to 15 rays, few bracts
    and several membranous-edged bracteoles. Even the white petals are hairy outside, as are the
    fruits, which are 6–8 mm long.
facts:
  de: >-
    Mit einer langen Pfahlwurzel verankert sie sich in Felsspalten der Kalkalpen und des Juras.
    Der Artname beruht auf einem Irrtum, denn auf Kreta kommt sie gar nicht vor.
  en: >-
    A long taproot anchors it in rock crevices of the limestone Alps and the Jura. The epithet
    rests on a mistake, for the plant does not occur on Crete at all.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [8_to_15, up_to_7]
  umbel_bracts: [one_or_two, several]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [gray, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  stem_interior: [solid]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [rock, scree]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
