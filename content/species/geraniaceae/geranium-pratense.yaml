id: 325
scientific_name: Geranium pratense
author: L.
synonyms: []
common_names:
  de: Wiesen-Storchschnabel
  de_ch: Wiesen-Storchschnabel
  en: Meadow Crane's-bill
levels: [BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [6, 8]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten groß, hell blauviolett, Stiele später herabgebogen
    en: Flowers large, light violet-blue, stalks later bent down
  - organ: leaf
    de: Blätter fast bis zum Grund in schmale, fiederspaltige Abschnitte geteilt
    en: Leaves cut almost to the base into narrow, pinnatifid segments
morphology:
  de: >-
    Die kräftige Staude ist im Blütenstand dicht drüsig behaart. Ihre großen Blätter sind tief
    in meist sieben Abschnitte mit schmalen, spitzen Zipfeln zerteilt. Die paarigen, drei bis
    vier Zentimeter breiten, blauen Blüten blicken zur Seite; ihre Staubfäden sind am Grund dreieckig
    verbreitert. Verblüht nicken die Stiele, zur Reife richten sie sich wieder auf.
  en: >-
    This robust perennial is densely glandular in the inflorescence. Its large leaves are deeply
    divided into usually seven segments with narrow, pointed lobes. The paired blue flowers, three
    to four centimetres wide, face sideways; their filaments widen into a triangle at the base.
    The stalks nod after flowering and straighten again when ripe.
facts:
  de: >-
    Die Art färbt lehmige Glatthaferwiesen der Tieflagen im Hochsommer blau und weicht bei häufigem
    Schnitt an Straßenränder aus. Die reifen Grannen schnellen hoch und schleudern die Samen etwa
    zwei Meter weit.
  en: >-
    It turns loamy lowland hay meadows blue in high summer and retreats to road verges where cutting
    is frequent. The ripe awns spring upwards and hurl the seeds about two metres.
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
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite, basal]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
