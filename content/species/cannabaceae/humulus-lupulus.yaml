id: 367
scientific_name: Humulus lupulus
author: L.
synonyms: []
common_names:
  de: Gewöhnlicher Hopfen
  de_ch: Hopfen
  en: Hop
levels: [L2, L3, BRONZE, SILVER]
height_cm: [200, 600]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Schwach giftig; frische Zapfen können Hautentzündung und Benommenheit auslösen. Die Sprosse
    werden mit denen der stark giftigen Zaunrübe verwechselt.
  en: >-
    Mildly poisonous; fresh cones can cause dermatitis and drowsiness. The shoots are confused
    with those of highly poisonous White Bryony.
key_features:
  - organ: stem
    de: Stängel windend, rau durch Klimmhaken, ohne Ranken
    en: Stem twining, rough with tiny hooks, without tendrils
  - organ: leaf
    de: Blätter gegenständig, drei- bis fünflappig, rau
    en: Leaves opposite, three- to five-lobed, rough
  - organ: fruit
    de: Hängende, gelbgrüne, papierartige Zapfen
    en: Hanging, yellow-green, papery cones
morphology:
  de: >-
    Die einjährigen Triebe der Staude winden meterhoch und haften mit ambossförmigen Haaren. Die
    lang gestielten, am Grund herzförmigen Blätter sind tief gelappt und grob gesägt, die obersten
    oft ungeteilt. Männliche Pflanzen blühen in lockeren Rispen. Weibliche bilden eiförmige Zapfen,
    deren dünne Schuppen am Grund gelbe, würzig riechende Harzdrüsen tragen.
  en: >-
    The annual shoots of this perennial twine metres high and grip with anvil-shaped hairs. The
    long-stalked leaves, heart-shaped at the base, are deeply lobed and coarsely serrate, the
    uppermost often undivided. Male plants flower in loose panicles. Females form ovoid cones
    whose thin scales bear yellow, spicy-smelling resin glands at the base.
facts:
  de: >-
    Anders als die meisten Schlingpflanzen windet er von oben gesehen im Uhrzeigersinn und wächst
    im Frühsommer bis zu dreißig Zentimeter am Tag. Wild lebt er an Auwaldrändern; angebaut werden
    nur weibliche Pflanzen.
  en: >-
    Unlike most twiners it winds clockwise as seen from above, and in early summer it grows up
    to thirty centimetres a day. In the wild it lives on the edges of floodplain woods; only female
    plants are cultivated.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm, 5_to_10_mm]
  inflorescence: [panicle, catkin]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [over_20]
  stamen_count: [five]
  flower_sex: [dioecious]
  leaf_arrangement: [opposite]
  leaf_shape: [heart]
  leaf_division: [palmately_lobed]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [ridged]
  stem_hairs: [bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [husk, wing]
  habitat: [forest_edge, water, forest]
  altitude: [colline, montane]
  soil_moisture: [damp]
  soil_reaction: [neutral]
  light: [half_shade]
