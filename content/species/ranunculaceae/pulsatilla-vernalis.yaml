id: 592
scientific_name: Pulsatilla vernalis
author: (L.) Mill.
synonyms: [Anemone vernalis]
common_names:
  de: Frühlings-Küchenschelle
  de_ch: Frühlings-Anemone
  en: Spring Pasqueflower
levels: [L3]
height_cm: [5, 15]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '2'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Frische Pflanzenteile sind giftig und wirken auf der Haut ätzend.
  en: Fresh parts are poisonous and caustic to the skin.
key_features:
  - organ: flower
    de: Blüten innen weiß, außen violett mit goldbraunem Pelz
    en: Flowers white inside, violet outside with golden-brown fur
  - organ: leaf
    de: Blätter überwinternd, ledrig, nur einfach gefiedert
    en: Leaves overwintering, leathery, only once pinnate
morphology:
  de: >-
    Die ledrigen, dem Boden anliegenden Grundblätter überwintern und sind einfach gefiedert, mit
    drei bis fünf breiten, gelappten Fiedern. Der kurze Stängel und die in schmale Zipfel zerschlitzte
    Hochblatthülle glänzen goldbraun behaart. Die glockige, anfangs nickende Blüte ist innen weiß,
    außen rosa bis violett überlaufen.
  en: >-
    The leathery basal leaves lie flat, overwinter and are once pinnate, with three to five broad,
    lobed leaflets. The short stem and the ruff of narrowly slashed bracts gleam with golden-brown
    hairs. The bell-shaped flower, nodding at first, is white inside and flushed pink to violet
    outside.
facts:
  de: >-
    Die «Pelzanemone» blüht unmittelbar nach der Schneeschmelze, wobei das Haarkleid die Knospe
    vor Auskühlung schützt. In den Alpen ist sie verbreitet, in den Kiefernheiden des Tieflands
    fast ausgestorben.
  en: >-
    It flowers straight after the snow melts, its fur protecting the bud against chilling. Widespread
    in the Alps, it has almost died out in the pine heaths of the lowlands.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, purple]
  flower_shape: [bell]
  flower_shade: [pale]
  petal_count: [six]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [sideways, upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, whorled]
  leaf_shape: [obovate]
  leaf_division: [pinnate]
  foliage_type: [celery_like]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  leaflet_count: [2_to_4, 5_to_9]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [elongated]
  fruit_appendage: [feathery_style]
  habitat: [alpine_grassland, heath]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
