id: 695
scientific_name: Sibbaldia procumbens
author: L.
synonyms: []
common_names:
  de: Gelbling
  de_ch: Alpen-Gelbling
  en: Sibbaldia
levels: [L3]
height_cm: [2, 10]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter dreizählig, jedes Blättchen vorn mit drei Zähnen
    en: Leaves trifoliate, each leaflet tipped with three teeth
  - organ: flower
    de: Gelbgrüne Kronblätter winzig, kürzer als der Kelch
    en: Yellow-green petals tiny, shorter than the sepals
morphology:
  de: >-
    Die rasig wachsende Zwergstaude hat einen verzweigten, verholzten Wurzelstock. Ihre graugrünen,
    anliegend behaarten Blätter bestehen aus drei keilförmigen, vorn gestutzten und dreizähnigen
    Blättchen. Die wenigblütigen Stängel überragen das Laub kaum. Zwischen den grünen Kelchzipfeln
    sitzen fünf schmale, blassgelbe Kronblättchen; auch Staubblätter gibt es nur fünf.
  en: >-
    This mat-forming dwarf has a branched, woody rootstock. Its grey-green leaves, with appressed
    hairs, consist of three wedge-shaped leaflets, cut off and three-toothed at the tip. The few-flowered
    stems barely overtop the foliage. Five narrow, pale yellow petals sit between the green sepals,
    and there are only five stamens.
facts:
  de: >-
    Die arktisch-alpine Art lebt in sauren Schneetälchen, die erst im Juni oder Juli ausapern.
    Linné widmete sie dem schottischen Naturforscher Robert Sibbald. Als Merkhilfe dient drei
    mal drei: drei Blättchen mit je drei Zähnen.
  en: >-
    This arctic-alpine species lives in acid snowbeds that melt out only in June or July. Linnaeus
    dedicated it to the Scottish naturalist Robert Sibbald. Remember three times three: three
    leaflets with three teeth each.
traits:
  plant_group: [herb]
  growth_form: [creeping, rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [five]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [blue_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [snowbed, alpine_grassland]
  altitude: [alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [sun]
