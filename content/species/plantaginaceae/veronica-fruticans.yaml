id: 790
scientific_name: Veronica fruticans
author: Jacq.
synonyms: [Veronica saxatilis]
common_names:
  de: Felsen-Ehrenpreis
  de_ch: Felsen-Ehrenpreis
  en: Rock Speedwell
levels: [L3]
height_cm: [5, 15]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten tiefblau mit purpurrotem Ring um den weißen Schlund
    en: Flowers deep blue with a crimson ring round the white throat
  - organ: leaf
    de: Blätter klein, länglich, glänzend, fast ganzrandig
    en: Leaves small, oblong, glossy, almost entire
morphology:
  de: >-
    Die am Grund verholzten Stängel verzweigen sich zu lockeren kleinen Büschen. Ihre gegenständigen,
    etwas dicklichen Blätter sind 1–2 cm lang und nahezu kahl. Die endständige Traube trägt nur
    wenige, dafür 10–15 mm breite Blüten. Blütenstiele, Kelche und die eiförmige Kapsel sind kurz
    behaart, aber drüsenlos.
  en: >-
    The stems, woody at the base, branch into loose little bushes. Their opposite, somewhat thick
    leaves are 1–2 cm long and nearly hairless. The terminal raceme carries only a few flowers,
    but these are 10–15 mm across. Pedicels, calyces and the ovoid capsule are shortly hairy but
    lack glands.
facts:
  de: >-
    Er wächst auf sonnigen Felsbändern und in steinigen Rasen, häufiger über Silikat als über
    Kalk. Fruticans bedeutet strauchig werdend. Der rote Augenring unterscheidet ihn auf einen
    Blick von den anderen blauen Arten der Alpen.
  en: >-
    It grows on sunny ledges and in stony turf, more often over silicate than limestone. Fruticans
    means becoming shrubby. The red eye-ring separates it at a glance from the other blue speedwells
    of the Alps.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [star]
  flower_shade: [dark]
  petal_count: [four]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways, upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [free]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, obovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire, crenate]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg, flat]
  fruit_appendage: [none]
  habitat: [rock, alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, acidic]
  light: [sun]
