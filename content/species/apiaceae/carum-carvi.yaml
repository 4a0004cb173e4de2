id: 169
scientific_name: Carum carvi
author: L.
synonyms: []
common_names:
  de: Wiesen-Kümmel
  de_ch: Kümmel
  en: Caraway
levels: [L2, L3, SILVER]
height_cm: [30, 70]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: The reference notes rare allergy only; the species is not poisonous.
warning:
  de: >-
    Kraut und Früchte ähneln denen von Hundspetersilie und Geflecktem Schierling, die beide sehr
    giftig sind.
  en: Foliage and fruits resemble those of Fool's Parsley and Hemlock, both highly poisonous.
key_features:
  - organ: leaf
    de: Unterste Blattfiedern bilden an der Spindel ein Kreuz
    en: Lowest leaflets form a cross on the rachis
  - organ: flower
    de: Doldenstrahlen ungleich lang, Hülle und Hüllchen meist fehlend
    en: Umbel rays unequal, bracts and bracteoles usually absent
morphology:
  de: >-
    Die kahle Pflanze verzweigt sich sparrig vom Grund an. Ihre im Umriss länglichen Blätter sind
    zwei- bis dreifach in feine Zipfel gefiedert; bei den oberen sitzt ein Fiederpaar wie Nebenblätter
    ganz unten an der Scheide. Die weißen oder rosa Dolden haben 8 bis 16 ungleiche Strahlen.
    Die gerippten, sichelförmigen Teilfrüchte duften würzig.
  en: >-
    This hairless plant branches widely from the base. Its leaves, oblong in outline, are two
    to three times pinnate with fine lobes; on the upper ones a pair of leaflets sits like stipules
    at the foot of the sheath. The white or pink umbels have 8 to 16 unequal rays. The ribbed,
    curved half-fruits smell spicy.
facts:
  de: >-
    Die Zweijährige ist in Bergwiesen und auf Weiden häufiger als im Tiefland und erträgt Tritt
    gut. In höheren Lagen blüht sie oft rosa. Das «Kümmelkreuz» der Fiedern erkennt man schon
    an der Rosette.
  en: >-
    This biennial is commoner in upland meadows and pastures than in the lowlands and stands trampling
    well. At higher altitudes it often flowers pink. The crossed leaflets can be recognised even
    on the rosette.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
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
  umbel_ray_count: [8_to_15]
  umbel_bracts: [none]
  umbel_bracteoles: [none]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
