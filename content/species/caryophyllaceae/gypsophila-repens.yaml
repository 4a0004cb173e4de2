id: 345
scientific_name: Gypsophila repens
author: L.
synonyms: []
common_names:
  de: Kriechendes Gipskraut
  de_ch: Kriechendes Gipskraut
  en: Alpine Gypsophila
levels: [L2, L3]
height_cm: [8, 25]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten weiß bis rosa, Kelch glockig mit häutigen Streifen
    en: Flowers white to pink, calyx bell-shaped with papery stripes
  - organ: leaf
    de: Blätter linealisch, blaugrün, etwas fleischig
    en: Leaves linear, blue-green, slightly fleshy
morphology:
  de: >-
    Völlig kahle, bläulich bereifte Staude mit niederliegenden, am Grund verholzten Trieben und
    aufsteigenden Blütenstängeln. Die linealischen Blätter sind dicklich und oft leicht sichelförmig.
    In lockeren Rispen stehen knapp zentimetergroße, weiße bis rosa Blüten mit zwei Griffeln.
    Zwischen den fünf grünen Nerven ist der kurze Kelch weißhäutig.
  en: >-
    A wholly hairless, glaucous perennial with prostrate, woody-based shoots and ascending flowering
    stems. The linear leaves are thickish and often slightly sickle-shaped. Loose panicles hold
    white to pink flowers barely a centimetre wide, with two styles. Between its five green veins
    the short calyx is white and membranous.
facts:
  de: >-
    Die «Gipsfreundin» überdeckt Kalkschutt mit ihren Trieben und hält ihn fest. Als Alpenschwemmling
    reist sie mit den Flüssen bis auf die Kiesbänke des Vorlands. Das Schleierkraut ist nah verwandt.
  en: >-
    This 'gypsum-lover' spreads its shoots over limestone scree and holds it in place. Rivers
    wash it down to the gravel bars of the foreland. The florists' baby's-breath is a close relative.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [panicle, cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [scree, rock]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [calcareous]
  light: [sun]
