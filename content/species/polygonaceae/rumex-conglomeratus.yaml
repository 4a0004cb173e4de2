id: 633
scientific_name: Rumex conglomeratus
author: Murray
synonyms: []
common_names:
  de: Knäuel-Ampfer
  de_ch: Knäuelblütiger Ampfer
  en: Clustered Dock
levels: [SILVER]
height_cm: [30, 80]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The listed skin irritation is slight and shared by docks in general; no poisoning hazard from
  handling.
key_features:
  - organ: flower
    de: Blütenknäuel entfernt, fast bis zur Spitze mit Tragblättern
    en: Flower clusters well spaced, leafy almost to the tip
  - organ: fruit
    de: Fruchtklappen schmal, ganzrandig, alle drei mit großer Schwiele
    en: Fruit valves narrow, entire, all three with a large wart
morphology:
  de: >-
    Der oft etwas hin und her gebogene Stängel verzweigt sich in weit abstehende Äste. Die Grundblätter
    sind länglich, am Grund abgerundet und kaum gewellt. Die Blütenknäuel stehen deutlich voneinander
    entfernt, und fast jedes hat ein Tragblatt. Jede der drei zungenförmigen, nur drei Millimeter
    langen Fruchtklappen trägt eine dicke Schwiele.
  en: >-
    The often slightly zigzag stem divides into widely spreading branches. The basal leaves are
    oblong, rounded at the base and scarcely wavy. The flower clusters are well separated, and
    nearly every one has a leafy bract. Each of the three tongue-shaped valves, only three millimetres
    long, bears a thick wart.
facts:
  de: >-
    Die korkigen Schwielen wirken als Schwimmkörper und passen zu seinem Leben an Ufern, Gräben
    und in zeitweise überfluteten Weiden. Der ähnliche Hain-Ampfer hat nur eine Schwiele.
  en: >-
    The corky warts act as floats, which suits its life on banks, in ditches and in periodically
    flooded pastures. The similar Wood Dock has only a single wart on each fruit.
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
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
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
  habitat: [water, wetland, ruderal]
  altitude: [colline]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun]
