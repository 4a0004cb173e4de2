id: 458
scientific_name: Medicago falcata
author: L.
synonyms: [Medicago sativa subsp. falcata]
common_names:
  de: Sichel-Luzerne
  de_ch: Gelbe Luzerne
  en: Sickle Medick
levels: [L3, SILVER]
height_cm: [20, 60]
flowering_months: [5, 9]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Hülse sichelförmig bis fast gerade
    en: Pod sickle-shaped to almost straight
  - organ: flower
    de: Gelbe, etwa zentimeterlange Blüten in kopfiger Traube
    en: Yellow flowers about a centimetre long in head-like racemes
morphology:
  de: >-
    Die niederliegenden bis aufsteigenden Stängel sind reich verzweigt. Die drei schmal keilförmigen
    Blättchen sind nur vorn gezähnt und enden in einem Spitzchen; das mittlere ist länger gestielt.
    Gelbe, sieben bis elf Millimeter lange Blüten drängen sich in kurzen Trauben. Die Hülse ist
    gekrümmt, aber nie schneckenartig gewunden.
  en: >-
    The prostrate to ascending stems branch freely. The three narrowly wedge-shaped leaflets are
    toothed only near the apex and end in a small point, the middle one on a longer stalk. Yellow
    flowers seven to eleven millimetres long crowd into short racemes. The pod is curved but never
    coiled like a snail.
facts:
  de: >-
    Die tief wurzelnde Art besiedelt Kalkmagerrasen und sonnige Säume; falcata heißt sichelförmig.
    Mit der Saat-Luzerne bildet sie fruchtbare Bastarde, deren Blüten zwischen Gelb, Grün und
    Violett schillern.
  en: >-
    This deep-rooted plant lives in limestone grassland and sunny fringes; falcata means sickle-shaped.
    With Lucerne it forms fertile hybrids whose flowers shift between yellow, green and violet.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme, head]
  inflorescence_outline: [ball, bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [toothed]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round, ridged]
  stem_hairs: [appressed]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [dry_grassland, forest_edge, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
