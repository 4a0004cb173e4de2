id: 647
scientific_name: Salix purpurea
author: L.
synonyms: []
common_names:
  de: Purpur-Weide
  de_ch: Purpur-Weide
  en: Purple Willow
levels: [L2, L3, SILVER]
height_cm: [100, 600]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter kahl, blaugrün, vorn am breitesten, oft gegenständig
    en: Leaves hairless, blue-green, broadest near the tip, often opposite
  - organ: flower
    de: Schlanke Kätzchen mit anfangs purpurnen Staubbeuteln
    en: Slim catkins with anthers purple at first
morphology:
  de: >-
    Der Strauch treibt dünne, zähe, kahle, oft purpurrote Ruten, deren Rinde innen zitronengelb
    ist. Seine schmalen, matt bläulichen Blätter sind im vorderen Drittel am breitesten und nur
    dort fein gesägt; Nebenblätter fehlen. Die gekrümmten Kätzchen stehen häufig paarweise. Ihre
    zwei Staubfäden sind zu einem einzigen verwachsen.
  en: >-
    The shrub makes thin, tough, hairless, often purple rods whose bark is lemon-yellow inside.
    Its narrow, dull bluish leaves are broadest in the upper third and finely serrate only there;
    stipules are absent. The curved catkins frequently stand in pairs. Their two filaments are
    fused into one.
facts:
  de: >-
    Als einzige heimische Weide trägt sie regelmäßig auch gegenständige Blätter und Knospen. Sie
    besiedelt Kiesbänke und Ufer, wurzelt leicht aus Steckhölzern und liefert besonders feine
    Flechtruten.
  en: >-
    It is the only native willow that regularly bears opposite leaves and buds as well. It colonises
    gravel bars and banks, roots easily from cuttings and yields especially fine rods for basketry.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, yellow]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate, opposite]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [red]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  habitat: [water, scree]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [calcareous, neutral]
  light: [sun]
