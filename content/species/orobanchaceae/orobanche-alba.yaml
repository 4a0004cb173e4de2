id: 500
scientific_name: Orobanche alba
author: Willd.
synonyms: [Orobanche epithymum]
common_names:
  de: Quendel-Sommerwurz
  de_ch: Thymian-Würger
  en: Thyme Broomrape
levels: [L2, L3]
height_cm: [10, 30]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '2'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Ohne Blattgrün, rötlich braun, auf Lippenblütlern schmarotzend
    en: Without chlorophyll, reddish brown, parasitic on labiates
  - organ: flower
    de: Blüten weißlich, rot geadert, mit dunklen Drüsenhaaren
    en: Flowers whitish, red-veined, with dark glandular hairs
  - organ: flower
    de: Narbe dunkelrot; Duft nach Gewürznelken
    en: Stigma dark red; scent of cloves
morphology:
  de: >-
    Der unverzweigte, drüsig behaarte Stängel ist am Grund verdickt und trägt statt Laub nur lanzettliche
    Schuppen. Die ziemlich lockere Ähre besteht aus 15–25 mm langen, bauchigen Rachenblüten, die
    gegen den Saum purpurn überlaufen sind. Der Mittellappen der Unterlippe ist größer als die
    seitlichen.
  en: >-
    The unbranched, glandular-hairy stem is swollen at the base and bears only lanceolate scales
    instead of foliage. The rather loose spike consists of bellied, two-lipped flowers 15–25 mm
    long, flushed purple towards the rim. The middle lobe of the lower lip is larger than the
    side ones.
facts:
  de: >-
    Der Vollschmarotzer lebt in Trockenrasen auf Thymian und verwandten Lippenblütlern. Seine
    staubfeinen Samen keimen erst, wenn Signalstoffe einer Wirtswurzel sie erreichen. Trotz des
    Namens alba wirkt die Pflanze meist rötlich.
  en: >-
    Wholly parasitic, it lives on thyme and related labiates in dry grassland. Its dust-like seeds
    germinate only when chemical signals from a host root reach them. Despite the name alba, the
    plant usually looks reddish.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial, annual]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, red]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [alternate]
  leaf_shape: [scale]
  leaf_division: [reduced]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_hairs: [glandular]
  leaf_color: [not_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
