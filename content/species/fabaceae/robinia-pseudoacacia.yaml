id: 622
scientific_name: Robinia pseudoacacia
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Robinie
  de_ch: Robinie
  en: False-acacia
levels: [L2, L3, SILVER]
height_cm: [1000, 2500]
flowering_months: [5, 6]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: true
warning:
  de: >-
    Rinde, Samen und Blätter sind stark giftig (Lektine). Der sehr giftige Goldregen hat ähnliche,
    aber gelbe Hängetrauben.
  en: >-
    Bark, seeds and leaves are highly poisonous (lectins). The very poisonous Laburnum has similar
    but yellow hanging racemes.
key_features:
  - organ: flower
    de: Weiße, duftende Schmetterlingsblüten in hängenden Trauben
    en: White, scented pea flowers in hanging racemes
  - organ: leaf
    de: Runde, ganzrandige Fiedern, Dornenpaar am Blattgrund
    en: Rounded, entire leaflets, paired spines at the leaf base
morphology:
  de: >-
    Der lichtkronige Baum hat eine tief netzartig gefurchte Borke. Seine Blätter bestehen aus
    neun bis neunzehn dünnen, elliptischen Fiedern; die Nebenblätter sind zu Dornen umgebildet,
    die Knospen unter der Blattnarbe verborgen. Weiße Blüten hängen in dichten Trauben. Die flachen,
    braunen Hülsen bleiben den Winter über am Zweig.
  en: >-
    This open-crowned tree has deeply furrowed, netted bark. Its leaves consist of nine to nineteen
    thin, elliptic leaflets; the stipules are turned into spines and the buds hidden beneath the
    leaf scar. White flowers hang in dense racemes. The flat brown pods stay on the twigs through
    winter.
facts:
  de: >-
    Der nordamerikanische Baum ist nach dem Pariser Hofgärtner Jean Robin benannt. Mit Wurzelsprossen
    dringt er in Trockenrasen ein und reichert sie mit Stickstoff an. Sein Holz ist außerordentlich
    witterungsbeständig.
  en: >-
    This North American tree is named after the Paris court gardener Jean Robin. It invades dry
    grassland by root suckers and enriches it with nitrogen. Its timber is exceptionally resistant
    to weathering.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [thorns]
  flower_color: [white]
  flower_shape: [pea]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [tassel]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [nodding]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [small]
  leaflet_count: [10_to_20]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed]
  fruit_type: [pod]
  fruit_shape: [flat, elongated]
  fruit_appendage: [none]
  habitat: [forest, forest_edge, ruderal]
  altitude: [colline]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
