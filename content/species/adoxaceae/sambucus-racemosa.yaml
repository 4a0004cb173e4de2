id: 654
scientific_name: Sambucus racemosa
author: L.
synonyms: []
common_names:
  de: Roter Holunder
  de_ch: Roter Holunder
  en: Red-berried Elder
levels: [L2, L3, BRONZE, SILVER]
height_cm: [150, 400]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Vor allem die Steinkerne und unreifen Früchte lösen Brechdurchfall aus.
  en: The stones and unripe fruits in particular cause vomiting and diarrhoea.
key_features:
  - organ: flower
    de: Grünlich gelbe, eiförmige Rispen, mit dem Laub erscheinend
    en: Greenish-yellow, egg-shaped panicles, appearing with the leaves
  - organ: fruit
    de: Scharlachrote Früchte in dichten Rispen
    en: Scarlet fruits in dense panicles
  - organ: stem
    de: Mark der Zweige zimtbraun
    en: Pith of twigs cinnamon brown
morphology:
  de: >-
    Der Strauch hat dicke, fast kugelige Knospen und Zweige mit gelbbraunem Mark. Seine gegenständigen,
    im Austrieb oft rötlichen Blätter tragen meist fünf schmale, lang zugespitzte, scharf gesägte
    Fiedern. Die kleinen gelbgrünen Blüten stehen in aufrechten, 5–8 cm langen, eiförmigen Rispen.
    Schon im Hochsommer reifen leuchtend rote Steinfrüchte.
  en: >-
    This shrub has thick, almost globular buds and twigs with yellow-brown pith. Its opposite
    leaves, often reddish as they unfold, usually carry five narrow, long-pointed, sharply serrate
    leaflets. The small yellow-green flowers stand in erect, egg-shaped panicles 5–8 cm long.
    Bright red drupes ripen as early as midsummer.
facts:
  de: >-
    Der auch Trauben-Holunder genannte Strauch ist ein Pionier auf Schlägen und Blockhalden der
    Bergwälder und steigt höher als der Schwarze Holunder. Im Winter unterscheidet ein Blick auf
    das Mark die beiden.
  en: >-
    A pioneer of clearings and boulder slopes in mountain woods, it climbs higher than the common
    Elder and prefers lime-poor soil. In winter a look at the pith tells the two apart.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [ball, candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [three]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [with_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm, 5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth, furrowed]
  bud_color: [red, green]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge, forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [half_shade]
