id: 216
scientific_name: Crepis capillaris
author: (L.) Wallr.
synonyms: [Crepis virens]
common_names:
  de: Kleinköpfiger Pippau
  de_ch: Kleinköpfiger Pippau
  en: Smooth Hawk's-beard
levels: [L2, L3, BRONZE, SILVER]
height_cm: [15, 70]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Viele Köpfchen von 1–1,5 cm, außen oft rötlich
    en: Many heads of 1–1.5 cm, often reddish outside
  - organ: leaf
    de: Stängelblätter fast kahl, pfeilförmig umfassend
    en: Stem leaves almost hairless, clasping with arrow-shaped base
morphology:
  de: >-
    Die zierliche, oft vom Grund an verzweigte Pflanze ist frischgrün und fast kahl. Ihre Grundblätter
    sind gezähnt bis fiederteilig, die schmalen Stängelblätter umfassen mit spitzen Öhrchen. Auf
    dünnen Stielen stehen viele kleine hellgelbe Köpfchen mit anliegenden äußeren Hüllblättern.
    Die ungeschnäbelten Früchte tragen einen schneeweißen Pappus.
  en: >-
    This dainty plant, often branched from the base, is fresh green and almost hairless. Its basal
    leaves are toothed to deeply lobed, and the narrow stem leaves clasp with pointed auricles.
    Many small, light yellow heads with appressed outer bracts stand on thin stalks. The beakless
    fruits carry a snow-white pappus.
facts:
  de: >-
    Er füllt Lücken in Parkrasen und Weiden und blüht nach dem Mähen bis in den Herbst nach. Mit
    nur drei Chromosomenpaaren wurde er zu einem Lieblingsobjekt der Zellforschung. Capillaris
    meint die haarfeinen Stiele.
  en: >-
    It fills gaps in lawns and pastures and flowers again after mowing until autumn. With only
    three pairs of chromosomes it became a favourite of cell biologists. Capillaris refers to
    the hair-thin stalks.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairy, glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [meadow, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [sun]
