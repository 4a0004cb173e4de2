id: 534
scientific_name: Pinguicula vulgaris
author: L.
synonyms: []
common_names:
  de: Echtes Fettkraut
  de_ch: Gemeines Fettblatt
  en: Common Butterwort
levels: [L2, L3]
height_cm: [5, 15]
flowering_months: [5, 7]
red_list:
  ch: NT
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten violett mit weißem Schlundfleck und schlankem Sporn
    en: Flowers violet with a white throat patch and slender spur
  - organ: leaf
    de: Gelbgrüne, fettig glänzende, klebrige Rosette
    en: Yellow-green, greasy-looking, sticky rosette
morphology:
  de: >-
    Wie ein bleicher Seestern liegt die Rosette aus länglich eiförmigen, am Rand eingerollten
    Blättern auf dem nassen Grund. Drüsige Stiele tragen einzelne, leicht nickende Blüten, die
    mit dem pfriemlichen Sporn 15–22 mm messen. Die drei Lappen der Unterlippe spreizen und decken
    sich nicht. Die Kapsel ist eiförmig.
  en: >-
    The rosette of oblong-ovate leaves with inrolled edges lies on the wet ground like a pale
    starfish. Glandular stalks carry single, slightly nodding flowers that measure 15–22 mm with
    their awl-shaped spur. The three lobes of the lower lip spread apart without overlapping.
    The capsule is ovoid.
facts:
  de: >-
    Die fleischfressende Pflanze nährstoffarmer Flach- und Quellmoore fängt Mücken mit gestielten
    Drüsen und verdaut sie mit sitzenden. Sie überwintert als wurzellose Knospe. Lateinisch pinguis
    heißt fett; die Blüte täuscht ein Veilchen vor.
  en: >-
    This carnivore of nutrient-poor fens and flushes traps midges with stalked glands and digests
    them with sessile ones. It overwinters as a rootless bud. Latin pinguis means fat; the flower
    can pass for a violet.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [one]
  flower_orientation: [sideways, nodding]
  petal_fusion: [fused]
  flower_markings: [contrasting_center]
  spur: [long]
  calyx: [fused]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [flat]
  leaf_arrangement: [basal]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [succulent, oval]
  leaf_margin: [entire, rolled]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [glandular]
  leaf_color: [yellow_green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [glandular]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, bog]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [calcareous, neutral]
  light: [sun]
