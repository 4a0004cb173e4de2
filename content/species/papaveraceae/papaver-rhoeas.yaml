id: 507
scientific_name: Papaver rhoeas
author: L.
synonyms: []
common_names:
  de: Klatsch-Mohn
  de_ch: Klatsch-Mohn
  en: Common Poppy
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: A
  de: I
is_toxic: true
warning:
  de: Schwach giftig, besonders der Milchsaft und die unreifen Kapseln.
  en: Mildly poisonous, especially the latex and unripe capsules.
key_features:
  - organ: flower
    de: Kronblätter scharlachrot, am Grund oft schwarz gefleckt
    en: Petals scarlet, often blotched black at the base
  - organ: fruit
    de: Frucht kahl, kaum länger als breit, unten abgerundet
    en: Fruit hairless, barely longer than wide, rounded below
  - organ: stem
    de: Blütenstiele abstehend borstig
    en: Flower stalks with spreading bristles
morphology:
  de: >-
    Borstig behaarte Einjährige mit weißem Milchsaft und fiederteiligen, gezähnten Blättern. Die
    Knospen nicken auf langen, abstehend behaarten Stielen und werfen beim Öffnen ihre zwei Kelchblätter
    ab. Vier zerknitterte, scharlachrote Kronblätter umgeben viele dunkle Staubblätter. Die breit
    eiförmige, kahle Kapsel trägt eine Scheibe mit etwa zehn Narbenstrahlen.
  en: >-
    A bristly annual with white latex and pinnately cut, toothed leaves. The buds nod on long
    stalks with spreading hairs and shed their two sepals on opening. Four crumpled, scarlet petals
    surround many dark stamens. The broadly ovoid, hairless capsule is capped by a disc with about
    ten stigma rays.
facts:
  de: >-
    Die Blüte hält meist nur einen Tag und bietet Pollen, aber keinen Nektar. Rotblinde Bienen
    sehen ihr Ultraviolett. Der Wind schüttelt die Samen wie aus einer Streubüchse aus den Kapselporen.
  en: >-
    The flower usually lasts a single day and offers pollen but no nectar. Bees, blind to red,
    see its ultraviolet. Wind shakes the seeds from the capsule's pores as from a pepper pot.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [red]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [four]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [contrasting_center, plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [dandelion_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, bristly]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round, egg]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
