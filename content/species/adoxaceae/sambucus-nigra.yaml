id: 653
scientific_name: Sambucus nigra
author: L.
synonyms: []
common_names:
  de: Schwarzer Holunder
  de_ch: Schwarzer Holunder
  en: Elder
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [200, 700]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Blätter, Rinde, Samen und rohe Früchte verursachen Erbrechen und Durchfall; der krautige Zwerg-Holunder
    ist ähnlich und giftiger.
  en: >-
    Leaves, bark, seeds and raw fruits cause vomiting and diarrhoea; the herbaceous Dwarf Elder
    is similar and more poisonous.
key_features:
  - organ: flower
    de: Flache, cremeweiße, stark duftende Schirmrispen
    en: Flat, creamy white, strongly scented corymbs
  - organ: stem
    de: Zweige mit weißem Mark und warzigen Korkporen
    en: Twigs with white pith and warty lenticels
  - organ: leaf
    de: Blätter gegenständig, gefiedert, zerrieben unangenehm riechend
    en: Leaves opposite and pinnate, unpleasant-smelling when crushed
morphology:
  de: >-
    Der Strauch oder kleine Baum hat bogige Äste und eine korkig gefurchte Borke. Die gegenständigen
    Blätter bestehen aus meist fünf elliptischen, gesägten Fiedern. Nach dem Laub erscheinen 10–20
    cm breite, meist fünfstrahlige Schirmrispen kleiner Blüten mit gelben Staubbeuteln. Die schwarzen
    Steinfrüchte hängen an purpurroten Stielen über.
  en: >-
    This shrub or small tree has arching branches and corky, furrowed bark. The opposite leaves
    usually consist of five elliptic, serrate leaflets. After the foliage come corymbs 10–20 cm
    wide, mostly five-rayed, of small flowers with yellow anthers. The black drupes droop on purplish-red
    stalks.
facts:
  de: >-
    Vögel säen den Stickstoffzeiger an Höfen, Hecken und Waldrändern aus. Mit seiner Blüte beginnt
    im phänologischen Kalender der Frühsommer, mit der Fruchtreife der Frühherbst. An alten Stämmen
    wächst oft der Judasohr-Pilz.
  en: >-
    Birds sow this nitrogen indicator round farms, in hedges and along wood margins. In the phenological
    calendar its flowering opens early summer and its ripe fruit early autumn. Jelly ear fungus
    often grows on old trunks.
traits:
  plant_group: [woody]
  growth_form: [shrub, tree]
  scent: [unpleasant]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [five]
  style_count: [three]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering, rounded]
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
  bark: [furrowed]
  bud_color: [red, green]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [forest_edge, forest, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade, sun]
