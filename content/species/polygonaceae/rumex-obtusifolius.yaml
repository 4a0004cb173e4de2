id: 635
scientific_name: Rumex obtusifolius
author: L.
synonyms: []
common_names:
  de: Stumpfblättriger Ampfer
  de_ch: Stumpfblättriger Ampfer
  en: Broad-leaved Dock
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [50, 120]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference notes skin irritation, which is uncommon; it is a fodder weed rather than a poisonous
  plant.
key_features:
  - organ: leaf
    de: Blätter groß, breit länglich, am Grund herzförmig, flach
    en: Leaves large, broadly oblong, heart-shaped at the base, flat
  - organ: fruit
    de: Fruchtklappen dreieckig, am Rand gezähnt
    en: Fruit valves triangular, toothed at the edge
morphology:
  de: >-
    Kräftige Staude mit tiefer Pfahlwurzel und bis dreißig Zentimeter langen, breit elliptischen
    Grundblättern, die am Grund herzförmig, vorn meist stumpf und oft rot geadert sind. Die Rispe
    hat schräg aufrechte Äste mit oben blattlosen Blütenquirlen. Die länglich dreieckigen Fruchtklappen
    sind beiderseits spitz gezähnt; meist trägt nur eine von ihnen eine Schwiele.
  en: >-
    A robust perennial with a deep taproot and broadly elliptic basal leaves up to thirty centimetres
    long, heart-shaped at the base, usually blunt and often red-veined. The panicle has ascending
    branches whose upper whorls are leafless. The oblong-triangular valves have sharp teeth on
    both sides, and usually only one bears a wart.
facts:
  de: >-
    Die «Blacke» ist das gefürchtetste Unkraut güllegedüngter Wiesen: Ihre Samen überstehen den
    Kuhmagen, und der Wurzelkopf treibt immer wieder aus. Der grün glänzende Ampferblattkäfer
    durchlöchert ihr Laub.
  en: >-
    It is the most dreaded weed of slurry-fed grassland: the seeds survive a cow's gut, and the
    root crown sprouts again and again. The shiny Green Dock Beetle riddles its leaves with holes.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, red]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle, whorls]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [rhubarb_like, oval]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [sheath]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [wing]
  habitat: [meadow, ruderal, arable]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [sun]
