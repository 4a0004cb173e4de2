id: 447
scientific_name: Lysimachia nemorum
author: L.
synonyms: []
common_names:
  de: Hain-Gilbweiderich
  de_ch: Hain-Gilbweiderich
  en: Yellow Pimpernel
levels: [L2, L3, SILVER]
height_cm: [5, 25]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Gelbe Sternblüten um 1 cm, auf haarfeinen, langen Stielen
    en: Starry yellow flowers about 1 cm, on long, hair-fine stalks
  - organ: leaf
    de: Blätter gegenständig, eiförmig, spitz
    en: Leaves opposite, ovate, pointed
morphology:
  de: >-
    Der zarte, kahle Stängel liegt nieder, wurzelt nur im unteren Teil und steigt an der Spitze
    auf. Die hellgrünen, ganzrandigen Blätter sind kurz gestielt. Einzeln aus ihren Achseln entspringen
    flach ausgebreitete Blüten, deren Stiele meist das Blatt überragen. Die Kelchzipfel sind schmal
    pfriemlich.
  en: >-
    The delicate, hairless stem trails, roots only in its lower part and rises at the tip. The
    light green, entire leaves are short-stalked. Flat, open flowers spring singly from their
    axils on stalks that usually exceed the leaf. The calyx lobes are narrow and awl-shaped.
facts:
  de: >-
    Er zeigt sickerfeuchte, eher kalkarme Stellen in Bergwäldern an und säumt dort Quellen und
    Wegrinnen. Nemorum heißt der Haine. In der Tracht gleicht er einem gelb blühenden Gauchheil,
    mit dem er nah verwandt ist.
  en: >-
    It marks flushed, rather lime-poor ground in upland woods, lining springs and track ruts.
    Nemorum means of the groves. It looks like a yellow version of Scarlet Pimpernel, to which
    it is closely related.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched, from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [acidic, neutral]
  light: [shade, half_shade]
