id: 526
scientific_name: Phyteuma hemisphaericum
author: L.
synonyms: []
common_names:
  de: Halbkugelige Teufelskralle
  de_ch: Halbkugelige Rapunzel
  en: Globe-headed Rampion
levels: [L3]
height_cm: [3, 20]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '1'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter grasartig, nur 1–2 mm breit
    en: Leaves grass-like, only 1–2 mm wide
  - organ: flower
    de: Blauviolettes Köpfchen aus krallenförmig gebogenen Blüten
    en: Violet-blue head of flowers curved like claws
morphology:
  de: >-
    Aus einem mehrköpfigen Wurzelstock wachsen Büschel grasartiger, ganzrandiger Blätter und dünne
    Stängel mit höchstens drei Blättchen. Das 1–2 cm breite, halbkugelige Köpfchen vereint etwa
    zehn bis fünfzehn blauviolette, einwärts gekrümmte Blüten mit drei Narben. Die eiförmigen,
    zugespitzten Hüllblätter sind meist ganzrandig und kürzer als das Köpfchen.
  en: >-
    Tufts of grass-like, entire leaves and thin stems with at most three small leaves grow from
    a branched rootstock. The hemispherical head, 1–2 cm wide, unites about ten to fifteen violet-blue,
    incurved flowers with three stigmas. The ovate, pointed bracts are usually entire and shorter
    than the head.
facts:
  de: >-
    Sie ist eine Kennart der Krummseggenrasen auf Silikat und steigt über 3000 Meter. Ohne Blüten
    geht sie zwischen Gräsern völlig unter; erst der Milchsaft eines abgerissenen Blatts verrät
    sie.
  en: >-
    It is a character species of Carex curvula turf on siliceous rock and climbs above 3000 metres.
    Out of flower it is quite lost among the grasses, and only the latex of a torn leaf gives
    it away.
traits:
  plant_group: [herb]
  growth_form: [upright, tuft]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [blue, purple]
  flower_shape: [tube]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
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
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [alpine_grassland, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic]
  light: [sun]
