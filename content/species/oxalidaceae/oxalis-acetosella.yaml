id: 502
scientific_name: Oxalis acetosella
author: L.
synonyms: []
common_names:
  de: Wald-Sauerklee
  de_ch: Wald-Sauerklee
  en: Wood-sorrel
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [5, 15]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Durch Oxalsäure und ihre Salze schwach giftig.
  en: Mildly poisonous owing to oxalic acid and its salts.
key_features:
  - organ: leaf
    de: Blätter kleeartig, mit drei verkehrt herzförmigen Blättchen
    en: Leaves clover-like, with three heart-shaped leaflets
  - organ: flower
    de: Blüten einzeln, weiß mit violetten Adern
    en: Flowers solitary, white with violet veins
morphology:
  de: >-
    Blätter und Blütenstiele entspringen direkt einem dünnen, kriechenden Rhizom mit fleischigen
    Schuppen. Die hellgrünen, lang gestielten Blätter bestehen aus drei verkehrt herzförmigen,
    längs faltbaren Blättchen und sind unterseits oft purpurn. Die einzelnen Blüten haben fünf
    weiße, violett geaderte Kronblätter mit gelbem Fleck am Grund.
  en: >-
    Leaves and flower stalks spring directly from a thin, creeping rhizome with fleshy scales.
    The light green, long-stalked leaves consist of three inversely heart-shaped leaflets that
    fold lengthwise and are often purple beneath. The solitary flowers have five white, violet-veined
    petals with a yellow spot at the base.
facts:
  de: >-
    Ihm genügt etwa ein Hundertstel des Tageslichts. Nachts und in greller Sonne klappt er die
    Blättchen herab. Im Sommer bildet er geschlossene, selbstbestäubende Blüten; die Samen werden
    fortgeschleudert.
  en: >-
    About a hundredth of full daylight is enough for it. At night and in harsh sun it folds its
    leaflets down. In summer it makes closed, self-pollinating flowers; the seeds are shot out.
traits:
  plant_group: [herb]
  growth_form: [rosette, creeping]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [heart]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, under_2_cm]
  leaf_tip: [notched]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green, yellow_green]
  leaf_underside: [green, purple]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [shade]
