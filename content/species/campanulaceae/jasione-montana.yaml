id: 379
scientific_name: Jasione montana
author: L.
synonyms: []
common_names:
  de: Berg-Sandglöckchen
  de_ch: Berg-Sandrapunzel
  en: Sheep's-bit
levels: [SILVER]
height_cm: [10, 50]
flowering_months: [6, 9]
red_list:
  ch: NT
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Himmelblaue Köpfchen, Knospen gerade, fünf schmale Kronzipfel
    en: Sky-blue heads, buds straight, five narrow corolla lobes
  - organ: leaf
    de: Blätter klein, länglich, am Rand wellig, steifhaarig
    en: Leaves small, oblong, wavy-edged, stiffly hairy
morphology:
  de: >-
    Die vom Grund an verzweigten Stängel sind unten rauhaarig und beblättert, oben lang nackt.
    Die kleinen, sitzenden Blätter haben einen krausen Rand. Viele kurz gestielte Blüten bilden
    ein 1,5–2,5 cm breites, von Hüllblättern gestütztes Köpfchen. Die hellblaue Krone ist fast
    bis zum Grund in fünf Streifen geteilt, der keulige Griffel ragt heraus.
  en: >-
    The stems, branched from the base, are rough-haired and leafy below and bare for a long stretch
    above. The small, sessile leaves have a crisped margin. Many short-stalked flowers form a
    head 1.5–2.5 cm wide backed by bracts. The light blue corolla is split almost to the base
    into five strips, and the club-shaped style protrudes.
facts:
  de: >-
    Man hält sie leicht für eine Skabiose, doch wechselständige Blätter und fünf am Grund verbundene
    Staubbeutel weisen sie als Glockenblumengewächs aus. Trotz des Namens wächst sie vor allem
    auf kalkfreiem Sand tiefer Lagen.
  en: >-
    It is easily taken for a scabious, but alternate leaves and five anthers joined at the base
    show it to be a bellflower relative. Despite the epithet it grows mainly on lime-free sand
    at low altitudes.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [star]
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
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [wavy, entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, heath, rock]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
