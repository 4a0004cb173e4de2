id: 739
scientific_name: Teucrium scorodonia
author: L.
synonyms: []
common_names:
  de: Salbei-Gamander
  de_ch: Salbeiblättriger Gamander
  en: Wood Sage
levels: [SILVER]
height_cm: [30, 60]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das bittere Kraut gilt als lebergiftig.
  en: The bitter foliage is regarded as toxic to the liver.
key_features:
  - organ: flower
    de: Blüten grünlich gelb, ohne Oberlippe, in einseitswendigen Trauben
    en: Flowers greenish yellow, without upper lip, in one-sided racemes
  - organ: leaf
    de: Blätter herz-eiförmig, stark netzrunzelig
    en: Leaves ovate with heart-shaped base, strongly wrinkled
morphology:
  de: >-
    Aus einem weit kriechenden Wurzelstock wachsen aufrechte, weich behaarte, oben verzweigte
    Stängel. Die gestielten, gleichmäßig gekerbten Blätter sind matt und tief geadert. Paarweise
    stehen die etwa 1 cm langen Blüten an schlanken Trauben; ihre rotbraunen Staubblätter ragen
    frei empor. Der oberste Kelchzahn ist auffallend breit.
  en: >-
    Erect, downy stems, branched above, grow from a far-creeping rhizome. The stalked, evenly
    crenate leaves are matt and deeply veined. Flowers about 1 cm long stand in pairs along slender
    racemes, their red-brown stamens rising freely. The uppermost calyx tooth is conspicuously
    broad.
facts:
  de: >-
    Anders als seine kalkliebenden Verwandten ist er ein Säurezeiger lichter Eichenwälder und
    Waldränder im wintermilden Westen. Die Blätter ähneln denen des Salbeis, dessen Blüten aber
    eine große Oberlippe haben.
  en: >-
    Unlike its lime-loving relatives, it indicates acid soil in open oak woods and wood margins
    of the mild-wintered west. The leaves resemble those of sage, whose flowers, however, have
    a large upper lip.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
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
  leaf_shape: [ovate, heart]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest, forest_edge, heath]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [half_shade]
