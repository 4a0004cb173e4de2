id: 716
scientific_name: Sorbus aucuparia
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Vogelbeere
  de_ch: Vogelbeerbaum
  en: Rowan
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [300, 1500]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die rohen Früchte reizen durch Parasorbinsäure Magen und Darm; schwach giftig.
  en: The raw fruits irritate stomach and gut with parasorbic acid; mildly poisonous.
key_features:
  - organ: leaf
    de: Blätter wechselständig, gefiedert, mit scharf gesägten Blättchen
    en: Leaves alternate, pinnate, with sharply serrate leaflets
  - organ: fruit
    de: Erbsengroße, korallenrote Früchte in dichten Schirmen
    en: Pea-sized, coral-red fruits in dense flat clusters
morphology:
  de: >-
    Der schlanke Baum hat eine glatte, silbergraue Rinde mit queren Korkwarzen und dunkle, weiß
    behaarte Knospen. Seine Blätter setzen sich aus neun bis siebzehn länglichen, sitzenden, gesägten
    Fiedern zusammen. Die kleinen, streng riechenden, weißen Blüten bilden breite Schirmrispen.
    Ab August hängen daran leuchtend rote, wie winzige Äpfel gebaute Früchte.
  en: >-
    This slender tree has smooth, silver-grey bark with horizontal lenticels, and dark, white-haired
    buds. Its leaves are composed of nine to seventeen oblong, sessile, serrate leaflets. The
    small, strong-smelling white flowers form broad corymbs. From August these carry bright red
    fruits built like tiny apples.
facts:
  de: >-
    Vogelsteller köderten mit den Früchten Drosseln; aucupium heißt Vogelfang. Der auch Eberesche
    genannte Pionier steigt bis zur Waldgrenze. Von der echten Esche trennt ihn schon die wechselständige
    Blattstellung.
  en: >-
    Fowlers baited thrushes with the fruits; aucupium means bird-catching. This pioneer, also
    called Mountain Ash, climbs to the tree line. Its alternate leaves are enough to separate
    it from the true Ash.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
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
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [three]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [asymmetric, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [small]
  leaflet_count: [10_to_20]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [appressed, hairless]
  bark: [smooth]
  bud_color: [black, gray]
  fruit_type: [pome]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red, orange]
  habitat: [forest, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [half_shade, sun]
