id: 701
scientific_name: Silene rupestris
author: L.
german_checklist_name: Atocion rupestre
synonyms: [Atocion rupestre]
common_names:
  de: Felsen-Leimkraut
  de_ch: Felsen-Leimkraut
  en: Rock Campion
levels: [L3]
height_cm: [10, 25]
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
    de: Blüten klein, weiß, Kronblätter ausgerandet, drei Griffel
    en: Flowers small, white, petals notched, three styles
  - organ: leaf
    de: Blätter lanzettlich, kahl, blaugrün
    en: Leaves lanceolate, hairless, blue-green
morphology:
  de: >-
    Zierliche, völlig kahle und nicht klebrige Pflanze mit mehreren gabelig verzweigten Stängeln.
    Die sitzenden Blätter sind lanzettlich und bläulich grün. Auf langen, dünnen Stielen stehen
    kleine weiße, selten rosa Blüten mit ausgerandeten Kronblättern und kurzer Nebenkrone. Der
    kreiselförmige, zehnnervige Kelch ist nur etwa fünf Millimeter lang.
  en: >-
    A dainty plant, entirely hairless and not sticky, with several forking stems. The sessile
    leaves are lanceolate and bluish green. Small white, rarely pink flowers with notched petals
    and short coronal scales stand on long, thin stalks. The top-shaped, ten-veined calyx is only
    about five millimetres long.
facts:
  de: >-
    Die Art zeigt kalkfreies Gestein an und wächst auf sonnigem Felsgrus oft neben Hauswurzen.
    Im Schwarzwald und in den Vogesen gilt sie als Überbleibsel der Eiszeit.
  en: >-
    The species indicates lime-free rock and often grows beside houseleeks on sunny, gritty ledges.
    In the Black Forest and the Vosges it is regarded as a relic of the Ice Age.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [biennial, perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [rock, scree]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
