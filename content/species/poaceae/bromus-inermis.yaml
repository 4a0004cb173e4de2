id: 107
scientific_name: Bromus inermis
author: Leyss.
synonyms: [Bromopsis inermis]
common_names:
  de: Wehrlose Trespe
  de_ch: Grannenlose Trespe
  en: Hungarian Brome
levels: [SILVER]
height_cm: [50, 130]
flowering_months: [6, 7]
red_list:
  ch: null
  de: '*'
origin:
  ch: N
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Lange, schmale Ährchen ohne deutliche Grannen
    en: Long, narrow spikelets without obvious awns
  - organ: habit
    de: Reich beblätterte Herden mit langen Ausläufern
    en: Leafy stands with long rhizomes
morphology:
  de: >-
    Hohes, meist kahles Gras mit weit kriechenden unterirdischen Ausläufern. Die flachen, 5–10
    mm breiten Blätter zeigen oft eine W-förmige Querprägung, ihre Scheiden sind geschlossen.
    In der aufrechten, quirlästigen Rispe stehen schmale, 15–30 mm lange, oft bräunlich überlaufene
    Ährchen mit höchstens stachelspitzigen Deckspelzen.
  en: >-
    A tall, usually hairless grass with far-creeping rhizomes. The flat leaves, 5–10 mm wide,
    often show a W-shaped crimp, and their sheaths are closed. The upright panicle has whorled
    branches and narrow, often brown-tinged spikelets 15–30 mm long, whose lemmas end in a short
    point at most.
facts:
  de: >-
    Das dürrefeste Steppengras wurde vielfach zur Böschungssicherung angesät und begleitet heute
    Straßen und Dämme. In der Schweiz gilt es als Neophyt. Inermis, unbewaffnet, meint die fehlenden
    Grannen.
  en: >-
    This drought-proof steppe grass was widely sown to bind embankments and now follows roads
    and dykes. In Switzerland it counts as a neophyte. Inermis, unarmed, refers to the missing
    awns.
traits:
  plant_group: [grass]
  growth_form: [upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, brown]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle, narrow_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [5_to_10_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [ruderal, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
