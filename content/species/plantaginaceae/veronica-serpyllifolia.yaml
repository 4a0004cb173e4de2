id: 794
scientific_name: Veronica serpyllifolia
author: L.
synonyms: []
common_names:
  de: Quendel-Ehrenpreis
  de_ch: Thymian-Ehrenpreis
  en: Thyme-leaved Speedwell
levels: [SILVER]
height_cm: [5, 25]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten weißlich mit blauvioletten Adern, in endständiger Traube
    en: Flowers whitish with violet-blue veins, in a terminal raceme
  - organ: leaf
    de: Blätter klein, oval, kahl, fast ganzrandig
    en: Leaves small, oval, hairless, almost entire
morphology:
  de: >-
    Der Stängel kriecht am Grund, wurzelt und richtet sich dann auf; er ist nur sehr kurz flaumig.
    Die glatten, etwas glänzenden Blattpaare gehen allmählich in schmale, wechselständige Tragblätter
    über. Die 5–7 mm breiten Blüten stehen locker auf kurzen Stielen. Die herzförmige Kapsel ist
    breiter als lang.
  en: >-
    The stem creeps and roots at the base before turning upright, and is only minutely downy.
    The smooth, slightly glossy leaf pairs pass gradually into narrow, alternate bracts. The flowers,
    5–7 mm wide, are loosely spaced on short stalks. The heart-shaped capsule is wider than long.
facts:
  de: >-
    Er erträgt Tritt und verdichteten Lehm und wächst in Weiden, Parkrasen und auf Waldwegen.
    Die Blätter erinnern an Thymian, duften aber nicht. Im Gebirge kommt eine Unterart mit größeren,
    blauen Blüten vor.
  en: >-
    It tolerates trampling and compacted loam, growing in pastures, park lawns and on forest tracks.
    The leaves recall thyme but have no scent. A subspecies with larger, blue flowers occurs in
    the mountains.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, blue]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire, crenate]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [heart, flat]
  fruit_appendage: [none]
  habitat: [meadow, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
