id: 361
scientific_name: Hippocrepis comosa
author: L.
synonyms: []
common_names:
  de: Hufeisenklee
  de_ch: Schopfiger Hufeisenklee
  en: Horseshoe Vetch
levels: [L1, L2, L3, SILVER]
height_cm: [8, 25]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter unpaarig gefiedert mit vier bis sieben Paaren
    en: Leaves odd-pinnate with four to seven pairs
  - organ: flower
    de: Gelbe Blüten kranzförmig in lang gestielter Dolde
    en: Yellow flowers in a long-stalked, wreath-like umbel
  - organ: fruit
    de: Hülse aus U-förmigen Gliedern
    en: Pod made of U-shaped segments
morphology:
  de: >-
    Aus verholztem Grund breiten sich niederliegende, fast kahle Triebe aus. Die lang gestielten
    Blätter tragen neun bis fünfzehn schmale, oft ausgerandete Fiedern. Fünf bis zwölf gelbe Blüten
    stehen im Kranz; ihre lang genagelte Fahne ist häufig braun geadert. Die geschlängelten Hülsen
    spreizen und zerfallen in hufeisenförmige Glieder.
  en: >-
    Prostrate, almost hairless shoots spread from a woody base. The long-stalked leaves carry
    nine to fifteen narrow, often notched leaflets. Five to twelve yellow flowers stand in a ring,
    their long-clawed standard frequently veined with brown. The wavy pods spread apart and break
    into horseshoe-shaped segments.
facts:
  de: >-
    Der Kalkzeiger ernährt die Raupen des Silbergrünen und des Himmelblauen Bläulings. Griechisch
    hippos, Pferd, und krepis, Schuh, beschreiben die Frucht. Zwischen den langen Nägeln der Kronblätter
    kann man seitlich hindurchsehen.
  en: >-
    This lime indicator feeds the caterpillars of the Chalkhill and Adonis Blues. Greek hippos,
    horse, and krepis, shoe, describe the fruit. From the side you can see right through between
    the long petal claws.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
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
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [umbel]
  inflorescence_outline: [ball, bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain, veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded, notched]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [10_to_20, 5_to_9]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [dry_grassland, rock, alpine_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
