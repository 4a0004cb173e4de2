id: 422
scientific_name: Lilium martagon
author: L.
synonyms: []
common_names:
  de: Türkenbund-Lilie
  de_ch: Türkenbund
  en: Martagon Lily
levels: [L1, L2, L3, SILVER]
height_cm: [30, 120]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference lists only allergenic effects in people, although lilies are dangerous to cats.
key_features:
  - organ: flower
    de: Nickende, gefleckte Blüten mit zurückgerollten Perigonblättern
    en: Nodding, spotted flowers with rolled-back tepals
  - organ: leaf
    de: Mittlere Blätter quirlartig gehäuft
    en: Middle leaves in whorls
morphology:
  de: >-
    Aus einer goldgelben Schuppenzwiebel wächst ein kräftiger, oft rot gefleckter Stängel. Die
    breit lanzettlichen Blätter stehen in der Mitte zu vier bis acht in Scheinquirlen, oben wechselständig.
    In der lockeren Traube hängen trübrosa, dunkel gepunktete Blüten, aus denen der Griffel und
    sechs orangerote Staubbeutel weit herausragen.
  en: >-
    A stout, often red-mottled stem grows from a golden, scaly bulb. The broadly lanceolate leaves
    form false whorls of four to eight in the middle and are alternate above. In the loose raceme
    hang dusky pink, dark-dotted flowers, from which the style and six orange-red anthers project
    far.
facts:
  de: >-
    Die turbanförmigen Blüten duften abends und werden von Schwärmern im Schwebeflug besucht.
    Rehe beißen gern die Knospen ab, weshalb man die geschützte Art oft nur geköpft findet. Für
    Katzen sind Lilien tödlich giftig.
  en: >-
    The turban-shaped flowers are scented in the evening and visited by hovering hawkmoths. Roe
    deer like to nip off the buds, so this protected plant is often found beheaded. Lilies are
    deadly to cats.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [spray, candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [spotted]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled, alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg, three_sided]
  fruit_appendage: [none]
  habitat: [forest, tall_herbs, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade]
