id: 337
scientific_name: Globularia nudicaulis
author: L.
synonyms: []
common_names:
  de: Nacktstängel-Kugelblume
  de_ch: Schaft-Kugelblume
  en: Leafless-stemmed Globe Daisy
levels: [L3]
height_cm: [10, 25]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Ein blaues Köpfchen von 1,5–2,5 cm auf nacktem Schaft
    en: One blue head of 1.5–2.5 cm on a bare stalk
  - organ: leaf
    de: Blätter ledrig, 5–15 cm lang, vorne abgerundet
    en: Leaves leathery, 5–15 cm long, rounded at the tip
morphology:
  de: >-
    Aus einem kurzen, ästigen Wurzelstock wachsen kräftige Rosetten ohne Ausläufer. Die kahlen,
    dunkelgrünen Blätter sind länglich verkehrt eiförmig, ganzrandig und allmählich in den Stiel
    verschmälert. Der Schaft trägt nur zwei oder drei winzige Schuppen. Die Oberlippe der Einzelblüten
    ist verkümmert, die Unterlippe in drei fädliche Zipfel geteilt.
  en: >-
    Sturdy rosettes without runners grow from a short, branched rootstock. The hairless, dark
    green leaves are oblong-obovate, entire and taper gradually into the stalk. The stem bears
    only two or three tiny scales. In each floret the upper lip is vestigial and the lower divided
    into three thread-like lobes.
facts:
  de: >-
    Sie wächst in Blaugrashalden und lichtem Legföhrengebüsch auf Kalk. Nudicaulis heißt nacktstängelig.
    Das Köpfchen täuscht einen Korbblütler vor, doch jede Blüte hat einen eigenen Kelch und vier
    freie Staubblätter.
  en: >-
    It grows in blue moor-grass turf and open dwarf pine scrub on limestone. Nudicaulis means
    bare-stemmed. The head mimics a composite, but every floret has a calyx of its own and four
    free stamens.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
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
  stem_leafiness: [leafless]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
