id: 66
scientific_name: Armeria maritima
author: (Mill.) Willd.
synonyms: [Armeria vulgaris, Statice armeria]
common_names:
  de: Gewöhnliche Grasnelke
  de_ch: Gewöhnliche Grasnelke
  en: Thrift
levels: [SILVER]
height_cm: [10, 50]
flowering_months: [5, 10]
red_list:
  ch: null
  de: V
origin:
  ch: null
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Rosa Köpfchen mit trockenhäutiger Hülle
    en: Pink head with papery bracts
  - organ: stem
    de: Stängel blattlos, unter dem Köpfchen mit häutiger Scheide
    en: Stem leafless, with a papery sheath below the head
  - organ: leaf
    de: Blätter grasartig, in dichten Polstern
    en: Leaves grass-like, in dense cushions
morphology:
  de: >-
    Über einer Pfahlwurzel stehen dichte Büschel schmal linealischer, meist einnerviger Blätter.
    Jeder blattlose Schaft trägt ein halbkugeliges, etwa zwei Zentimeter breites Köpfchen rosafarbener,
    fünfzähliger Blüten. Von den trockenen Hüllblättern zieht sich eine röhrige, bräunliche Scheide
    am Schaft hinab. Der trichterförmige, häutige Kelch bleibt an der Frucht.
  en: >-
    Dense tufts of narrowly linear, usually one-veined leaves stand above a taproot. Each leafless
    scape bears a domed head of pink, five-parted flowers about two centimetres across. A tubular,
    brownish sheath runs down the scape from the dry bracts. The funnel-shaped, papery calyx stays
    on the fruit.
facts:
  de: >-
    Sie ist weder Gras noch Nelke, sondern ein Bleiwurzgewächs. Ihre Unterarten besiedeln Salzwiesen,
    Sandtrockenrasen und Schwermetallhalden; überschüssiges Salz scheidet sie über Drüsen der
    Blätter aus.
  en: >-
    Though often called sea pink, it belongs to the leadwort family. Its subspecies inhabit salt
    marshes, dry sandy turf and heavy-metal spoil; it excretes surplus salt through glands on
    the leaves.
traits:
  plant_group: [herb]
  growth_form: [rosette, cushion]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [nut]
  fruit_shape: [elongated]
  fruit_appendage: [husk]
  habitat: [dry_grassland]
  altitude: [colline]
  soil_moisture: [dry]
  soil_reaction: [acidic, neutral]
  light: [sun]
