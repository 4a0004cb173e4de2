id: 646
scientific_name: Salix herbacea
author: L.
synonyms: []
common_names:
  de: Kraut-Weide
  de_ch: Kraut-Weide
  en: Dwarf Willow
levels: [L3]
height_cm: [1, 5]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter rundlich, fein gekerbt, beiderseits glänzend grün
    en: Leaves roundish, finely crenate, shiny green on both sides
  - organ: habit
    de: Nur zweiblättrige Triebspitzen ragen aus dem Boden
    en: Only two-leaved shoot tips emerge from the soil
morphology:
  de: >-
    Stämmchen und Äste kriechen unterirdisch, über den Boden ragen nur kurze, krautig wirkende
    Triebe mit meist zwei Blättern. Diese sind fast kreisrund, ein bis zwei Zentimeter groß, kahl,
    kerbig gesägt und fein netzadrig. Zwischen ihnen sitzt ein winziges Kätzchen aus höchstens
    zwölf Blüten. Die kahlen Kapseln färben sich rot.
  en: >-
    Trunk and branches creep underground, and only short, herb-like shoots, usually with two leaves,
    rise above the soil. The leaves are almost circular, one to two centimetres across, hairless,
    round-toothed and finely net-veined. Between them sits a tiny catkin of twelve flowers at
    most. The hairless capsules turn red.
facts:
  de: >-
    Linné nannte sie den kleinsten aller Bäume. In Schneetälchen auf Silikat verbringt sie acht
    bis zehn Monate unter der Schneedecke. Ein nur bleistiftdickes Stämmchen kann mehrere Jahrzehnte
    alt sein.
  en: >-
    Linnaeus called it the smallest of all trees. In snowbeds on silicate rock it spends eight
    to ten months under snow. A trunk no thicker than a pencil may be several decades old.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, creeping]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [ball, candle]
  inflorescence_size: [under_3_cm]
  flower_count: [2_to_5, 6_to_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [with_leaves, after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [round]
  leaf_division: [simple]
  foliage_type: [tiny, rounded]
  leaf_margin: [crenate, serrate]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded, notched]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [snowbed]
  altitude: [alpine]
  soil_moisture: [damp]
  soil_reaction: [acidic]
  light: [sun]
