id: 83
scientific_name: Astrantia major
author: L.
synonyms: []
common_names:
  de: Große Sterndolde
  de_ch: Grosse Sterndolde
  en: Astrantia
levels: [L2, L3]
height_cm: [30, 90]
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
    de: Einfache Dolde in einem Stern weißlich-rosa Hüllblätter
    en: Simple umbel in a star of whitish-pink bracts
  - organ: leaf
    de: Blätter handförmig fünf- bis siebenteilig, grannig gesägt
    en: Leaves palmately five- to seven-parted, with bristle-tipped teeth
morphology:
  de: >-
    Die kahle Staude hat lang gestielte, tief handförmig geteilte Grundblätter mit breiten, eingeschnitten
    gesägten Abschnitten. Der wenig beblätterte Stängel trägt einige 2–4 cm breite, einfache Dolden.
    Viele winzige, gestielte Blüten stehen darin wie in einem Nadelkissen, umgeben von derben,
    weißen bis rötlichen, grün geaderten Hüllblättern. Die Früchte sind schuppig.
  en: >-
    This hairless perennial has long-stalked, deeply palmate basal leaves with broad, jaggedly
    serrate segments. The sparsely leafy stem bears a few simple umbels 2–4 cm wide. Many tiny,
    stalked flowers stand in each like pins in a cushion, surrounded by firm, white to reddish,
    green-veined bracts. The fruits are scaly.
facts:
  de: >-
    Die Hülle übernimmt die Schauwirkung, sodass die ganze Dolde als eine Blume erscheint und
    kaum nach Doldenblütler aussieht. Zwittrige und männliche Blüten stehen gemischt. Die Art
    wächst in Bergwiesen und Säumen auf Kalk.
  en: >-
    The bracts take over the display, so the whole umbel reads as one bloom and hardly suggests
    an umbellifer. Bisexual and male flowers are mixed. The species grows in mountain meadows
    and wood margins on lime.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [serrate, double_serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [meadow, tall_herbs, forest_edge]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [half_shade, sun]
