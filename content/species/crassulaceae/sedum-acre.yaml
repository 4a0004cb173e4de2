id: 676
scientific_name: Sedum acre
author: L.
synonyms: []
common_names:
  de: Scharfer Mauerpfeffer
  de_ch: Scharfer Mauerpfeffer
  en: Biting Stonecrop
levels: [L3, BRONZE, SILVER]
height_cm: [3, 12]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Enthält giftige Alkaloide; der Saft reizt Haut und Schleimhäute.
  en: Contains poisonous alkaloids; the sap irritates skin and mucous membranes.
key_features:
  - organ: leaf
    de: Blätter dick eiförmig, am Grund am breitesten, ohne Sporn
    en: Leaves plump ovoid, widest at the base, without a spur
  - organ: flower
    de: Goldgelbe Sternblüten, über einen Zentimeter breit
    en: Starry golden flowers, over a centimetre across
morphology:
  de: >-
    Die kriechenden Triebe bilden niedrige Teppiche und sind dicht mit etwa vier Millimeter langen,
    dick eiförmigen Blättchen besetzt, die oberseits abgeflacht und am Grund abgerundet sind.
    Abgestorbene Blätter bleiben weißlich am Stängel. Die goldgelben Blüten haben fünf spitze,
    sechs bis acht Millimeter lange Kronblätter; die Bälge spreizen sternförmig.
  en: >-
    Creeping shoots form low carpets and are closely set with plump, ovoid leaves about four millimetres
    long, flattened above and rounded at the base. Dead leaves stay on the stem and turn whitish.
    The golden flowers have five pointed petals six to eight millimetres long; the follicles spread
    like a star.
facts:
  de: >-
    Dank seiner Wasserspeicher wächst er auf Mauerkronen, Kiesdächern und Dünen fast ohne Erde
    und treibt sogar in der Pflanzenpresse weiter. Die Früchte öffnen sich nur bei Regen.
  en: >-
    Its water reserves let it grow on wall tops, gravel roofs and dunes with almost no soil, and
    it even keeps growing in a plant press. The fruits open only in rain.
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
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [plate]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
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
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [succulent]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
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
