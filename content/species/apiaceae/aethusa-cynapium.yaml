id: 20
scientific_name: Aethusa cynapium
author: L.
synonyms: []
common_names:
  de: Hundspetersilie
  de_ch: Hundspetersilie
  en: Fool's Parsley
levels: [SILVER]
height_cm: [10, 100]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Durch Polyine stark giftig; gefährlich ist die Verwechslung mit Petersilie, Wiesen-Kerbel,
    Möhre, Kümmel oder Giersch. Auch der tödliche Gefleckte Schierling sieht ähnlich aus.
  en: >-
    Highly poisonous through polyynes; confusion with parsley, Cow Parsley, carrot, Caraway or
    Ground-elder is dangerous. Deadly Hemlock also looks similar.
key_features:
  - organ: flower
    de: Drei lange Hüllchenblätter hängen einseitig nach außen
    en: Three long bracteoles hang down on the outer side
  - organ: leaf
    de: Blätter petersilienartig, unterseits stark glänzend, unangenehm riechend
    en: Leaves parsley-like, very glossy beneath, unpleasant-smelling
morphology:
  de: >-
    Die kahle Pflanze hat einen fein gerillten, oft bläulich bereiften oder violett überlaufenen
    Stängel. Ihre dunkelgrünen, dreieckigen Blätter sind zwei- bis dreifach gefiedert und glänzen
    besonders unterseits. Eine Hülle fehlt, doch unter jedem Döldchen hängen außen meist drei
    lange, schmale Hüllchenblätter. Die kugelig eiförmigen Früchte tragen dicke, gekielte Rippen.
  en: >-
    This hairless plant has a finely grooved stem, often with a bluish bloom or violet flush.
    Its dark green, triangular leaves are two to three times pinnate and glossy, especially beneath.
    Bracts are absent, but usually three long, narrow bracteoles hang from the outer side of each
    partial umbel. The roundish fruits have thick, keeled ribs.
facts:
  de: >-
    Sie wächst als Unkraut in Äckern und ausgerechnet in Gemüsebeeten. Die herabhängenden Hüllchen
    merkt man sich als Hundebart. Aethusa heißt die Glänzende; Garten-Petersilie hat dagegen grünlich
    gelbe Blüten.
  en: >-
    It is a weed of fields and, of all places, vegetable beds. Remember the hanging bracteoles
    as a fool's beard. Aethusa means the shining one; garden parsley differs in having greenish-yellow
    flowers.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual, biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [unpleasant]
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
  umbel_ray_count: [8_to_15, over_15]
  umbel_bracts: [none]
  umbel_bracteoles: [few]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [egg, round]
  fruit_appendage: [none]
  habitat: [arable, ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
