id: 634
scientific_name: Rumex crispus
author: L.
synonyms: []
common_names:
  de: Krauser Ampfer
  de_ch: Krauser Ampfer
  en: Curled Dock
levels: [BRONZE, SILVER]
height_cm: [30, 120]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: Skin irritation is rare and mild, and the oxalates are harmful only in quantity.
key_features:
  - organ: leaf
    de: Blätter lang lanzettlich, am Rand stark wellig kraus
    en: Leaves long lanceolate, strongly crisped at the edge
  - organ: fruit
    de: Fruchtklappen rundlich herzförmig, ungezähnt
    en: Fruit valves rounded heart-shaped, untoothed
morphology:
  de: >-
    Über einer gelben Pfahlwurzel stehen derbe, schmal lanzettliche Blätter von bis dreißig Zentimetern
    Länge, deren Rand auffällig kraus gewellt und deren Grund keilig bis gestutzt ist. Die Äste
    der schmalen, dichten Rispe liegen aufrecht an. Die rundlich herzförmigen Fruchtklappen sind
    ganzrandig; mindestens eine trägt eine deutliche Schwiele.
  en: >-
    Above a yellow taproot stand firm, narrowly lanceolate leaves up to thirty centimetres long,
    conspicuously crisped at the margin and wedge-shaped to truncate at the base. The branches
    of the narrow, dense panicle are held erect. The rounded heart-shaped valves are entire, and
    at least one bears a distinct wart.
facts:
  de: >-
    Er zeigt verdichtete, zeitweise staunasse Böden an. In einem berühmten Vergrabungsversuch
    keimten seine Samen noch nach achtzig Jahren. Die rostbraunen Fruchtstände bleiben den Winter
    über stehen.
  en: >-
    It indicates compacted soil that is waterlogged at times. In a famous burial experiment its
    seeds still germinated after eighty years. The rust-brown fruiting stems remain standing through
    the winter.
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
  inflorescence_outline: [spray, candle]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [wavy]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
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
  habitat: [ruderal, meadow, arable]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [sun]
