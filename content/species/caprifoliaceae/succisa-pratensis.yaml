id: 732
scientific_name: Succisa pratensis
author: Moench
synonyms: [Scabiosa succisa]
common_names:
  de: Gewöhnlicher Teufelsabbiss
  de_ch: Abbisskraut
  en: Devil's-bit Scabious
levels: [SILVER]
height_cm: [20, 80]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Halbkugelige, blauviolette Köpfchen ohne vergrößerte Randblüten
    en: Domed, violet-blue heads without enlarged outer flowers
  - organ: leaf
    de: Blätter gegenständig, ungeteilt, meist ganzrandig
    en: Leaves opposite, undivided, usually entire
morphology:
  de: >-
    Über einer Rosette elliptischer, etwas glänzender Blätter mit hellem Mittelnerv steht ein
    anliegend behaarter Stängel mit wenigen lanzettlichen Blattpaaren. Die lang gestielten Köpfchen
    sind 1,5–2,5 cm breit, erst halbkugelig, dann kugelig. Alle Blüten sind etwa gleich groß,
    vierzipflig und dunkel blauviolett; zwischen ihnen sitzen Spreublätter, die Staubblätter ragen
    weit heraus.
  en: >-
    An appressed-hairy stem with a few pairs of lanceolate leaves stands over a rosette of elliptic,
    slightly glossy leaves with a pale midrib. The long-stalked heads are 1.5–2.5 cm wide, domed
    at first and then globular. All flowers are about equal, four-lobed and dark violet-blue,
    with scales between them and far-protruding stamens.
facts:
  de: >-
    Der Wurzelstock stirbt hinten ab und sieht wie abgebissen aus, der Sage nach vom Teufel. In
    spät gemähten Pfeifengraswiesen ist die Art die wichtigste Raupenpflanze des Goldenen Scheckenfalters.
  en: >-
    The rootstock dies off at the end and looks bitten short, by the Devil according to legend.
    In late-mown purple moor-grass meadows it is the main food plant of Marsh Fritillary caterpillars.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [funnel]
  flower_shade: [dark]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, epicalyx]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [wetland, heath]
  altitude: [colline, montane]
  soil_moisture: [damp]
  soil_reaction: [neutral, acidic]
  light: [sun]
