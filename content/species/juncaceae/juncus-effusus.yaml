id: 386
scientific_name: Juncus effusus
author: L.
synonyms: []
common_names:
  de: Flatter-Binse
  de_ch: Flatter-Binse
  en: Soft-rush
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 120]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel glatt, glänzend grün, Mark zusammenhängend
    en: Stem smooth, glossy green, pith continuous
  - organ: flower
    de: Spirre scheinbar seitenständig, meist locker
    en: Inflorescence seemingly lateral, usually loose
morphology:
  de: >-
    Große Horste aus runden, weichen, grasgrünen Stängeln, die frisch völlig glatt und mit weißem
    Mark gefüllt sind. Die Blätter sind zu matten, braunen Grundscheiden rückgebildet. Ein langes
    Hüllblatt setzt den Stängel fort und drängt die vielblütige, grünlich braune Spirre zur Seite.
    Die Kapsel ist oben eingedrückt.
  en: >-
    Large tufts of round, soft, grass-green stems that are perfectly smooth when fresh and filled
    with white pith. The leaves are reduced to dull brown basal sheaths. A long bract continues
    the stem and pushes the many-flowered, greenish-brown inflorescence aside. The capsule is
    dimpled on top.
facts:
  de: >-
    Auf nassen, zertretenen Weiden breitet sich die vom Vieh gemiedene Art stark aus. Ihr Mark
    lässt sich in einem Stück herausschieben und diente früher als Lampendocht.
  en: >-
    Shunned by livestock, it spreads vigorously on wet, poached pasture. Its pith can be pushed
    out in one piece and was once dipped in fat to make rushlights.
traits:
  plant_group: [rush]
  growth_form: [tuft]
  graminoid_habit: [rush_like]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown, green]
  inflorescence_outline: [bunch, spray]
  graminoid_inflorescence_posture: [upright]
  glume_color: [pale, brown]
  rush_inflorescence: [lateral]
  leaf_arrangement: [basal]
  leaf_shape: [scale, linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [reduced, round]
  blade_width: [2_to_5_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [wetland, forest_edge, meadow]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
