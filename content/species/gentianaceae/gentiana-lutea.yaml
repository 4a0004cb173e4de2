id: 319
scientific_name: Gentiana lutea
author: L.
synonyms: []
common_names:
  de: Gelber Enzian
  de_ch: Gelber Enzian
  en: Great Yellow Gentian
levels: [L3]
height_cm: [50, 140]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
warning:
  de: >-
    Ohne Blüten leicht mit dem tödlich giftigen Weißen Germer (Veratrum album) zu verwechseln:
    Dessen Blätter stehen wechselständig und sind unterseits flaumig.
  en: >-
    Out of flower it is easily mistaken for the deadly White False-helleborine (Veratrum album),
    whose leaves are alternate and downy beneath.
key_features:
  - organ: leaf
    de: Blätter gegenständig, blaugrün, groß, mit kräftigen Bogennerven
    en: Leaves opposite, blue-green, large, with strong arching veins
  - organ: flower
    de: Goldgelbe, fast bis zum Grund geteilte Sternblüten in Etagen
    en: Starry golden flowers, split almost to the base, in tiers
morphology:
  de: >-
    Eine armdicke Wurzel treibt einen hohlen, runden, unverzweigten Stängel. Die kahlen, breit
    elliptischen Blätter werden bis 30 cm lang und haben fünf bis sieben Rippen. In den Achseln
    schalenförmiger Tragblätter stehen Büschel gestielter Blüten mit fünf bis sechs schmalen Zipfeln.
    Der häutige Kelch ist einseitig aufgeschlitzt.
  en: >-
    A root as thick as an arm sends up a hollow, round, unbranched stem. The hairless, broadly
    elliptic leaves reach 30 cm and have five to seven ribs. Clusters of stalked flowers with
    five or six narrow lobes stand in the axils of bowl-shaped bracts. The papery calyx is slit
    down one side.
facts:
  de: >-
    Er blüht erst mit etwa zehn Jahren und kann über fünfzig werden. Auf Jura- und Alpweiden bleibt
    er wegen seiner Bitterstoffe vom Vieh unberührt. Merkhilfe: Gentiana ist gegenständig, Veratrum
    versetzt.
  en: >-
    It first flowers at about ten years old and can live beyond fifty. In Jura and Alpine pastures,
    cattle leave it untouched because it is so bitter. Remember: gentian leaves go in pairs, Veratrum
    leaves in a spiral.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five, six]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem, candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland, tall_herbs, meadow]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
