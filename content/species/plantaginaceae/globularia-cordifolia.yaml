id: 336
scientific_name: Globularia cordifolia
author: L.
synonyms: []
common_names:
  de: Herzblättrige Kugelblume
  de_ch: Herzblättrige Kugelblume
  en: Heart-leaved Globe Daisy
levels: [L2, L3]
height_cm: [3, 10]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Verholzter, kriechender Spalierstrauch auf Kalkfels
    en: Woody, creeping mat shrub on limestone
  - organ: leaf
    de: Blätter klein, spatelig, ledrig, vorne ausgerandet
    en: Leaves small, spoon-shaped, leathery, notched at the tip
  - organ: flower
    de: Blaulila Köpfchen von 1–1,5 cm
    en: Lilac-blue heads of 1–1.5 cm
morphology:
  de: >-
    Die verzweigten, wurzelnden Stämmchen überziehen den Untergrund mit dichten Teppichen aus
    immergrünen Rosetten. Deren glänzende Blätter sind samt Stiel nur 2–3 cm lang. Kurze Schäfte
    mit höchstens zwei Schüppchen tragen je ein etwas abgeflachtes Köpfchen aus vielen schmalzipfligen,
    zweilippigen Blüten mit herausragenden Staubblättern.
  en: >-
    The branched, rooting stems cover the ground in dense carpets of evergreen rosettes. Their
    glossy leaves are only 2–3 cm long, stalk included. Short stems with at most two tiny scales
    each carry a slightly flattened head of many narrow-lobed, two-lipped flowers with protruding
    stamens.
facts:
  de: >-
    Als Pionier schmiegt sie sich an sonnenwarmen Fels und sammelt unter ihren Zweigen Humus.
    Das Herz im Namen steht auf dem Kopf: Die Kerbe liegt an der Blattspitze, nicht am Grund.
  en: >-
    As a pioneer it presses itself against sun-warmed rock and gathers humus beneath its branches.
    The heart in the name is upside down: the notch lies at the leaf tip, not the base.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, creeping, rosette]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  upper_lip: [flat]
  leaf_arrangement: [basal]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [notched, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [rock, alpine_grassland, scree]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
