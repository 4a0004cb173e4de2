id: 177
scientific_name: Cerastium arvense
author: L.
synonyms: []
common_names:
  de: Acker-Hornkraut
  de_ch: Acker-Hornkraut
  en: Field Mouse-ear
levels: [L3, SILVER]
height_cm: [5, 30]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kronblätter zweilappig, doppelt so lang wie der Kelch
    en: Petals two-lobed, twice as long as the sepals
  - organ: leaf
    de: Blätter schmal lanzettlich, mit Blattbüscheln in den Achseln
    en: Leaves narrowly lanceolate, with leafy tufts in the axils
morphology:
  de: >-
    Lockerrasige, kurz flaumige Staude mit vielen nicht blühenden Trieben. In den Achseln der
    lineal-lanzettlichen Blätter sitzen kleine Blattbüschel. Die weit trichterförmigen Blüten
    sind bis zwei Zentimeter breit, haben fünf Griffel und zweilappige Kronblätter von doppelter
    Kelchlänge. Die Tragblätter sind breit hautrandig, die Blütenstiele drüsig.
  en: >-
    A loosely mat-forming, shortly downy perennial with many non-flowering shoots. Small leafy
    tufts sit in the axils of the linear-lanceolate leaves. The widely funnel-shaped flowers reach
    two centimetres across, with five styles and two-lobed petals twice the length of the calyx.
    Bracts have broad papery margins; pedicels are glandular.
facts:
  de: >-
    Trotz des Namens wächst es kaum im Acker, sondern an trockenen Rainen und Böschungen. In den
    Alpen steigt die gedrungene Unterart strictum bis in die Felsrasen der Gipfel.
  en: >-
    Despite its name it hardly grows in arable fields, preferring dry verges and banks. In the
    Alps the compact subspecies strictum climbs to the rocky turf of the summits.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground, below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like, tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft]
  leaf_color: [green, gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [dry_grassland, alpine_grassland]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
