id: 99
scientific_name: Biscutella laevigata
author: L.
synonyms: []
common_names:
  de: Glattes Brillenschötchen
  de_ch: Glattes Brillenschötchen
  en: Buckler-mustard
levels: [L3]
height_cm: [15, 40]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Frucht flach, aus zwei kreisrunden Hälften wie eine Brille
    en: Fruit flat, two round halves like a pair of spectacles
  - organ: flower
    de: Blüten hellgelb, in locker verzweigten Trauben
    en: Flowers light yellow, in loosely branched racemes
morphology:
  de: >-
    Die länglichen, ganzrandigen bis buchtig gezähnten Grundblätter sind meist steif behaart und
    in den Stiel verschmälert. Der oben verzweigte Stängel trägt nur wenige kleine, sitzende Blätter.
    Aus den hellgelben Blüten entstehen flache Schötchen mit zwei runden, einsamigen, schmal geflügelten
    Hälften, zwischen denen der lange Griffel steht.
  en: >-
    The oblong, entire to wavy-toothed basal leaves are usually stiffly hairy and taper into a
    stalk. The stem, branched above, has only a few small, sessile leaves. Light yellow flowers
    produce flat fruits with two round, one-seeded, narrowly winged halves, between which stands
    the long style.
facts:
  de: >-
    Biscutella bedeutet «Doppelschälchen», und «glatt» meint die Frucht, nicht das Laub. Außerhalb
    der Alpen hat die Art an einzelnen Felsen als Eiszeitrelikt in eigenen Unterarten überdauert.
  en: >-
    Biscutella means 'double dish', and laevigata, 'smooth', describes the fruit rather than the
    foliage. Outside the Alps it has survived on isolated crags as an Ice Age relic, in distinct
    subspecies.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme, panicle]
  inflorescence_outline: [spray, bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [toothed, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [silicle]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [alpine_grassland, scree, rock]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
