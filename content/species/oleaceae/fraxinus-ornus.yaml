id: 299
scientific_name: Fraxinus ornus
author: L.
synonyms: []
common_names:
  de: Blumen-Esche
  de_ch: Manna-Esche
  en: Manna Ash
levels: [L3]
height_cm: [500, 1500]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: nb
origin:
  ch: I
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Blüten weiß, duftend, in großen, fedrigen Rispen
    en: Flowers white, fragrant, in large, feathery panicles
  - organ: leaf
    de: Blätter gegenständig, mit 5–9 deutlich gestielten Fiedern
    en: Leaves opposite, with 5–9 distinctly stalked leaflets
  - organ: stem
    de: Knospen grau bis graubraun
    en: Buds grey to greyish brown
morphology:
  de: >-
    Der kleine, rundkronige Baum behält auch im Alter eine glatte, graue Rinde. Seine eiförmigen,
    fein gesägten Teilblätter sind unterseits am Mittelnerv bräunlich behaart. Die endständigen
    Rispen erscheinen zugleich mit dem Laub; jede Blüte hat vier sehr schmale Kronblätter und
    zwei lange Staubblätter. Die Flügelnüsse messen 2–3 cm.
  en: >-
    This small, round-crowned tree keeps its smooth grey bark even in old age. Its ovate, finely
    serrate leaflets have brownish hairs along the midrib beneath. The terminal panicles appear
    together with the foliage; each flower has four very narrow petals and two long stamens. The
    keys measure 2–3 cm.
facts:
  de: >-
    Mit Hopfenbuche und Flaum-Eiche bildet sie die Buschwälder trockener Kalkhänge im Südtessin;
    nördlich der Alpen ist sie gepflanzt und verwildert. Anders als die windblütige Gewöhnliche
    Esche lockt sie Insekten an.
  en: >-
    With Hop-hornbeam and Downy Oak it forms the scrub woods of dry limestone slopes in southern
    Ticino; north of the Alps it is planted and naturalised. Unlike the wind-pollinated common
    Ash, it attracts insects.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [four]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [gray]
  fruit_type: [samara]
  fruit_shape: [elongated, flat]
  fruit_appendage: [wing]
  habitat: [forest, rock]
  altitude: [colline]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
