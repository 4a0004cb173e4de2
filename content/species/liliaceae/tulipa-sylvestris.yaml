id: 765
scientific_name: Tulipa sylvestris
author: L.
synonyms: []
common_names:
  de: Wilde Tulpe
  de_ch: Weinberg-Tulpe
  en: Wild Tulip
levels: [L3]
height_cm: [20, 45]
flowering_months: [4, 5]
red_list:
  ch: VU
  de: '3'
origin:
  ch: I/A
  de: N
is_toxic: true
warning:
  de: Zwiebel und Kraut sind schwach giftig; der Saft kann Hautentzündungen auslösen.
  en: The bulb and foliage are mildly poisonous; the sap can cause dermatitis.
key_features:
  - organ: flower
    de: Große gelbe Einzelblüte mit zugespitzten Perigonblättern, Knospe nickend
    en: Large solitary yellow flower with pointed tepals, bud nodding
  - organ: leaf
    de: Zwei bis drei schmale, blaugrüne Stängelblätter
    en: Two or three narrow, blue-green stem leaves
morphology:
  de: >-
    Zwiebelpflanze mit unterirdischen Ausläufern und rinnigen, lineal-lanzettlichen, bis 2 cm
    breiten Blättern. Die duftende Blüte richtet sich erst beim Aufblühen auf und öffnet sich
    in der Sonne weit. Ihre 4–6 cm langen Perigonblätter sind außen oft grünlich oder rötlich,
    die Staubfäden am Grund behaart. Die Narbe sitzt dem Fruchtknoten auf.
  en: >-
    A bulbous plant with underground runners and channelled, linear-lanceolate leaves up to 2
    cm wide. The scented flower straightens only as it opens, spreading wide in sunshine. Its
    tepals, 4–6 cm long, are often greenish or reddish outside, the filaments hairy at the base.
    The stigma sits directly on the ovary.
facts:
  de: >-
    Im 16. Jahrhundert aus Südeuropa in Gärten geholt, verwilderte sie in Weinbergen und alten
    Parks. Fräse und Herbizide haben sie selten gemacht. Im Wallis wächst die kleinere Unterart
    australis wild in Bergwiesen.
  en: >-
    Brought into gardens from southern Europe in the sixteenth century, it escaped into vineyards
    and old parks. Rotavators and herbicides have made it rare. The smaller subspecies australis
    is native to mountain meadows in the Valais.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [bulb]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [bell]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright, nodding]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [clasping, sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [elongated, three_sided]
  fruit_appendage: [none]
  habitat: [arable, meadow, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
