id: 659
scientific_name: Saponaria officinalis
author: L.
synonyms: []
common_names:
  de: Echtes Seifenkraut
  de_ch: Echtes Seifenkraut
  en: Soapwort
levels: [L2, L3, SILVER]
height_cm: [30, 80]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Schwach giftig; die Saponine reizen Schleimhäute und Augen.
  en: Mildly poisonous; its saponins irritate mucous membranes and eyes.
key_features:
  - organ: flower
    de: Blüten blassrosa, dicht gebüschelt, Kelch walzlich, zwei Griffel
    en: Flowers pale pink, densely clustered, calyx cylindrical, two styles
  - organ: leaf
    de: Blätter elliptisch mit drei kräftigen Längsnerven
    en: Leaves elliptic with three strong lengthwise veins
morphology:
  de: >-
    Kräftige, fast kahle Staude, die mit unterirdischen Ausläufern Herden bildet. Die elliptisch
    lanzettlichen Blätter sind deutlich dreinervig. Am Stängelende stehen dichte Büschel blassrosa
    bis weißer Blüten mit zwei Zentimeter langem, walzlichem Kelch. Die Kronblätter sind vorn
    kaum ausgerandet und tragen am Schlund je zwei Zähnchen.
  en: >-
    A sturdy, almost hairless perennial forming colonies by underground runners. The elliptic-lanceolate
    leaves are distinctly three-veined. Dense clusters of pale pink to white flowers top the stem,
    each with a cylindrical calyx two centimetres long. The petals are scarcely notched and each
    bears two little teeth at the throat.
facts:
  de: >-
    Mit Wasser zerrieben schäumt die Pflanze und diente früher zum Waschen von Wolle. Abends duftet
    sie am stärksten und lockt an Flussufern und Bahndämmen Nachtfalter an.
  en: >-
    Rubbed in water the plant lathers, and it was once used for washing wool. Its scent is strongest
    in the evening, when it attracts moths along riverbanks and railway embankments.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [salver]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme, corymb]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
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
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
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
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [ruderal, scree]
  altitude: [colline]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
