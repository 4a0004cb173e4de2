id: 293
scientific_name: Festuca rubra
author: L.
synonyms: []
common_names:
  de: Rot-Schwingel
  de_ch: Rot-Schwingel
  en: Red Fescue
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Grundblätter borstlich, Halmblätter flach
    en: Basal leaves bristle-like, culm leaves flat
  - organ: leaf
    de: Scheiden geschlossen, rotbraun, oft fein behaart
    en: Sheaths closed, red-brown, often finely hairy
morphology:
  de: >-
    Lockerrasiges Gras, meist mit dünnen unterirdischen Ausläufern. Die Blätter der Grundtriebe
    sind borstlich gefaltet, die des Halms flach und 2–3 mm breit. Junge Scheiden sind fast bis
    oben verwachsen, alte zerfasern. Die aufrechte, lockere Rispe trägt oft rötlich überlaufene,
    vier- bis siebenblütige, kurz begrannte Ährchen.
  en: >-
    A loosely turf-forming grass, usually with thin rhizomes. The leaves of the basal shoots are
    folded into bristles, those of the culm flat and 2–3 mm wide. Young sheaths are closed almost
    to the top, and old ones fray. The erect, open panicle bears short-awned, often reddish spikelets
    of four to seven florets.
facts:
  de: >-
    Das formenreiche Untergras beherrscht mäßig gedüngte Bergwiesen und steckt in fast jeder Zierrasenmischung.
    Merkhilfe: zweierlei Blätter beim Rot-Schwingel, nur einerlei beim ähnlichen Schaf-Schwingel
    der Magerrasen.
  en: >-
    This variable grass dominates lightly manured upland meadows and is part of almost every fine
    lawn mixture. Remember that it has two kinds of leaf, where Sheep's Fescue has only one.
traits:
  plant_group: [grass]
  growth_form: [tuft, upright]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  grass_inflorescence: [open_panicle, narrow_panicle]
  spikelet_florets: [four_or_more]
  spikelet_length: [4_to_10_mm]
  awn: [short]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [thread, linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [bristle, flat]
  blade_width: [under_2_mm, 2_to_5_mm]
  ligule: [very_short]
  auricles: [absent]
  sheath_hairs: [hairy, hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
