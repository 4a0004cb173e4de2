id: 380
scientific_name: Juglans regia
author: L.
synonyms: []
common_names:
  de: Echte Walnuss
  de_ch: Walnussbaum
  en: Walnut
levels: [L2, L3, SILVER]
height_cm: [1000, 2500]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: false
toxicity_rejection: The reference lists only allergy to the pollen and the nuts, not poisoning.
key_features:
  - organ: leaf
    de: Fünf bis neun ganzrandige, würzig riechende Fiedern
    en: Five to nine entire, spicy-smelling leaflets
  - organ: fruit
    de: Runzelige Nuss in glatter grüner Hülle
    en: Wrinkled nut in a smooth green husk
  - organ: stem
    de: Mark der Zweige quer gefächert
    en: Pith of the twigs chambered
morphology:
  de: >-
    Der breitkronige Baum hat eine silbergraue, im Alter tief längsrissige Borke. Seine großen,
    wechselständigen Blätter treiben spät und rötlich aus; die Endfieder ist am größten. Dicke,
    grüne männliche Kätzchen hängen am vorjährigen Holz. Die weiblichen Blüten mit zwei krausen
    Narben sitzen zu wenigen an der Spitze der Neutriebe.
  en: >-
    This broad-crowned tree has silver-grey bark, deeply fissured in old age. Its large, alternate
    leaves flush late and reddish, the terminal leaflet being the largest. Thick green male catkins
    hang from the previous year's wood. The female flowers, with two frilled stigmas, sit a few
    together at the tips of new shoots.
facts:
  de: >-
    Die welsche Nuss wurde seit der Römerzeit gepflanzt und verwildert dank Krähen und milder
    Winter immer öfter. Juglon aus Laub und Fruchthüllen hemmt andere Pflanzen und färbt die Finger
    dauerhaft braun.
  en: >-
    Planted since Roman times, it runs wild ever more often thanks to crows and mild winters.
    Its name means foreign nut. Juglone from leaves and husks inhibits other plants and stains
    fingers a lasting brown.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [tassel]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [over_20]
  stamen_count: [many]
  flower_sex: [monoecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, obovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, asymmetric]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed, smooth]
  bud_color: [gray, brown]
  fruit_type: [nut]
  fruit_shape: [round]
  fruit_appendage: [husk]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun, half_shade]
