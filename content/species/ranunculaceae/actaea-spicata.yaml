id: 14
scientific_name: Actaea spicata
author: L.
synonyms: []
common_names:
  de: Christophskraut
  de_ch: Christophskraut
  en: Baneberry
levels: [SILVER]
height_cm: [30, 70]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Gilt als giftig, besonders die schwarzen Beeren.
  en: Regarded as poisonous, especially the black berries.
key_features:
  - organ: fruit
    de: Glänzend schwarze, eiförmige Beeren in kurzer Traube
    en: Glossy black, ovoid berries in a short raceme
  - organ: flower
    de: Blüten klein, weiß, Staubblätter länger als die Blütenhülle
    en: Flowers small, white, stamens longer than the perianth
  - organ: leaf
    de: Blätter groß, dreiteilig mit gefiederten Abschnitten
    en: Leaves large, ternate with pinnate divisions
morphology:
  de: >-
    Fast kahle Waldstaude mit wenigen großen, dreiteiligen Blättern, deren Abschnitte nochmals
    gefiedert und scharf gesägt sind. Zerrieben riechen sie unangenehm. Die kleinen weißen Blüten
    bilden eine eiförmige Traube und wirken vor allem durch ihre langen Staubblätter. Der einzige
    Fruchtknoten reift zur schwarzen Beere.
  en: >-
    An almost hairless woodland perennial with a few large, ternate leaves whose divisions are
    again pinnate and sharply serrate. They smell unpleasant when crushed. The small white flowers
    form an ovoid raceme and owe their effect to long stamens. The single ovary ripens into a
    black berry.
facts:
  de: >-
    Als einziges heimisches Hahnenfußgewächs trägt es Beeren. Es kennzeichnet schattige, kalkreiche
    Schlucht- und Hangwälder. Benannt ist es nach dem heiligen Christophorus, dem Schutzpatron
    der Schatzgräber.
  en: >-
    This is the only native member of the buttercup family to bear berries. It marks shady, lime-rich
    ravine and hillside woods. The German name honours St Christopher, patron of treasure hunters.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [multiply_divided]
  foliage_type: [celery_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [berry]
  fruit_shape: [egg]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [shade]
