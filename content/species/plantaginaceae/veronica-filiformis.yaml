id: 789
scientific_name: Veronica filiformis
author: Sm.
synonyms: []
common_names:
  de: Faden-Ehrenpreis
  de_ch: Faden-Ehrenpreis
  en: Slender Speedwell
levels: [L2, L3]
height_cm: [2, 10]
flowering_months: [4, 5]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: habit
    de: Fadendünne, wurzelnde Triebe bilden Teppiche im Rasen
    en: Thread-thin, rooting shoots carpet lawns
  - organ: leaf
    de: Blätter rundlich nierenförmig, nur 5–10 mm breit
    en: Leaves round to kidney-shaped, only 5–10 mm wide
  - organ: flower
    de: Blüten hellblau, Stiel mehrfach länger als das Blatt
    en: Flowers pale blue, stalk several times longer than the leaf
morphology:
  de: >-
    Die ausdauernden, fein behaarten Stängel kriechen weit und verweben sich zu Matten. Ihre kurz
    gestielten, seicht gekerbten Blättchen stehen an nicht blühenden Trieben gegenständig, sonst
    wechselständig. Die etwa 1 cm breiten, lilablau geaderten Blüten mit weißlichem unterem Zipfel
    erheben sich einzeln über das Laub. Kapseln findet man fast nie.
  en: >-
    The perennial, finely hairy stems creep widely and weave into mats. Their short-stalked, shallowly
    crenate leaves are opposite on barren shoots and otherwise alternate. The flowers, about 1
    cm wide, veined lilac-blue and with a whitish lower lobe, rise singly above the foliage. Capsules
    are hardly ever found.
facts:
  de: >-
    Die Art kam als Zierpflanze aus dem Kaukasus. Weil sie selbststeril ist und meist nur ein
    Klon beisammen wächst, fruchtet sie kaum; dafür verteilt der Rasenmäher ihre Sprossstücke
    umso wirksamer.
  en: >-
    It arrived from the Caucasus as an ornamental. Being self-sterile and usually present as a
    single clone, it rarely fruits; the lawnmower scatters its stem fragments all the more effectively.
traits:
  plant_group: [herb]
  growth_form: [creeping]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [10_to_20_mm, 5_to_10_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [veined, contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, opposite]
  leaf_shape: [round, kidney]
  leaf_division: [simple]
  foliage_type: [tiny, rounded]
  leaf_margin: [crenate]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [heart, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [heart, flat]
  fruit_appendage: [none]
  habitat: [meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun, half_shade]
