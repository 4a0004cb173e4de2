id: 181
scientific_name: Cerastium uniflorum
author: Clairv.
synonyms: []
common_names:
  de: Einblütiges Hornkraut
  de_ch: Einblütiges Hornkraut
  en: One-flowered Mouse-ear
levels: [L3]
height_cm: [2, 8]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter grasgrün, weich, über der Mitte am breitesten
    en: Leaves grass-green, soft, widest above the middle
  - organ: habit
    de: Dichte, zottige Polster im Silikatschutt
    en: Dense, shaggy cushions on siliceous scree
  - organ: flower
    de: Blüten groß, weiß, meist einzeln
    en: Flowers large, white, mostly solitary
morphology:
  de: >-
    Die Art bildet dichte, grasgrüne Rasen oder Polster, in denen die alten Blätter lange erhalten
    bleiben. Die weichen, spateligen bis verkehrt eilanzettlichen Blätter sind stumpflich und
    lang abstehend behaart. Die meist einzelnen Blüten haben eingeschnittene Kronblätter, die
    höchstens doppelt so lang wie der Kelch sind. Den Tragblättern fehlt ein Hautrand.
  en: >-
    It forms dense, grass-green mats or cushions in which the old leaves long persist. The soft,
    spoon-shaped to oblanceolate leaves are bluntish and bear long spreading hairs. The usually
    solitary flowers have notched petals at most twice as long as the calyx. The bracts have no
    papery margin.
facts:
  de: >-
    Als Pionier auf Moränen und Graten der Zentralalpen steigt es weit über 3000 Meter. Seine
    Polster fangen Feinerde auf und bereiten so den Boden für andere Arten vor.
  en: >-
    A pioneer of moraines and ridges in the central Alps, it climbs well above 3,000 metres. Its
    cushions trap fine soil and so prepare the ground for other species.
traits:
  plant_group: [herb]
  growth_form: [cushion, creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [tiny, oval]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft, glandular]
  leaf_color: [green]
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
  habitat: [scree]
  altitude: [alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
