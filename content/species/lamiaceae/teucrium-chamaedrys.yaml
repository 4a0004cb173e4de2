id: 737
scientific_name: Teucrium chamaedrys
author: L.
synonyms: []
common_names:
  de: Edel-Gamander
  de_ch: Edel-Gamander
  en: Wall Germander
levels: [L3]
height_cm: [10, 25]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: 'Giftig: Diterpene können die Leber schwer schädigen.'
  en: 'Poisonous: its diterpenes can cause severe liver damage.'
key_features:
  - organ: leaf
    de: Blätter derb, eingeschnitten gekerbt wie ein winziges Eichenblatt
    en: Leaves firm, deeply scalloped like a tiny oak leaf
  - organ: flower
    de: Blüten rosa, ohne Oberlippe, Unterlippe fünflappig
    en: Flowers pink, without upper lip, lower lip five-lobed
morphology:
  de: >-
    Der am Grund verholzte Halbstrauch bildet mit unterirdischen Ausläufern lockere Herden. Seine
    wintergrünen, oberseits etwas glänzenden Blätter verschmälern sich keilig in einen kurzen
    Stiel. Die Blüten stehen einseitswendig zu zwei bis sechs in den oberen Quirlen; Kelche und
    Tragblätter sind oft rotbraun, die Staubblätter liegen frei.
  en: >-
    Woody at the base, this subshrub forms loose colonies by underground runners. Its wintergreen
    leaves, somewhat glossy above, taper into a short stalk. The flowers face one way, two to
    six in each upper whorl; calyces and bracts are often red-brown, and the stamens stand exposed.
facts:
  de: >-
    Er besiedelt heiße Kalkhänge und lichte Eichen- und Föhrenwälder. Das griechische chamaedrys
    bedeutet Zwergeiche und beschreibt die Blattform; aus diesem Wort ist durch Abschleifen auch
    der Name Gamander entstanden.
  en: >-
    It inhabits hot limestone slopes and open oak and pine woods. Greek chamaedrys means ground
    oak and describes the leaf shape; the word germander is a worn-down form of the same name.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [whorls, raceme]
  inflorescence_outline: [candle, along_stem]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [absent]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oak_like, tiny]
  leaf_margin: [crenate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square, round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, rock, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
