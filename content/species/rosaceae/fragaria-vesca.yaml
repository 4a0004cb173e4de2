id: 296
scientific_name: Fragaria vesca
author: L.
synonyms: []
common_names:
  de: Wald-Erdbeere
  de_ch: Wald-Erdbeere
  en: Wild Strawberry
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 20]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter dreizählig, Endzahn so lang wie die Nachbarzähne oder länger
    en: Leaves trifoliate, end tooth at least as long as its neighbours
  - organ: fruit
    de: Rote Scheinfrucht mit abstehendem Kelch
    en: Red false fruit with spreading sepals
  - organ: habit
    de: Lange oberirdische Ausläufer
    en: Long runners above ground
morphology:
  de: >-
    Die Rosettenstaude vermehrt sich mit fadenförmigen Ausläufern. Ihre drei frischgrünen, grob
    gesägten Blättchen sind entlang der Nerven gefaltet und unterseits seidig behaart. Die weißen,
    nicht ausgerandeten Kronblätter berühren einander; die Blütenstiele sind anliegend behaart.
    Auf dem fleischigen, roten Blütenboden sitzen die Nüsschen außen auf, der Kelch steht ab.
  en: >-
    This rosette perennial spreads by thread-like runners. Its three fresh green, coarsely serrate
    leaflets are pleated along the veins and silky beneath. The white petals are not notched and
    touch each other; the flower stalks have appressed hairs. The achenes sit on the surface of
    the fleshy red receptacle, and the calyx spreads.
facts:
  de: >-
    Botanisch ist die Erdbeere eine Sammelnussfrucht: Die eigentlichen Früchte sind die Körnchen.
    Auf Waldschlägen breitet sich die Art rasch aus. Die Garten-Erdbeere stammt nicht von ihr,
    sondern von zwei amerikanischen Arten ab.
  en: >-
    Botanically a strawberry is no berry: the true fruits are the pips. The species spreads quickly
    in forest clearings. The garden strawberry descends not from it but from two American species.
traits:
  plant_group: [herb]
  growth_form: [rosette]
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
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [epicalyx]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [ovate, obovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy, blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafless]
  fruit_type: [aggregate]
  fruit_shape: [egg, round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest_edge, forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade]
