id: 427
scientific_name: Lloydia serotina
author: (L.) Rchb.
synonyms: [Gagea serotina]
common_names:
  de: Späte Faltenlilie
  de_ch: Faltenlilie
  en: Snowdon Lily
levels: [L3]
height_cm: [5, 15]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Eine weiße, rötlich geaderte Blüte mit gelbem Grund
    en: One white, reddish-veined flower with a yellow base
  - organ: leaf
    de: Grundblätter fadenförmig
    en: Basal leaves thread-like
morphology:
  de: >-
    Zarte Zwiebelpflanze mit meist zwei fadendünnen Grundblättern, die etwa so lang sind wie der
    Stängel. Dieser trägt wenige kurze, schmale Blättchen und in der Regel eine einzige aufrechte,
    weit trichterförmige Blüte. Die sechs etwa 1 cm langen Perigonblätter zeigen drei bis fünf
    rötliche Streifen und unten eine Nektarfalte.
  en: >-
    A delicate bulbous plant, usually with two thread-thin basal leaves about as long as the stem.
    This bears a few short, narrow leaves and normally a single upright, widely funnel-shaped
    flower. The six tepals, about 1 cm long, show three to five reddish lines and a nectar fold
    at the base.
facts:
  de: >-
    Keine andere Zwiebelpflanze steigt in den Alpen so hoch; sie wächst auf windigen Graten bis
    um 3000 m. Der Gattungsname ehrt den Waliser Edward Lhuyd, der sie am Snowdon fand.
  en: >-
    No other bulbous plant climbs so high in the Alps, where it grows on windy ridges to about
    3,000 m. The genus name honours the Welshman Edward Lhuyd, who found it on Snowdon.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [funnel]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [veined, contrasting_center]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [thread, linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [round, three_sided]
  fruit_appendage: [none]
  habitat: [alpine_grassland, rock]
  altitude: [alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
