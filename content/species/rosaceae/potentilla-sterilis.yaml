id: 571
scientific_name: Potentilla sterilis
author: (L.) Garcke
synonyms: [Potentilla fragariastrum]
common_names:
  de: Erdbeer-Fingerkraut
  de_ch: Erdbeer-Fingerkraut
  en: Barren Strawberry
levels: [L2, L3, SILVER]
height_cm: [5, 15]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Weiße, ausgerandete Kronblätter berühren sich nicht
    en: White, notched petals do not touch
  - organ: leaf
    de: Blätter dreizählig, blaugrün, Endzahn kürzer als die Nachbarn
    en: Leaves trifoliate, bluish green, end tooth shorter than its neighbours
morphology:
  de: >-
    Die niedrige, abstehend weich behaarte Staude bildet kurze Ausläufer. Ihre drei breit verkehrt
    eiförmigen Blättchen sind matt bläulich grün und enden in einem auffallend kleinen Zahn. Die
    schlaffen Stängel tragen ein bis drei weiße Blüten, zwischen deren herzförmigen Kronblättern
    der Kelch sichtbar bleibt. Der Fruchtboden wird nicht fleischig.
  en: >-
    This low perennial has soft spreading hairs and short runners. Its three broadly obovate leaflets
    are a matt bluish green and end in a noticeably small tooth. The weak stems carry one to three
    white flowers, with the sepals visible between the heart-shaped petals. The receptacle does
    not become fleshy.
facts:
  de: >-
    Linné hielt sie für eine unfruchtbare Erdbeere, daher sterilis; Nüsschen bildet sie aber durchaus,
    und Ameisen verschleppen sie. Die wintermilde Lagen liebende Art blüht einige Wochen vor der
    Wald-Erdbeere.
  en: >-
    Linnaeus took it for a barren strawberry, hence sterilis, but it does set achenes, which ants
    carry away. Fond of mild winters, it flowers several weeks before Wild Strawberry.
traits:
  plant_group: [herb]
  growth_form: [rosette, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [cyme]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [2_to_5, one]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [blue_green]
  leaf_underside: [white_hairy, blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, acidic]
  light: [half_shade]
