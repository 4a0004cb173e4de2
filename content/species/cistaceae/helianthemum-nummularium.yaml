id: 349
scientific_name: Helianthemum nummularium
author: (L.) Mill.
synonyms: [Helianthemum chamaecistus, Helianthemum vulgare]
common_names:
  de: Gewöhnliches Sonnenröschen
  de_ch: Gemeines Sonnenröschen
  en: Common Rock-rose
levels: [L2, L3, SILVER]
height_cm: [10, 40]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Fünf gelbe, zerknitterte Kronblätter, viele Staubblätter
    en: Five crumpled yellow petals, many stamens
  - organ: leaf
    de: Blätter gegenständig, ganzrandig, mit lanzettlichen Nebenblättern
    en: Leaves opposite, entire, with lanceolate stipules
  - organ: flower
    de: Drei große gestreifte und zwei winzige Kelchblätter
    en: Three large striped sepals and two tiny ones
morphology:
  de: >-
    Die am Grund verholzten Triebe liegen nieder und steigen bogig auf. Die länglich ovalen Blätter
    sind am Rand oft umgerollt und unterseits je nach Unterart graufilzig oder grün; ihre Nebenblätter
    sind länger als der Blattstiel. Aus nickenden Knospen öffnen sich nacheinander 2–3 cm breite,
    goldgelbe Blüten mit seidenpapierdünnen Kronblättern.
  en: >-
    The shoots, woody at the base, trail and then curve upwards. The oblong-oval leaves often
    have rolled margins and are grey-felted or green beneath according to subspecies; their stipules
    exceed the leaf stalk. Nodding buds open one after another into golden flowers 2–3 cm wide
    with petals as thin as tissue paper.
facts:
  de: >-
    Jede Blüte öffnet sich nur bei Sonne und verliert ihre Kronblätter meist noch am selben Tag.
    Berührt man die Staubblätter, spreizen sie langsam nach außen. In Magerrasen lebt die Art
    mit Pilzen zusammen, die sonst Waldbäume begleiten.
  en: >-
    Each flower opens only in sunshine and usually drops its petals the same day. Touch the stamens
    and they slowly spread outwards. In dry grassland the species partners fungi that otherwise
    accompany forest trees.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, ascending]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme, coiled_cyme]
  inflorescence_outline: [single, bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval, tiny]
  leaf_margin: [entire, rolled]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, soft]
  leaf_color: [green]
  leaf_underside: [white_hairy, green]
  leaf_texture: [leathery]
  stipules: [small]
  leaf_persistence: [evergreen]
  stem_hairs: [appressed, felted]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, alpine_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
