id: 238
scientific_name: Digitalis grandiflora
author: Mill.
synonyms: [Digitalis ambigua]
common_names:
  de: Großblütiger Fingerhut
  de_ch: Grossblütiger Fingerhut
  en: Yellow Foxglove
levels: [L2, L3]
height_cm: [50, 100]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Alle Teile sind durch Herzglykoside sehr giftig; schon wenige Blätter können tödlich sein.
  en: All parts are highly poisonous owing to cardiac glycosides; a few leaves can be fatal.
key_features:
  - organ: flower
    de: Blüten blassgelb, 3–4 cm, bauchig, innen braun geadert
    en: Flowers pale yellow, 3–4 cm, bellied, brown-netted inside
  - organ: leaf
    de: Blätter lanzettlich, fein gesägt, am Rand behaart
    en: Leaves lanceolate, finely serrate, hairy at the edge
morphology:
  de: >-
    Der unverzweigte Stängel ist im oberen Teil drüsig behaart. Die wechselständigen Blätter sind
    oberseits glänzend grün und auf den Nerven der Unterseite flaumig; die oberen sitzen. In einer
    einseitswendigen Traube hängen weit offene, außen drüsige Röhrenglocken mit schiefem Saum
    und vorgezogener Unterlippe.
  en: >-
    The unbranched stem is glandular-hairy in its upper part. The alternate leaves are shiny green
    above and downy on the veins beneath; the upper ones are sessile. Wide-mouthed tubular bells,
    glandular outside, hang in a one-sided raceme, each with an oblique rim and a projecting lower
    lip.
facts:
  de: >-
    Die ausdauernde Art besiedelt sonnige Waldschläge, Säume und Blockhalden der Berge. Ihre Blüten
    sind auf Hummeln zugeschnitten, die ganz hineinkriechen; beim kleinblütigen Gelben Fingerhut
    (Digitalis lutea) ist die Röhre dafür zu eng.
  en: >-
    This perennial colonises sunny clearings, wood margins and boulder slopes in the mountains.
    Its flowers are made to measure for bumblebees, which crawl right in; in the small-flowered
    Digitalis lutea the tube is too narrow for that.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest_edge, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade, sun]
