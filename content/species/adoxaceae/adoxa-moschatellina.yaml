id: 17
scientific_name: Adoxa moschatellina
author: L.
synonyms: []
common_names:
  de: Moschuskraut
  de_ch: Bisamkraut
  en: Moschatel
levels: [SILVER]
height_cm: [5, 15]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Würfelförmiges Köpfchen aus fünf gelbgrünen Blüten
    en: Cube-shaped head of five yellow-green flowers
  - organ: leaf
    de: Grundblätter doppelt dreizählig, ein Paar Stängelblätter
    en: Basal leaves twice ternate, one pair of stem leaves
morphology:
  de: >-
    Das zarte, kahle Pflänzchen treibt aus einem weißen, beschuppten Rhizom. Die lang gestielten
    Grundblätter sind doppelt dreizählig mit stumpfen, fein bespitzten Lappen und glänzen unterseits.
    Über einem Paar dreiteiliger Stängelblätter steht das knapp 1 cm große Köpfchen: Vier fünfzählige
    Blüten blicken zur Seite, eine vierzählige nach oben.
  en: >-
    This delicate, hairless little plant grows from a white, scaly rhizome. The long-stalked basal
    leaves are twice ternate with blunt, minutely pointed lobes and are glossy beneath. Above
    a pair of three-parted stem leaves stands the head, barely 1 cm across: four five-parted flowers
    face sideways and one four-parted flower upwards.
facts:
  de: >-
    Adoxa heißt die Ruhmlose, denn zwischen Buschwindröschen übersieht man sie in Auwäldern leicht.
    Welkend riecht sie schwach nach Moschus. Die Staubblätter sind bis zum Grund gespalten und
    scheinen deshalb verdoppelt.
  en: >-
    Adoxa means without glory, but the four outward-facing flowers also earn it the name townhall
    clock. It smells faintly of musk as it wilts. The stamens are split to the base and so appear
    doubled.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [star]
  petal_count: [five, four]
  flower_size: [5_to_10_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, opposite]
  leaf_shape: [ovate]
  leaf_division: [multiply_divided, trifoliate]
  foliage_type: [celery_like]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [green]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral, calcareous]
  light: [shade, half_shade]
