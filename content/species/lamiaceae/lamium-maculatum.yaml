id: 401
scientific_name: Lamium maculatum
author: (L.) L.
synonyms: []
common_names:
  de: Gefleckte Taubnessel
  de_ch: Gefleckte Taubnessel
  en: Spotted Dead-nettle
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 60]
flowering_months: [4, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten purpurn, 20–30 mm, Unterlippe hell und dunkel gefleckt
    en: Flowers purple, 20–30 mm, lower lip mottled light and dark
  - organ: flower
    de: Kronröhre aufwärts gekrümmt
    en: Corolla tube curved upwards
morphology:
  de: >-
    Die ausdauernde Pflanze wächst mit Ausläufern zu lockeren Herden heran. Ihre lang gestielten
    Blätter sind dreieckig-herzförmig, zugespitzt und unregelmäßig gesägt; manchmal tragen sie
    einen weißlichen Mittelstreifen. Die großen Blüten stehen in voneinander abgerückten Scheinquirlen
    und zeigen unter dem Helm dunkle Staubbeutel mit orangefarbenem Pollen.
  en: >-
    This perennial spreads by runners into loose colonies. Its long-stalked leaves are triangular
    to heart-shaped, pointed and irregularly serrate, sometimes with a whitish central stripe.
    The large flowers stand in well-separated whorls and show dark anthers with orange pollen
    beneath the hood.
facts:
  de: >-
    Sie säumt Hecken, Ufer und Auenwälder auf nährstoffreichem Boden. Zum Bestimmen achte man
    auf die Flecken der Unterlippe, die Hummeln als Saftmal dienen, denn die Blätter sind häufig
    rein grün.
  en: >-
    It lines hedges, banks and floodplain woods on fertile soil. For identification, rely on the
    spots of the lower lip, which guide bumblebees to the nectar, because the leaves are frequently
    plain green.
traits:
  plant_group: [herb]
  growth_form: [upright, ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground, below_ground]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [whorls]
  inflorescence_outline: [along_stem]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [spotted]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, heart]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate, crenate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, long_pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green, spotted]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [square]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [four_nutlets]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [forest_edge, ruderal, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade]
