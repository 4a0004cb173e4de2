id: 666
scientific_name: Saxifraga paniculata
author: Mill.
synonyms: [Saxifraga aizoon]
common_names:
  de: Trauben-Steinbrech
  de_ch: Trauben-Steinbrech
  en: Livelong Saxifrage
levels: [L3]
height_cm: [10, 40]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter zungenförmig, fein gesägt, mit weißem Kalkrand
    en: Leaves tongue-shaped, finely serrate, edged with white lime
  - organ: flower
    de: Blüten weiß, oft rot punktiert, in endständiger Rispe
    en: Flowers white, often red-dotted, in a terminal panicle
morphology:
  de: >-
    Die starren, graugrünen Rosetten sind durch kurze Ausläufer zu Polstern verbunden. An jedem
    der nach vorn gerichteten Zähne ihrer zungenförmigen Blätter sitzt ein weißes Kalkschüppchen.
    Der drüsige, beblätterte Stängel verzweigt sich erst im oberen Teil in ein- bis dreiblütige
    Äste. Die rundlichen weißen Kronblätter sind häufig rot gepunktet.
  en: >-
    Stiff, grey-green rosettes are linked into cushions by short runners. Each forward-pointing
    tooth of the tongue-shaped leaves carries a white scale of lime. The glandular, leafy stem
    divides only in its upper part, into branches of one to three flowers. The rounded white petals
    are frequently dotted with red.
facts:
  de: >-
    Bei Trockenheit krümmen sich die Blätter schützend nach innen. Jede Rosette blüht nur einmal
    und stirbt dann, während die Tochterrosetten weiterleben. An Felsen der Schwäbischen Alb ist
    er ein Eiszeitrelikt.
  en: >-
    In drought the leaves curl protectively inwards. Each rosette flowers only once and then dies,
    while its offsets live on. On the crags of the Swabian Jura it is an Ice Age relic.
traits:
  plant_group: [herb]
  growth_form: [rosette, cushion]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm, 5_to_10_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [spotted, plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [succulent]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [blue_green, gray]
  leaf_underside: [blue_green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [rock]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
