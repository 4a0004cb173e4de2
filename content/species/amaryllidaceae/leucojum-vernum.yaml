id: 419
scientific_name: Leucojum vernum
author: L.
synonyms: []
common_names:
  de: Frühlings-Knotenblume
  de_ch: Märzenglöckchen
  en: Spring Snowflake
levels: [L2, L3]
height_cm: [10, 30]
flowering_months: [2, 4]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig durch Alkaloide wie Lycorin, vor allem in Zwiebel und Blättern.
  en: Poisonous owing to alkaloids such as lycorine, chiefly in the bulb and leaves.
key_features:
  - organ: flower
    de: Sechs gleich lange Perigonblätter mit gelbgrünem Spitzenfleck
    en: Six equal tepals, each tipped with a yellow-green spot
  - organ: leaf
    de: Blätter glänzend dunkelgrün, etwa 1 cm breit
    en: Leaves glossy dark green, about 1 cm wide
morphology:
  de: >-
    Zwiebelpflanze mit drei bis vier breit linealischen, saftig grünen Grundblättern. Der etwas
    zweikantige Schaft trägt eine, selten zwei nickende, duftende Blüten. Diese bilden eine breite,
    weiße Glocke aus gleich gestalteten Perigonblättern mit verdickter, grün oder gelb gefleckter
    Spitze. Der Griffel ist keulig, die Kapsel birnenförmig.
  en: >-
    A bulbous plant with three or four broadly linear, lush green basal leaves. The slightly two-edged
    scape bears one nodding, scented flower, rarely two. It forms a broad white bell of identical
    tepals with thickened tips spotted green or yellow. The style is club-shaped, the capsule
    pear-shaped.
facts:
  de: >-
    Der Märzenbecher bildet in feuchten Schlucht- und Auenwäldern stellenweise Massenbestände.
    Knotenblume heißt er nach dem dicken, unterständigen Fruchtknoten; Leucojum bedeutet weißes
    Veilchen und spielt auf den Duft an.
  en: >-
    In damp ravine and riverside woods it locally flowers in vast numbers, a week or two after
    the Snowdrop. Leucojum means white violet and alludes to the scent of the flowers.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [bell]
  petal_count: [six]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [nodding]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [spotted]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [flattened]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, meadow]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade]
