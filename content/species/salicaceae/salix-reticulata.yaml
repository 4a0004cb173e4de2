id: 648
scientific_name: Salix reticulata
author: L.
synonyms: []
common_names:
  de: Netz-Weide
  de_ch: Netz-Weide
  en: Net-leaved Willow
levels: [L3]
height_cm: [3, 15]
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
    de: Blätter rundlich, mit tief eingesenktem Adernetz, unterseits weißlich
    en: Leaves roundish, with deeply sunken net veins, whitish beneath
  - organ: flower
    de: Rötliche Kätzchen auf langem, blattlosem Stiel
    en: Reddish catkins on a long, leafless stalk
morphology:
  de: >-
    Die wurzelnden Zweige dieses Spalierstrauchs liegen dem Boden eng an. Seine lang gestielten,
    breit elliptischen Blätter sind derb, ganzrandig und am Rand etwas umgebogen. Die dunkelgrüne
    Oberseite wirkt durch die vertieften Nerven wie gesteppt, die Unterseite ist grauweiß. Schlanke,
    aufrechte Kätzchen stehen am Ende der beblätterten Triebe.
  en: >-
    The rooting branches of this espalier shrub hug the ground. Its long-stalked, broadly elliptic
    leaves are firm, entire and slightly turned down at the edge. Sunken veins make the dark green
    upper side look quilted, while the underside is greyish white. Slim, upright catkins end the
    leafy shoots.
facts:
  de: >-
    Zusammen mit der Stumpfblättrigen Weide kennzeichnet sie Schneeböden auf Kalk. Ihre unverwechselbaren
    Blätter finden sich fossil in eiszeitlichen Tonen des Tieflands und belegen dort eine einstige
    Tundra.
  en: >-
    Together with Salix retusa it marks snowbeds on limestone. Its unmistakable leaves are found
    as fossils in Ice Age clays of the lowlands, proving that tundra once grew there.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, creeping]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle]
  inflorescence_size: [under_3_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [round, elliptic]
  leaf_division: [simple]
  foliage_type: [rounded, oval]
  leaf_margin: [entire, rolled]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [white_hairy, blue_green]
  leaf_texture: [wrinkled]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [snowbed, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [calcareous]
  light: [sun]
