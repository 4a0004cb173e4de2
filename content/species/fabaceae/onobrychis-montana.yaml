id: 493
scientific_name: Onobrychis montana
author: DC.
synonyms: [Onobrychis viciifolia subsp. montana]
common_names:
  de: Berg-Esparsette
  de_ch: Berg-Esparsette
  en: Mountain Sainfoin
levels: [L3]
height_cm: [10, 40]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '2'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten dunkelrosa, gestreift, Fahne kürzer als das Schiffchen
    en: Flowers deep pink, striped, standard shorter than the keel
  - organ: leaf
    de: Nur drei bis acht Fiederpaare, Wuchs niederliegend
    en: Only three to eight leaflet pairs, sprawling growth
morphology:
  de: >-
    Die Stängel liegen am Grund nieder und steigen bogig auf. Ihre Blätter tragen meist fünf bis
    sieben Paare länglich elliptischer Fiedern. In den kurzen, dichten Trauben stehen tiefrosa,
    purpurn geaderte Blüten mit winzigen Flügeln; das Schiffchen überragt die Fahne etwas. Die
    einsamige Hülse hat einen Kamm aus schlanken Zähnen.
  en: >-
    The stems lie flat at the base and curve upwards. Their leaves usually carry five to seven
    pairs of oblong-elliptic leaflets. The short, dense racemes hold deep pink, purple-veined
    flowers with tiny wings; the keel slightly exceeds the standard. The one-seeded pod has a
    crest of slender teeth.
facts:
  de: >-
    Anders als die angesäte Saat-Esparsette ist sie in den Alpen und im Jura heimisch. Sie wächst
    in sonnigen Blaugrashalden, wo ihre Pfahlwurzel auch in rutschendem Kalkschutt Halt findet.
  en: >-
    Unlike the sown Sainfoin, it is native to the Alps and the Jura. It grows on sunny Blue Moor-grass
    slopes, where its taproot finds a hold even in sliding limestone debris.
traits:
  plant_group: [herb]
  growth_form: [ascending, creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [10_to_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [round, flat]
  fruit_appendage: [spines]
  habitat: [alpine_grassland, dry_grassland]
  altitude: [montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
