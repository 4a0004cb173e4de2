id: 223
scientific_name: Cypripedium calceolus
author: L.
synonyms: []
common_names:
  de: Frauenschuh
  de_ch: Frauenschuh
  en: Lady's-slipper
levels: [L1, L2, L3]
height_cm: [20, 60]
flowering_months: [5, 7]
red_list:
  ch: VU
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die Drüsenhaare von Blättern und Stängel können Hautausschlag auslösen.
  en: The glandular hairs on the leaves and stem can cause a rash.
key_features:
  - organ: flower
    de: Große, gelbe, schuhförmig aufgeblasene Lippe
    en: Large yellow lip inflated like a shoe
  - organ: flower
    de: Vier abstehende, purpurbraune Perigonblätter
    en: Four spreading, maroon tepals
morphology:
  de: >-
    Der kurzhaarige Stängel trägt drei bis fünf breit elliptische, längs gefaltete, fein bewimperte
    Blätter und meist ein bis zwei Blüten. Die 3–4 cm lange Lippe ist hohl und innen rot punktiert.
    Von den schmalen, braunen Perigonblättern sind die seitlichen gedreht und die beiden unteren
    zu einem verwachsen.
  en: >-
    The downy stem carries three to five broadly elliptic, pleated, finely fringed leaves and
    usually one or two flowers. The lip, 3–4 cm long, is hollow and dotted red inside. Of the
    narrow brown tepals the lateral ones are twisted and the lower two are joined into one.
facts:
  de: >-
    Die Blüte ist eine Kesselfalle: Sandbienen rutschen hinein und entkommen nur an Narbe und
    Staubblättern vorbei. Ausgraben hat die streng geschützte Art lichter Kalkwälder vielerorts
    ausgerottet.
  en: >-
    The flower is a trap: mining bees slip in and can escape only past the stigma and stamens.
    Digging has wiped out this strictly protected plant of open limestone woods in many places.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, brown]
  flower_shape: [orchid]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [one, 2_to_5]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [pouch]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [sheathing, clasping]
  leaf_venation: [parallel]
  leaf_hairs: [ciliate, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [half_shade]
