id: 239
scientific_name: Digitalis purpurea
author: L.
synonyms: []
common_names:
  de: Roter Fingerhut
  de_ch: Roter Fingerhut
  en: Foxglove
levels: [SILVER]
height_cm: [50, 150]
flowering_months: [6, 8]
red_list:
  ch: null
  de: '*'
origin:
  ch: N
  de: I
is_toxic: true
warning:
  de: >-
    Tödlich giftig durch Herzglykoside. Die weichen, gekerbten Rosettenblätter werden mit den
    rauen, ganzrandigen des Beinwells und den dick wolligen der Königskerze verwechselt.
  en: >-
    Deadly owing to cardiac glycosides. The soft, crenate rosette leaves are mistaken for the
    rough, entire ones of Comfrey and the thickly woolly ones of Great Mullein.
key_features:
  - organ: flower
    de: Blüten purpurn, 4–5 cm, innen mit weiß umrandeten Flecken
    en: Flowers purple, 4–5 cm, with white-ringed spots inside
  - organ: leaf
    de: Blätter runzelig, gekerbt, unterseits graufilzig
    en: Leaves wrinkled, crenate, grey-felted beneath
morphology:
  de: >-
    Im ersten Jahr entsteht eine Rosette großer, eilanzettlicher, samtiger Blätter mit geflügeltem
    Stiel. Im zweiten schiebt sich der graufilzige, meist unverzweigte Stängel empor. Dutzende
    röhrig-glockiger Blüten hängen in einer langen, dem Licht zugewandten Traube; gelegentlich
    sind sie weiß. Die Kapseln enthalten staubfeine Samen.
  en: >-
    The first year produces a rosette of large, ovate-lanceolate, velvety leaves with winged stalks.
    In the second, the grey-felted, usually unbranched stem shoots up. Dozens of tubular bells
    hang in a long raceme turned towards the light; occasionally they are white. The capsules
    hold dust-fine seeds.
facts:
  de: >-
    Auf Kahlschlägen saurer Mittelgebirgsböden erscheint er massenhaft aus lange ruhenden Samen;
    in der Schweiz ist er nur verwildert. Der Name geht auf lateinisch digitus, Finger, zurück
    und beschreibt die Blütenform.
  en: >-
    On clear-felled acid upland soil it springs up in masses from long-dormant seed; in Switzerland
    it is only a garden escape. The genus name comes from Latin digitus, finger, after the thimble-shaped
    flower.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [bell]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [over_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [spotted]
  spur: [none]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [crenate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft, felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [wrinkled]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted, glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [half_shade, sun]
