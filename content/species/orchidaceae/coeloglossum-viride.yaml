id: 200
scientific_name: Coeloglossum viride
author: (L.) Hartm.
synonyms: [Dactylorhiza viridis]
common_names:
  de: Grüne Hohlzunge
  de_ch: Grüne Hohlzunge
  en: Frog Orchid
levels: [L3]
height_cm: [5, 25]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '2'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Grüne, oft rotbraun überlaufene Blüten mit Helm
    en: Green, often red-brown flushed flowers with a hood
  - organ: flower
    de: Lippe zungenförmig, vorn mit drei ungleichen Zähnen
    en: Lip strap-shaped, ending in three unequal teeth
morphology:
  de: >-
    Kleine Orchidee mit handförmig geteilter Knolle und drei bis fünf ungefleckten, eiförmigen
    bis lanzettlichen Blättern. Die Ähre ist von langen, grünen Tragblättern durchsetzt. Fünf
    Perigonblätter bilden einen rundlichen Helm über der herabhängenden Lippe, deren Mittelzahn
    kürzer ist als die seitlichen. Der sackförmige Sporn misst nur 2 mm.
  en: >-
    A small orchid with a lobed tuber and three to five unspotted, ovate to lanceolate leaves.
    Long green bracts stand out from the spike. Five tepals form a rounded hood above the hanging
    lip, whose middle tooth is shorter than the outer two. The pouch-like spur measures only 2
    mm.
facts:
  de: >-
    In mageren Bergrasen ist die gut getarnte Art noch verbreitet, im Tiefland fast verschwunden.
    Käfer und kleine Wespen holen ihren Nektar. Der Gattungsname heißt übersetzt hohle Zunge und
    meint den Sporn.
  en: >-
    Well camouflaged, it is still widespread in poor mountain turf but has almost gone from the
    lowlands. Beetles and small wasps take its nectar. The genus name translates as hollow tongue,
    after the spur.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, brown]
  flower_shape: [orchid]
  petal_count: [six]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [short]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [three_lobed]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland, meadow]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
