id: 203
scientific_name: Conium maculatum
author: L.
synonyms: []
common_names:
  de: Gefleckter Schierling
  de_ch: Gefleckter Schierling
  en: Hemlock
levels: [SILVER]
height_cm: [80, 250]
flowering_months: [6, 9]
red_list:
  ch: NT
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: >-
    Tödlich giftig: Coniin lähmt die Atmung und dringt auch durch die Haut. Verwechselt wird er
    mit Wiesen-Kerbel, Kälberkropf, Hundspetersilie, Möhre, Kümmel, Giersch, Engelwurz und Schafgarbe.
  en: >-
    Deadly: coniine paralyses breathing and also passes through skin. It is mistaken for Cow Parsley,
    Rough Chervil, Fool's Parsley, carrot, Caraway, Ground-elder, angelica and Yarrow.
key_features:
  - organ: stem
    de: Stängel völlig kahl, bläulich bereift, unten rot gefleckt
    en: Stem completely hairless, with a bluish bloom, red-spotted below
  - organ: fruit
    de: Früchte fast kugelig, mit wellig gekerbten Rippen
    en: Fruits almost globular, with wavy, notched ribs
  - organ: leaf
    de: Blätter fein gefiedert, nach Mäuseharn riechend
    en: Leaves finely divided, smelling of mice
morphology:
  de: >-
    Die hohe, gänzlich kahle Pflanze hat einen runden, hohlen, bereiften Stängel mit rotbraunen
    Flecken. Die schlaffen, dreieckigen Blätter sind zwei- bis vierfach gefiedert und riechen
    besonders welk nach Mäusen. Die 10- bis 20-strahligen Dolden besitzen eine zurückgeschlagene
    Hülle und kurze, einseitswendige Hüllchen. Die 3 mm langen Früchte tragen wellige Rippen.
  en: >-
    This tall, entirely hairless plant has a round, hollow stem with a bloom and red-brown blotches.
    The limp, triangular leaves are two to four times pinnate and smell of mice, especially when
    wilting. The umbels of 10 to 20 rays have reflexed bracts and short, one-sided bracteoles.
    The fruits, 3 mm long, bear wavy ribs.
facts:
  de: >-
    Mit dem Schierlingsbecher wurde 399 vor Christus Sokrates hingerichtet. Die wärmeliebende
    Art wächst auf nährstoffreichem Schutt, an Gräben und zunehmend an Autobahnen. Kahl, gefleckt
    und übel riechend: Diese drei Zeichen sollte jeder kennen.
  en: >-
    Socrates was executed with a cup of it in 399 BC. This warmth-loving species grows on rich
    waste ground, by ditches and increasingly along motorways. Hairless, spotted and foul-smelling:
    everyone should know these three signs.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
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
  umbel_bracts: [several]
  umbel_bracteoles: [few]
  leaf_arrangement: [alternate]
  leaf_shape: [triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [toothed]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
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
  stem_interior: [hollow]
  stem_spots: [present]
  fruit_type: [split_fruit]
  fruit_shape: [round, egg]
  fruit_appendage: [none]
  habitat: [ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
