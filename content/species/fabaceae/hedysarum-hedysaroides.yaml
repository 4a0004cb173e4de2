id: 347
scientific_name: Hedysarum hedysaroides
author: (L.) Schinz & Thell.
synonyms: [Hedysarum obscurum]
common_names:
  de: Alpen-Süßklee
  de_ch: Alpen-Süssklee
  en: Alpine Sainfoin
levels: [L3]
height_cm: [10, 30]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Purpurrote, hängende Blüten in einseitswendiger Traube
    en: Purple-red hanging flowers in a one-sided raceme
  - organ: fruit
    de: Flache Hülse, in rundliche Glieder eingeschnürt
    en: Flat pod constricted into roundish segments
morphology:
  de: >-
    Die fast kahle Staude hat aufrechte, kantige Stängel und Blätter mit fünf bis neun Paaren
    elliptischer Fiedern. Die braunhäutigen Nebenblätter sind dem Blatt gegenüber verwachsen.
    Bis zwei Zentimeter lange, purpurrote Blüten hängen in einseitswendigen Trauben. Reife Hülsen
    zerfallen in zwei bis fünf flache, einsamige Glieder.
  en: >-
    This nearly hairless perennial has upright, angled stems and leaves with five to nine pairs
    of elliptic leaflets. The brown, papery stipules are fused opposite the leaf. Purple-red flowers
    up to two centimetres long hang in one-sided racemes. Ripe pods break into two to five flat,
    one-seeded segments.
facts:
  de: >-
    Die eiweißreiche Pflanze der Rostseggenrasen und Wildheuplanggen verträgt Beweidung schlecht.
    Ihre leichten, schmal geflügelten Fruchtglieder verweht der Wind. Der wissenschaftliche Name
    bedeutet kurioserweise süßkleeähnlicher Süßklee, weil Linné sie zu Astragalus stellte.
  en: >-
    A protein-rich plant of steep alpine hay slopes, it stands grazing badly. Wind scatters its
    light, narrowly winged fruit segments. The name oddly means Hedysarum-like Hedysarum, because
    Linnaeus first placed it in Astragalus.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [pea]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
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
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [10_to_20]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [flat, elongated]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
