id: 21
scientific_name: Agrimonia eupatoria
author: L.
synonyms: []
common_names:
  de: Kleiner Odermennig
  de_ch: Kleiner Odermennig
  en: Agrimony
levels: [BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Kleine gelbe Blüten in langer, rutenförmiger Ähre
    en: Small yellow flowers in a long, wand-like spike
  - organ: fruit
    de: Gefurchte, nickende Früchte mit Hakenkranz
    en: Grooved, nodding fruits with a ring of hooks
  - organ: leaf
    de: Große und kleine Fiedern wechseln ab
    en: Large and small leaflets alternate
morphology:
  de: >-
    Der rauhaarige Stängel ist kaum verzweigt und vor allem unten beblättert. Zwischen den grob
    gesägten, unterseits graufilzigen Hauptfiedern sitzen kleine Zwischenfiedern. Die fünfzähligen,
    gelben Blüten öffnen sich in der langen, ährigen Traube von unten nach oben. Der kegelförmige
    Fruchtbecher ist fast ganz gefurcht und trägt vorn hakige Borsten.
  en: >-
    The roughly hairy stem is hardly branched and leafy mainly below. Small leaflets sit between
    the coarsely serrate main ones, which are grey-felted beneath. The five-petalled yellow flowers
    open from the bottom upwards in the long spike-like raceme. The conical fruit is grooved for
    almost its whole length and crowned with hooked bristles.
facts:
  de: >-
    Die Klettfrüchte reisen in Schaffell und Hosenbeinen, weshalb die Art gern Triften und sonnige
    Wegsäume begleitet. Der Beiname erinnert an König Mithridates Eupator von Pontos; Odermennig
    ist eine Verballhornung von Agrimonia.
  en: >-
    The burs travel in fleeces and trouser legs, so the species tends to follow drove roads and
    sunny path edges. The epithet recalls King Mithridates Eupator of Pontus; the country name
    Church Steeples describes the spikes.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [spike, raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve, many]
  style_count: [two]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [leaf_like]
  leaflet_count: [5_to_9, 10_to_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [hooks]
  habitat: [forest_edge, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun, half_shade]
