id: 494
scientific_name: Onobrychis viciifolia
author: Scop.
synonyms: [Onobrychis sativa]
common_names:
  de: Saat-Esparsette
  de_ch: Saat-Esparsette
  en: Sainfoin
levels: [L1, L2, L3, SILVER]
height_cm: [30, 70]
flowering_months: [5, 7]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Rosa, dunkel gestreifte Blüten in kegelförmiger Traube
    en: Pink, dark-striped flowers in a conical raceme
  - organ: leaf
    de: Sechs bis vierzehn Fiederpaare mit Endblättchen
    en: Six to fourteen leaflet pairs with a terminal leaflet
morphology:
  de: >-
    Die aufrechte Staude hat unpaarig gefiederte Blätter mit schmalen, bespitzten Blättchen und
    braunhäutigen Nebenblättern. Lang gestielte, kerzenartige Trauben tragen rosa Blüten mit dunkleren
    Adern. Die Flügel sind kürzer als der Kelch, Fahne und Schiffchen etwa gleich lang. Die halbrunde,
    netzgrubige Hülse ist kurz bezahnt und bleibt geschlossen.
  en: >-
    This upright perennial has odd-pinnate leaves with narrow, mucronate leaflets and brown papery
    stipules. Long-stalked, candle-like racemes carry pink flowers with darker veins. The wings
    are shorter than the calyx, standard and keel about equal. The semicircular, pitted pod has
    short teeth and stays closed.
facts:
  de: >-
    Seit dem 16. Jahrhundert als Futter für trockene Kalkböden angebaut, ist sie heute in Trespenwiesen
    eingebürgert. Der Gattungsname enthält das griechische onos, Esel. Mehrere Bläulinge und Widderchen
    leben als Raupen an ihr.
  en: >-
    Grown since the sixteenth century as fodder for dry, limy soils, it is now naturalised in
    brome meadows. The genus name contains the Greek onos, donkey. Several blues and burnet moths
    live on it as caterpillars.
traits:
  plant_group: [herb]
  growth_form: [upright]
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
  leaflet_count: [10_to_20, over_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [round, flat]
  fruit_appendage: [spines]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
