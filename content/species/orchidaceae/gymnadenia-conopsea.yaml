id: 343
scientific_name: Gymnadenia conopsea
author: (L.) R. Br.
synonyms: [Orchis conopsea]
common_names:
  de: Große Händelwurz
  de_ch: Langspornige Handwurz
  en: Fragrant Orchid
levels: [L2, L3, SILVER]
height_cm: [20, 60]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Sporn fadenförmig, bis doppelt so lang wie der Fruchtknoten
    en: Spur thread-like, up to twice the ovary's length
  - organ: flower
    de: Lange, rosa Ähre, Lippe ungezeichnet
    en: Long pink spike, lip unmarked
morphology:
  de: >-
    Schlanke Orchidee mit schmalen, gekielten, ungefleckten Blättern und einer bis 20 cm langen,
    walzlichen Ähre. Die vielen duftenden Blüten sind einfarbig rosa bis lila. Ihre seitlichen
    Perigonblätter stehen waagrecht ab, die Lippe hat drei etwa gleiche, stumpfe Lappen. Der dünne
    Sporn ist abwärts gebogen.
  en: >-
    A slender orchid with narrow, keeled, unspotted leaves and a cylindrical spike up to 20 cm
    long. The many scented flowers are a uniform pink to lilac. Their lateral tepals spread horizontally,
    and the lip has three blunt, roughly equal lobes. The thin spur curves downwards.
facts:
  de: >-
    Den Nektar, der im Gegenlicht im Sporn zu sehen ist, erreichen nur Schmetterlinge. Die auch
    Mücken-Händelwurz genannte Art verdankt ihren Namen der handförmig geteilten Knolle.
  en: >-
    Only butterflies and moths can reach the nectar, which shows in the spur against the light.
    The scent grows stronger towards evening. Conopsea, gnat-like, suits the small, long-spurred
    flowers.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [orchid]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [long]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [three_lobed]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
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
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [dry_grassland, wetland, alpine_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh, damp]
  soil_reaction: [calcareous]
  light: [sun]
