id: 612
scientific_name: Raphanus raphanistrum
author: L.
synonyms: []
common_names:
  de: Acker-Rettich
  de_ch: Acker-Rettich
  en: Wild Radish
levels: [SILVER]
height_cm: [20, 60]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kronblätter weiß oder hellgelb, dunkel geadert, Kelch aufrecht
    en: Petals white or pale yellow, dark-veined, sepals erect
  - organ: fruit
    de: Frucht perlschnurartig eingeschnürt, lang geschnäbelt
    en: Fruit constricted like a string of beads, long-beaked
morphology:
  de: >-
    Einjährige, unten steifhaarige Pflanze mit dünner Wurzel. Die unteren Blätter sind leierförmig
    fiederteilig, die oberen ungeteilt und gezähnt. Die weißen oder blassgelben Kronblätter zeigen
    meist violette Adern, und die Kelchblätter liegen ihnen aufrecht an. Die lang geschnäbelte
    Gliederschote zerbricht reif in einsamige, gerippte Stücke.
  en: >-
    An annual, bristly below, with a thin root. The lower leaves are lyre-shaped and pinnately
    lobed, the upper undivided and toothed. The white or pale yellow petals usually show violet
    veins, and the sepals stand erect against them. When ripe, the long-beaked pod breaks into
    ribbed, one-seeded joints.
facts:
  de: >-
    Der Merkspruch «Hederich hebt, Senf senkt» beschreibt die Stellung der Kelchblätter. Anders
    als der Acker-Senf bevorzugt der Hederich kalkarme Böden. Im Süden blüht er meist weiß, im
    Norden gelb.
  en: >-
    Remember 'radish raises, mustard lowers' for the position of the sepals. Unlike Charlock it
    prefers lime-poor soils. In southern Central Europe it mostly flowers white, further north
    yellow.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, yellow]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch, candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [pinnately_lobed, simple]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
