id: 679
scientific_name: Sedum sexangulare
author: L.
synonyms: [Sedum mite, Sedum boloniense]
common_names:
  de: Milder Mauerpfeffer
  de_ch: Milder Mauerpfeffer
  en: Tasteless Stonecrop
levels: [L2, L3, SILVER]
height_cm: [5, 15]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Trotz des Namens als schwach giftig eingestuft.
  en: Classed as mildly poisonous despite its name.
key_features:
  - organ: leaf
    de: Blätter schlank walzlich, gespornt, in sechs Schraubenzeilen
    en: Leaves slender cylindrical, spurred, in six spiral rows
  - organ: flower
    de: Blüten zitronengelb, knapp einen Zentimeter breit
    en: Flowers lemon-yellow, just under a centimetre across
morphology:
  de: >-
    An den nicht blühenden Trieben stehen die stielrunden, gleichmäßig dicken Blättchen dicht
    in meist sechs schraubigen Reihen. Jedes ist drei bis sechs Millimeter lang und am Grund in
    einen kurzen Sporn verlängert. Die zitronengelben Sternblüten mit nur vier bis fünf Millimeter
    langen Kronblättern reihen sich an ausgebreiteten Ästen.
  en: >-
    On the non-flowering shoots the cylindrical, evenly thick leaves are packed in usually six
    spiral rows. Each is three to six millimetres long and extended at the base into a short spur.
    Lemon-yellow starry flowers, with petals only four to five millimetres long, line the spreading
    branches.
facts:
  de: >-
    Sexangulare, «sechskantig», erklärt sich beim Blick von oben auf einen Trieb. Die Art besiedelt
    Kiesflächen, Dämme und Felsgrus und blüht meist etwas später als der Scharfe Mauerpfeffer.
  en: >-
    Sexangulare, 'six-angled', explains itself when a shoot is viewed from above. The species
    colonises gravel, embankments and rock debris, and usually flowers a little later than Biting
    Stonecrop.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [plate]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [succulent]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [rock, dry_grassland, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
