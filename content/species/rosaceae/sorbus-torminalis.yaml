id: 717
scientific_name: Sorbus torminalis
author: (L.) Crantz
synonyms: [Torminalis glaberrima]
common_names:
  de: Elsbeere
  de_ch: Elsbeerbaum
  en: Wild Service-tree
levels: [L2, L3, SILVER]
height_cm: [500, 2000]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter wechselständig, spitz gelappt, unterste Lappen abspreizend
    en: Leaves alternate, with pointed lobes, the lowest spreading
  - organ: fruit
    de: Braune, hell punktierte Früchte
    en: Brown fruits with pale dots
morphology:
  de: >-
    Der Baum hat eine kleinschuppige, graubraune Borke und kugelige, glänzend grüne Knospen. Seine
    breit eiförmigen Blätter tragen jederseits drei bis vier spitze, gesägte Lappen, deren unterstes
    Paar fast waagrecht absteht; ausgewachsen sind sie beiderseits grün. Die weißen Blüten stehen
    in lockeren Schirmrispen. Die eiförmigen Früchte werden lederbraun.
  en: >-
    The tree has small-scaled, grey-brown bark and globular, shiny green buds. Its broadly ovate
    leaves bear three or four pointed, serrate lobes on each side, the lowest pair spreading almost
    horizontally; when mature they are green on both sides. The white flowers stand in loose corymbs.
    The ovoid fruits turn leather brown.
facts:
  de: >-
    Die wärmeliebende Art wächst einzeln in Eichenmischwäldern und fällt erst mit ihrem roten
    Herbstlaub auf. Ihr Holz zählt als Schweizer Birnbaum zu den teuersten Europas. Ahorne haben
    ähnliche, aber gegenständige Blätter.
  en: >-
    This warmth-loving species grows singly in mixed oak woods and is often noticed only in its
    red autumn foliage. Its timber, sold as Swiss pear, is among Europe's dearest. Maples have
    similar but opposite leaves.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnately_lobed]
  foliage_type: [oak_like, hand_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [scaly]
  bud_color: [green]
  fruit_type: [pome]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [half_shade]
