id: 525
scientific_name: Phyteuma betonicifolium
author: Vill.
synonyms: []
common_names:
  de: Betonienblättrige Teufelskralle
  de_ch: Betonienblättrige Rapunzel
  en: Betony-leaved Rampion
levels: [L2, L3]
height_cm: [20, 70]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blauviolette, walzliche Ähre, Knospen fast gerade
    en: Violet-blue cylindrical spike, buds almost straight
  - organ: leaf
    de: Grundblätter schmal, am Grund herzförmig, lang gestielt
    en: Basal leaves narrow, heart-shaped at the base, long-stalked
morphology:
  de: >-
    Die lang gestielten Grundblätter sind eilanzettlich, mindestens dreimal so lang wie breit,
    stumpf gezähnt und am Grund herzförmig oder gestutzt. Nach oben wird der Stängel fast blattlos.
    Die anfangs eiförmige, später walzliche Ähre hat nur unscheinbare, borstliche Hüllblätter.
    Die blauvioletten Kronen sind vor dem Aufblühen kaum gekrümmt; meist gibt es drei Narben.
  en: >-
    The long-stalked basal leaves are ovate-lanceolate, at least three times as long as wide,
    bluntly toothed and heart-shaped or truncate at the base. The stem becomes almost leafless
    above. The spike, ovoid and later cylindrical, has only inconspicuous, bristle-like bracts.
    The violet-blue corollas are hardly curved in bud, and there are usually three stigmas.
facts:
  de: >-
    Die Art ist auf die Alpen beschränkt und zeigt dort magere, saure Wiesen und Weiden an. Ihre
    Grundblätter ähneln denen der Betonie, was der Name festhält. Die sonst gattungstypische Krallenform
    der Knospen fehlt ihr weitgehend.
  en: >-
    The species is confined to the Alps, where it indicates poor, acid meadows and pastures. Its
    basal leaves resemble those of Betony, as the name records. It largely lacks the claw-shaped
    buds typical of the genus.
traits:
  plant_group: [herb]
  growth_form: [upright]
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
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [crenate, serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [meadow, alpine_grassland, heath]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
