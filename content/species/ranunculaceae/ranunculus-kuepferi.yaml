id: 607
scientific_name: Ranunculus kuepferi
author: Greuter & Burdet
synonyms: [Ranunculus pyrenaeus subsp. plantagineus]
common_names:
  de: Wegerich-Hahnenfuß
  de_ch: Wegerich-Hahnenfuss
  en: Küpfer's Buttercup
levels: [L3]
height_cm: [5, 25]
flowering_months: [6, 7]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: true
warning:
  de: Frische Blätter und Stängel sind giftig.
  en: Fresh leaves and stems are poisonous.
key_features:
  - organ: leaf
    de: Blätter schmal lanzettlich, ganzrandig, parallelnervig, blaugrün
    en: Leaves narrowly lanceolate, entire, parallel-veined, blue-green
  - organ: flower
    de: Blüten weiß, Kronblätter oft unvollständig, Kelch kahl
    en: Flowers white, petals often incomplete, sepals hairless
morphology:
  de: >-
    Die bläulich grünen Blätter sind ungeteilt, schmal lanzettlich und längsnervig, sodass sie
    im Rasen wie Gras wirken. Der aufrechte, unter der Blüte wollig behaarte Stängel ist meist
    einblütig. Von den fünf weißen Kronblättern sind oft einige verkümmert. Die Kelchblätter sind
    kahl und weißlich, das Fruchtköpfchen ist eiförmig.
  en: >-
    The bluish-green leaves are undivided, narrowly lanceolate and veined lengthwise, so that
    they pass for grass in the turf. The erect stem, woolly below the flower, is usually one-flowered.
    Some of the five white petals are often stunted. The sepals are hairless and whitish, the
    fruiting head ovoid.
facts:
  de: >-
    Gleich nach der Schneeschmelze übersät er die noch braunen Weiden der Zentralalpen. Der Name
    ehrt den Neuenburger Botaniker Philippe Küpfer; ältere Floren führen die Art als Pyrenäen-Hahnenfuß.
  en: >-
    Straight after the thaw it spangles the still brown pastures of the central Alps. The name
    honours the Neuchâtel botanist Philippe Küpfer; older floras list it as the Pyrenean Buttercup.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [20_to_40_mm, 10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate, linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, appressed]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic, neutral]
  light: [sun]
