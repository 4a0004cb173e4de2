id: 698
scientific_name: Silene flos-cuculi
author: (L.) Clairv.
german_checklist_name: Lychnis flos-cuculi
synonyms: [Lychnis flos-cuculi]
common_names:
  de: Kuckucks-Lichtnelke
  de_ch: Kuckucks-Lichtnelke
  en: Ragged-Robin
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Rosa Kronblätter in vier schmale Zipfel geteilt
    en: Pink petals cut into four narrow lobes
  - organ: leaf
    de: Blätter schmal lanzettlich, fast kahl
    en: Leaves narrowly lanceolate, almost hairless
morphology:
  de: >-
    Der schlanke, oft rot überlaufene Stängel ist durch rückwärts gerichtete Härchen etwas rau.
    Die Grundblätter sind spatelig, die Stängelblätter schmal lanzettlich. Im locker gabeligen
    Blütenstand stehen rosarote Blüten, deren Kronblätter tief in vier spreizende Zipfel zerteilt
    sind. Sie haben fünf Griffel und einen zehnrippigen Kelch ohne Außenkelch.
  en: >-
    The slender, often red-tinged stem is slightly rough with backward-pointing hairs. Basal leaves
    are spoon-shaped, stem leaves narrowly lanceolate. The loosely forked inflorescence holds
    rose-pink flowers whose petals are deeply cut into four spreading lobes. The ten-ribbed calyx
    has no epicalyx, and there are five styles.
facts:
  de: >-
    Sie blüht, wenn der Kuckuck ruft, und trägt oft den «Kuckucksspeichel» der Schaumzikaden.
    Wo sie Wiesen rosa färbt, ist der Boden feucht und nur mäßig gedüngt.
  en: >-
    It flowers when the cuckoo calls and often carries the 'cuckoo spit' of froghoppers. Wherever
    it turns a meadow pink, the soil is damp and only moderately fertilised.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [salver]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, meadow]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun]
