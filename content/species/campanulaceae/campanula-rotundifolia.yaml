id: 123
scientific_name: Campanula rotundifolia
author: L.
synonyms: []
common_names:
  de: Rundblättrige Glockenblume
  de_ch: Rundblättrige Glockenblume
  en: Harebell
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Stängelblätter linealisch, runde Grundblätter meist verwelkt
    en: Stem leaves linear, round basal leaves usually withered
  - organ: flower
    de: Mehrere nickende Glocken, Knospen aufrecht
    en: Several nodding bells, buds erect
  - organ: stem
    de: Stängel am Grund ringsum fein flaumig
    en: Stem finely downy all round at the base
morphology:
  de: >-
    Die dünnen, nur unten feinflaumigen Stängel tragen schmale, ganzrandige Blätter. Die namengebenden,
    lang gestielten, rundlich herzförmigen Grundblätter sind zur Blütezeit meist vertrocknet.
    In einer lockeren Rispe hängen an haarfeinen Stielen blauviolette, 1–2 cm lange Glocken mit
    pfriemlichen Kelchzipfeln. Die Knospen stehen aufrecht, die Kapseln nicken.
  en: >-
    The thin stems, finely downy only near the base, bear narrow, entire leaves. The long-stalked,
    rounded heart-shaped basal leaves behind the epithet have usually dried up by flowering time.
    Violet-blue bells 1–2 cm long with awl-shaped sepals hang on hair-thin stalks in a loose panicle.
    The buds are erect and the capsules nod.
facts:
  de: >-
    Der Name führt Anfänger in die Irre, denn runde Blätter findet man fast nur an nicht blühenden
    Rosetten oder im Schatten. Der Magerkeitszeiger wurzelt tief und besiedelt auch Mauerfugen
    und Felsspalten.
  en: >-
    The epithet misleads beginners, since round leaves are found almost only on non-flowering
    rosettes or in shade. This indicator of poor soil roots deeply and also colonises wall joints
    and rock crevices.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [bell]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [panicle, raceme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [nodding]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate, round]
  leaf_division: [simple]
  foliage_type: [grass_like, rounded]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, meadow, rock]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
