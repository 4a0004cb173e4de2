id: 206
scientific_name: Convolvulus arvensis
author: L.
synonyms: []
common_names:
  de: Acker-Winde
  de_ch: Acker-Winde
  en: Field Bindweed
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 100]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Durch Harzglykoside und Tropanalkaloide schwach giftig.
  en: Resin glycosides and tropane alkaloids make it mildly poisonous.
key_features:
  - organ: flower
    de: Trichterblüten von 2–2,5 cm, weiß bis rosa gestreift
    en: Funnel-shaped flowers of 2–2.5 cm, white to pink-striped
  - organ: flower
    de: Zwei winzige Vorblätter weit unter dem Kelch
    en: Two tiny bracteoles far below the calyx
morphology:
  de: >-
    Die dünnen, kantigen Stängel liegen am Boden oder winden sich um Halme. Die etwas graugrünen,
    2–5 cm langen Blätter sind länglich, stumpflich und am Grund spieß- oder pfeilförmig. Zu ein
    bis drei stehen duftende Blüten in den Achseln, außen mit fünf rötlichen Streifen. Die beiden
    Narben sind fadenförmig.
  en: >-
    The thin, angular stems trail on the ground or wind around stalks. The slightly greyish leaves,
    2–5 cm long, are oblong, bluntish and spear- or arrow-shaped at the base. Fragrant flowers
    stand one to three in the axils, with five reddish stripes outside. The two stigmas are thread-like.
facts:
  de: >-
    Ihre Wurzeln reichen über zwei Meter tief und treiben aus Bruchstücken neu aus, was sie in
    Äckern und Reben so hartnäckig macht. Jede Blüte hält nur einen Tag. Lateinisch convolvere
    heißt umwickeln.
  en: >-
    Its roots go down more than two metres and resprout from fragments, which makes it so stubborn
    in fields and vineyards. Each flower lasts only a day. Latin convolvere means to wrap around.
traits:
  plant_group: [herb]
  growth_form: [climber, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [axillary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [two_colored]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [arrow]
  leaf_division: [simple]
  foliage_type: [arrow_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [eared]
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
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
