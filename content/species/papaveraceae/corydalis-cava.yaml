id: 209
scientific_name: Corydalis cava
author: (L.) Schweigg. & Körte
synonyms: []
common_names:
  de: Hohler Lerchensporn
  de_ch: Hohlknolliger Lerchensporn
  en: Hollowroot
levels: [SILVER]
height_cm: [15, 30]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig durch Alkaloide wie Bulbocapnin, vor allem die Knolle.
  en: Poisonous, above all the tuber, through alkaloids such as bulbocapnine.
key_features:
  - organ: flower
    de: Blüten lang gespornt, purpurn oder weiß, Tragblätter ganzrandig
    en: Flowers long-spurred, purple or white, bracts entire
  - organ: leaf
    de: Zwei zarte, blaugrüne, doppelt dreizählige Blätter
    en: Two delicate, blue-green, twice ternate leaves
morphology:
  de: >-
    Aus einer hohl werdenden Knolle treibt ein kahler, unverzweigter Stängel ohne Schuppenblatt
    am Grund. Er trägt zwei bläulich grüne, doppelt dreizählige Blätter und eine Traube aus zehn
    bis zwanzig purpurnen oder weißen Blüten. Deren langer Sporn ist am Ende abwärts gekrümmt.
    Die Tragblätter sind eiförmig und ungeteilt.
  en: >-
    A tuber that becomes hollow sends up a hairless, unbranched stem with no scale leaf at its
    base. It carries two bluish-green, twice ternate leaves and a raceme of ten to twenty purple
    or white flowers. Their long spur curves down at the tip. The bracts are ovate and undivided.
facts:
  de: >-
    Die Blütenform erinnert an die Haubenlerche mit ihrer langen Hinterzehe. In nährstoffreichen
    Laubwäldern wachsen beide Farbformen gemischt. Pelzbienen bestäuben sie, während Erdhummeln
    den Sporn anbeißen und Nektar rauben.
  en: >-
    The flower's shape recalls the Crested Lark with its long hind claw. Both colour forms grow
    mixed in fertile broadleaved woods. Flower bees pollinate them, while short-tongued bumblebees
    pierce the spur and steal the nectar.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, white]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [long]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [multiply_divided]
  foliage_type: [celery_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [calcareous, neutral]
  light: [shade, half_shade]
