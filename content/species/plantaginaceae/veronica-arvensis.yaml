id: 785
scientific_name: Veronica arvensis
author: L.
synonyms: []
common_names:
  de: Feld-Ehrenpreis
  de_ch: Feld-Ehrenpreis
  en: Wall Speedwell
levels: [L2, L3, BRONZE, SILVER]
height_cm: [3, 25]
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
    de: Blüten himmelblau, nur 2–4 mm, fast ungestielt
    en: Flowers sky-blue, only 2–4 mm, almost stalkless
  - organ: leaf
    de: Untere Blätter eiförmig und gekerbt, obere schmal und ganzrandig
    en: Lower leaves ovate and crenate, upper narrow and entire
morphology:
  de: >-
    Das kleine, behaarte Kraut wächst aufrecht oder vom Grund an bogig verzweigt. Seine gegenständigen,
    etwa 1 cm langen Laubblätter gehen nach oben in wechselständige Tragblätter über. Zwischen
    diesen verstecken sich die winzigen Blüten in einer zuletzt stark verlängerten Traube. Die
    flache Kapsel ist tief herzförmig und bewimpert.
  en: >-
    This small, hairy herb grows erect or with curving branches from the base. Its opposite leaves,
    about 1 cm long, give way upwards to alternate bracts. The tiny flowers hide among these in
    a raceme that finally lengthens greatly. The flat capsule is deeply heart-shaped and fringed.
facts:
  de: >-
    Der kurzlebige Lückenfüller keimt meist im Herbst auf offenen Stellen in Äckern, Rasen und
    auf Mauerkronen. Er bestäubt sich überwiegend selbst. Unter den häufigen Acker-Arten der Gattung
    fällt er durch sitzende Früchte auf.
  en: >-
    A short-lived gap filler, it germinates mostly in autumn on bare spots in fields, lawns and
    wall tops. It is largely self-pollinated. Among the common arable speedwells it stands out
    by its stalkless fruits.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [along_stem, candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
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
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [crenate]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded, heart]
  leaf_attachment: [sessile, stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, in_lines]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [heart, flat]
  fruit_appendage: [none]
  habitat: [arable, ruderal, meadow]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
