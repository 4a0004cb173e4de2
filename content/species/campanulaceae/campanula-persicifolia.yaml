id: 120
scientific_name: Campanula persicifolia
author: L.
synonyms: []
common_names:
  de: Pfirsichblättrige Glockenblume
  de_ch: Pfirsichblättrige Glockenblume
  en: Peach-leaved Bellflower
levels: [SILVER]
height_cm: [30, 90]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Wenige große, weit schalenförmige Glocken
    en: A few large, broadly bowl-shaped bells
  - organ: leaf
    de: Blätter schmal lanzettlich, kahl, derb, glänzend
    en: Leaves narrowly lanceolate, hairless, firm, glossy
morphology:
  de: >-
    Der schlanke, kahle Stängel ist unverzweigt und locker mit schmalen, dunkelgrün glänzenden,
    entfernt fein gesägten Blättern besetzt. Er trägt eine Traube aus drei bis acht seitwärts
    gerichteten Blüten. Die hell blauviolette Krone ist mit 3–4 cm etwa so breit wie lang und
    hat kurze, breite Zipfel. Die Kapsel steht aufrecht.
  en: >-
    The slender, hairless stem is unbranched and loosely set with narrow, glossy dark green, distantly
    toothed leaves. It carries a raceme of three to eight sideways-facing flowers. At 3–4 cm the
    light violet-blue corolla is about as wide as long and has short, broad lobes. The capsule
    stands erect.
facts:
  de: >-
    Sie wächst in warmen Säumen und lichten Eichenwäldern und wird seit Jahrhunderten auch in
    Gärten gezogen. Die Kapsel öffnet sich oben mit Poren, aus denen erst kräftiger Wind die Samen
    schüttelt.
  en: >-
    It grows in warm wood margins and open oak woods and has been a garden plant for centuries.
    The capsule opens by pores near the top, from which only a strong wind shakes the seeds.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle, spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways, upright]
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
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, sun]
