id: 567
scientific_name: Potentilla aurea
author: L.
synonyms: []
common_names:
  de: Gold-Fingerkraut
  de_ch: Gold-Fingerkraut
  en: Golden Cinquefoil
levels: [L3]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Fünf glänzende Blättchen mit silbrig seidigem Rand
    en: Five glossy leaflets with a silvery, silky edge
  - organ: flower
    de: Kronblätter goldgelb, am Grund oft orange gefleckt
    en: Petals golden, often with an orange basal spot
morphology:
  de: >-
    Die bogig aufsteigenden Stängel sind anliegend behaart und wenigblütig. Die fünfzählig gefingerten
    Grundblätter glänzen oberseits kahl, ihren Rand säumt eine feine Linie silberner Haare. Jedes
    Blättchen hat vorn wenige scharfe Zähne, von denen der mittlere deutlich kleiner ist. Die
    ausgerandeten, goldgelben Kronblätter werden zum Grund hin orange.
  en: >-
    The arching stems have appressed hairs and few flowers. The five-fingered basal leaves are
    hairless and glossy above, their edge trimmed with a fine line of silver hairs. Each leaflet
    has a few sharp teeth at the tip, the middle one distinctly smaller. The notched golden petals
    deepen to orange towards the base.
facts:
  de: >-
    Die Art gehört zu den häufigsten Blumen saurer Alpweiden und wächst auch im Hochschwarzwald.
    Man merkt sie sich als Gold mit Silberrand; im Gegenlicht ist der Haarsaum ohne Lupe zu sehen.
  en: >-
    It is among the commonest flowers of acid alpine pastures and also grows high in the Black
    Forest. Remember it as gold with a silver lining; against the light the fringe shows without
    a lens.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [single, spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate]
  leaf_division: [digitate]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [5_to_9]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
