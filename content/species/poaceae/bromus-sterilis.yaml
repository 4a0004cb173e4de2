id: 108
scientific_name: Bromus sterilis
author: L.
synonyms: [Anisantha sterilis]
common_names:
  de: Taube Trespe
  de_ch: Taube Trespe
  en: Barren Brome
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Rispe allseitig überhängend, Äste lang und rau
    en: Panicle drooping all round, branches long and rough
  - organ: flower
    de: Keilförmige Ährchen mit 15–30 mm langen Grannen
    en: Wedge-shaped spikelets with awns of 15–30 mm
morphology:
  de: >-
    Einjähriges Gras mit weichhaarigen Blättern und zerschlitztem Blatthäutchen; der Halm ist
    unter der Rispe kahl. Die sehr lockere Rispe hat lange, raue, nach allen Seiten nickende Äste
    mit meist nur einem Ährchen. Dieses wird nach vorn breiter, misst mit Grannen 4–6 cm und färbt
    sich oft purpurn.
  en: >-
    An annual with softly hairy leaves and a torn ligule; the culm is hairless below the panicle.
    The very loose panicle has long, rough branches nodding in all directions, mostly with one
    spikelet each. This widens towards the tip, measures 4–6 cm with its awns and often turns
    purple.
facts:
  de: >-
    Der Stickstoffzeiger wächst an Mauerfüßen, Hecken und in pfluglos bestellten Äckern. Taub
    oder steril ist er keineswegs: Die flachen Ährchen wirken neben denen des Hafers nur leer.
  en: >-
    A nitrogen indicator of wall bases, hedges and unploughed crop fields. It is by no means barren:
    the flat spikelets merely look empty beside those of oats.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [annual]
  runners: [none]
  flower_color: [green, purple]
  inflorescence_outline: [spray, tassel]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [over_10_mm]
  awn: [long]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [soft]
  leaf_color: [green]
  blade_form: [flat]
  blade_width: [2_to_5_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairy]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [ruderal, arable]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
