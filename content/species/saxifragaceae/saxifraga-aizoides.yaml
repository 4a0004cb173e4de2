id: 660
scientific_name: Saxifraga aizoides
author: L.
synonyms: []
common_names:
  de: Fetthennen-Steinbrech
  de_ch: Bach-Steinbrech
  en: Yellow Saxifrage
levels: [L3]
height_cm: [5, 25]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten gelb bis orange, oft rot punktiert, zwei Griffel
    en: Flowers yellow to orange, often red-dotted, two styles
  - organ: leaf
    de: Blätter fleischig, linealisch, am Rand bewimpert
    en: Leaves fleshy, linear, fringed at the edge
  - organ: habitat
    de: Überrieselter Schutt und Bachufer im Gebirge
    en: Wet scree and stream banks in the mountains
morphology:
  de: >-
    Lockerrasige Staude ohne Rosetten, deren aufsteigende Stängel dicht mit fleischigen, linealischen,
    kurz bewimperten Blättern besetzt sind. Die sternförmigen Blüten stehen zu mehreren in lockerer
    Traube. Zwischen den schmalen, zitronengelben bis dunkelorangen und oft punktierten Kronblättern
    bleiben die Kelchblätter sichtbar. Ein breiter Nektarring umgibt die beiden Griffel.
  en: >-
    A loosely matted perennial without rosettes, its ascending stems closely set with fleshy,
    linear, shortly fringed leaves. Several starry flowers form a loose raceme. The sepals show
    between the narrow petals, which are lemon-yellow to dark orange and often dotted. A broad
    nectar ring surrounds the two styles.
facts:
  de: >-
    Obwohl er wie ein Mauerpfeffer aussieht, braucht er ständig nasse Füße. Er säumt kalkreiche
    Quellen und Gletscherbäche; Fliegen lecken den offen glänzenden Nektar und bestäuben ihn dabei.
  en: >-
    Although it looks like a stonecrop, it needs permanently wet feet. It fringes lime-rich springs
    and glacial streams; flies lap the openly glistening nectar and pollinate it as they do so.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, orange]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme, cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [spotted]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [succulent]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [water, scree, wetland]
  altitude: [subalpine, alpine]
  soil_moisture: [wet]
  soil_reaction: [calcareous]
  light: [sun]
