id: 89
scientific_name: Avenella flexuosa
author: (L.) Drejer
german_checklist_name: Deschampsia flexuosa
synonyms: [Deschampsia flexuosa]
common_names:
  de: Draht-Schmiele
  de_ch: Draht-Schmiele
  en: Wavy Hair-grass
levels: [L2, L3, BRONZE, SILVER]
height_cm: [30, 70]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Rispenäste geschlängelt, Ährchen silbrig-bräunlich
    en: Panicle branches wavy, spikelets silvery brown
  - organ: leaf
    de: Blätter fadenförmig, glatt, ölig anzufühlen
    en: Leaves thread-like, smooth, oily to the touch
morphology:
  de: >-
    Lockere Rasen aus weichen, glänzenden, fadendünnen Blättern mit stumpfem, etwa 2 mm langem
    Blatthäutchen. Die oft rötlichen Halme enden in einer sehr lockeren Rispe mit wellig gebogenen
    Ästen. Aus den zweiblütigen, etwa 5 mm langen Ährchen ragen gekniete Grannen deutlich heraus.
  en: >-
    Loose swards of soft, glossy, thread-thin leaves with a blunt ligule about 2 mm long. The
    often reddish culms end in a very open panicle with wavy branches. Bent awns project clearly
    from the two-flowered spikelets, which are about 5 mm long.
facts:
  de: >-
    Der Säure- und Rohhumuszeiger begleitet die Heidelbeere in Nadelwäldern und Heiden. Im Schatten
    bleibt er oft blütenlos, auf Schlägen blüht er massenhaft. Flexuosa meint die geschlängelten
    Äste.
  en: >-
    An indicator of acid raw humus that accompanies Bilberry in conifer woods and heaths. In shade
    it often fails to flower, while clearings bloom with it. Flexuosa refers to the wavy branches.
traits:
  plant_group: [grass]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [two_or_three]
  spikelet_length: [4_to_10_mm]
  awn: [bent]
  glume_length: [enclosing]
  leaf_arrangement: [alternate]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  ligule: [medium]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [forest, heath, forest_edge]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [half_shade, sun]
