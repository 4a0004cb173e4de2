id: 601
scientific_name: Ranunculus alpestris
author: L.
synonyms: []
common_names:
  de: Alpen-Hahnenfuß
  de_ch: Alpen-Hahnenfuss
  en: Alpine Buttercup
levels: [L3]
height_cm: [5, 15]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Enthält giftiges, hautreizendes Protoanemonin.
  en: Contains poisonous protoanemonin, a skin irritant.
key_features:
  - organ: leaf
    de: Blätter rundlich, gelappt, glänzend, mit eingesenkten Nerven
    en: Leaves rounded, lobed, glossy, with sunken veins
  - organ: flower
    de: Blüten weiß, meist einzeln, Kelch kahl
    en: Flowers white, usually solitary, sepals hairless
morphology:
  de: >-
    Völlig kahle Zwergstaude mit rundlichen, drei- bis fünflappigen, grob gekerbten Grundblättern,
    die oberseits dunkelgrün glänzen und vertiefte Nerven zeigen. Der gefurchte Stängel hat höchstens
    zwei schmale Blättchen und meist nur eine Blüte. Die fünf reinweißen Kronblätter sind leicht
    ausgerandet und fallen nach dem Blühen ab.
  en: >-
    A wholly hairless dwarf perennial with rounded, three- to five-lobed, coarsely crenate basal
    leaves, glossy dark green with sunken veins. The furrowed stem has at most two narrow leaves
    and usually a single flower. The five pure white petals are slightly notched and drop after
    flowering.
facts:
  de: >-
    Er besiedelt Schneetälchen und feuchten Ruhschutt über Kalk. Da die Blätter grün unter dem
    Schnee überdauern, kann er wenige Tage nach dem Ausapern zu blühen beginnen.
  en: >-
    It colonises snowbeds and moist, stable scree over limestone. Since the leaves stay green
    beneath the snow, it can come into flower within days of the ground thawing out.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [20_to_40_mm, 10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [round]
  leaf_division: [palmately_lobed, palmately_divided]
  foliage_type: [hand_like, rounded]
  leaf_margin: [crenate]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [snowbed, scree]
  altitude: [subalpine, alpine]
  soil_moisture: [damp]
  soil_reaction: [calcareous]
  light: [sun]
