id: 176
scientific_name: Cephalanthera damasonium
author: (Mill.) Druce
synonyms: [Cephalanthera alba, Cephalanthera pallens]
common_names:
  de: Bleiches Waldvöglein
  de_ch: Weisses Waldvögelein
  en: White Helleborine
levels: [SILVER]
height_cm: [20, 60]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Elfenbeinweiße, aufrechte Blüten, fast geschlossen
    en: Ivory, upright flowers that stay almost closed
  - organ: leaf
    de: Blätter eiförmig, in lange Tragblätter übergehend
    en: Leaves ovate, grading into long bracts
morphology:
  de: >-
    Der kahle, etwas hin und her gebogene Stängel trägt wenige eiförmige, bogennervige Blätter.
    In der lockeren Ähre stehen drei bis zwölf etwa 2 cm lange, cremeweiße Blüten ohne Sporn.
    Die stumpfen Perigonblätter neigen zusammen und verbergen die zweigliedrige Lippe mit ihren
    dottergelben Längsleisten. Die Tragblätter sind länger als der Fruchtknoten.
  en: >-
    The hairless, slightly zigzag stem bears a few ovate leaves with arching veins. The loose
    spike has three to twelve creamy-white, spurless flowers about 2 cm long. The blunt tepals
    close together and hide the two-part lip with its yolk-yellow ridges. The bracts are longer
    than the ovary.
facts:
  de: >-
    Die Orchidee der Kalk-Buchenwälder bestäubt sich meist selbst und braucht ihre Blüten daher
    kaum zu öffnen. Im tiefen Schatten bezieht sie einen Teil ihres Kohlenstoffs über Pilze von
    den Bäumen.
  en: >-
    This orchid of beech woods on limestone mostly pollinates itself and so hardly needs to open
    its flowers. In deep shade it obtains part of its carbon from the trees by way of fungi.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [orchid]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  flower_markings: [contrasting_center]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [undivided]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [sessile, clasping]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [shade, half_shade]
