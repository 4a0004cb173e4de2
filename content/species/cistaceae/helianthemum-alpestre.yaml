id: 348
scientific_name: Helianthemum alpestre
author: (Jacq.) DC.
synonyms: [Helianthemum oelandicum subsp. alpestre]
common_names:
  de: Alpen-Sonnenröschen
  de_ch: Alpen-Sonnenröschen
  en: Alpine Rock-rose
levels: [L3]
height_cm: [3, 15]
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
    de: Blätter klein, gegenständig, beidseits grün, ohne Nebenblätter
    en: Leaves small, opposite, green on both sides, without stipules
  - organ: flower
    de: Blüten gelb, 1–2 cm breit, mit vielen Staubblättern
    en: Flowers yellow, 1–2 cm wide, with many stamens
morphology:
  de: >-
    Der dicht verzweigte Zwergstrauch schmiegt sich dem Boden an. Seine lanzettlichen, meist nur
    1 cm langen Blätter sind beidseits grün, borstig bewimpert und haben keine Nebenblätter. Je
    zwei bis sechs leuchtend gelbe Blüten stehen in kurzen Wickeln. Die fünf Kronblätter messen
    6–10 mm; der gebogene Griffel ist kürzer als die Staubblätter.
  en: >-
    This densely branched dwarf shrub hugs the ground. Its lanceolate leaves, usually only 1 cm
    long, are green on both sides, fringed with bristles and without stipules. Bright yellow flowers
    stand two to six together in short cymes. The five petals measure 6–10 mm, and the bent style
    is shorter than the stamens.
facts:
  de: >-
    Mit Silberwurz und Polster-Segge besiedelt es windgefegte Kalkgrate, die im Winter kaum Schneeschutz
    bieten. Dicht über dem Fels nutzt es die Bodenwärme, und die Blütenschalen richten sich nach
    der Sonne aus.
  en: >-
    With Mountain Avens and Carex firma it occupies windswept limestone ridges that offer little
    snow cover in winter. Lying close to the rock it uses the warmth of the ground, and its flower
    bowls turn to face the sun.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme, coiled_cyme]
  inflorescence_outline: [single, bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [spreading, appressed]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
