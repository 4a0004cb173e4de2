id: 498
scientific_name: Orchis ustulata
author: L.
synonyms: [Neotinea ustulata]
common_names:
  de: Brand-Knabenkraut
  de_ch: Schwärzliches Knabenkraut
  en: Burnt Orchid
levels: [L3]
height_cm: [10, 30]
flowering_months: [5, 7]
red_list:
  ch: NT
  de: '2'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Ähre oben schwarzrot, unten weißlich
    en: Spike blackish red at the top, whitish below
  - organ: flower
    de: Winzige weiße Lippe mit roten Punkten
    en: Tiny white lip with red dots
morphology:
  de: >-
    Zierliche Orchidee mit ungefleckten, bläulich grünen, lanzettlichen Blättern, von denen die
    oberen den Stängel scheidig umfassen. Die dichte Ähre besteht aus vielen nur 5–8 mm großen
    Blüten. Ihr kugeliger Helm ist außen dunkel purpurn und bleicht später aus. Die dreilappige
    Lippe gleicht einem Männchen, der Sporn ist kurz.
  en: >-
    A dainty orchid with unspotted, bluish-green, lanceolate leaves, the upper ones sheathing
    the stem. The dense spike consists of many flowers only 5–8 mm across. Their rounded hood
    is dark purple outside and fades later. The three-lobed lip resembles a tiny figure, and the
    spur is short.
facts:
  de: >-
    Die dunklen Knospen lassen die Ährenspitze wie angesengt aussehen; nichts anderes bedeutet
    ustulata. Die nach Honig duftende Art magerer Wiesen wird vor allem von Raupenfliegen bestäubt.
  en: >-
    The dark buds make the tip of the spike look scorched, which is just what ustulata means.
    This honey-scented species of poor meadows is pollinated mainly by tachinid flies.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, purple]
  flower_shape: [orchid]
  flower_shade: [dark]
  petal_count: [six]
  flower_size: [5_to_10_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [spotted, two_colored]
  spur: [short]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [three_lobed]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
