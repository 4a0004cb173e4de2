id: 624
scientific_name: Rorippa sylvestris
author: (L.) Besser
synonyms: []
common_names:
  de: Wilde Sumpfkresse
  de_ch: Wilde Sumpfkresse
  en: Creeping Yellow-cress
levels: [SILVER]
height_cm: [15, 50]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten goldgelb, Kronblätter deutlich länger als der Kelch
    en: Flowers golden, petals clearly longer than the sepals
  - organ: leaf
    de: Blätter tief fiederteilig mit schmalen, gezähnten Abschnitten
    en: Leaves deeply pinnately cut into narrow, toothed segments
  - organ: habit
    de: Durch Wurzelsprosse in Herden
    en: Forming patches from root buds
morphology:
  de: >-
    Ausdauernde Pflanze mit aufsteigenden, ästigen Stängeln, die aus weit kriechenden Wurzeln
    sprossen. Die Blätter sind bis zur Mittelrippe in lanzettliche, gezähnte Abschnitte geteilt
    und meist ohne Öhrchen. Die goldgelben Kronblätter werden fast doppelt so lang wie der Kelch.
    Die dünnen Schoten sind länger als ihre abstehenden Stiele.
  en: >-
    A perennial with ascending, branched stems that sprout from far-creeping roots. The leaves
    are cut to the midrib into lanceolate, toothed segments and usually lack auricles. The golden
    petals are almost twice as long as the sepals. The thin pods are longer than their spreading
    stalks.
facts:
  de: >-
    Mit Wald hat die «Waldkresse» nichts zu tun: Sie lebt in Flutrasen, auf feuchten Äckern und
    in Gärten. Jedes abgehackte Wurzelstück kann zu einer neuen Pflanze heranwachsen.
  en: >-
    The epithet notwithstanding, it has nothing to do with woods: it lives in flood-prone turf,
    damp fields and gardens. Every piece of root chopped off by a hoe can grow into a new plant.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [cross]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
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
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above, from_base]
  stem_leafiness: [leafy]
  fruit_type: [silique]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [water, arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
