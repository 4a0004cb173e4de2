id: 590
scientific_name: Pulsatilla alpina subsp. alpina
author: (L.) Delarbre
synonyms: [Anemone alpina]
common_names:
  de: Weiße Alpen-Küchenschelle
  de_ch: Weisse Alpen-Anemone
  en: Alpine Pasqueflower
levels: [L3]
height_cm: [20, 50]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das frische Kraut ist giftig und reizt Haut und Augen.
  en: The fresh plant is poisonous and irritates skin and eyes.
key_features:
  - organ: flower
    de: Blüte groß, weiß, außen oft bläulich und behaart
    en: Flower large, white, often bluish and hairy outside
  - organ: leaf
    de: Drei gestielte Hochblätter, wie die Grundblätter zerteilt
    en: Three stalked bracts, dissected like the basal leaves
  - organ: habitat
    de: Gebirgsrasen auf Kalk
    en: Mountain grassland on limestone
morphology:
  de: >-
    Die dreiteiligen, doppelt gefiederten Grundblätter sind zur Blütezeit noch wenig entwickelt.
    Der zottige Stängel trägt einen Quirl aus drei ähnlichen, kurz und breit gestielten Hochblättern.
    Die einzelne, weit offene Blüte ist innen weiß, außen oft bläulich. Später verlängern sich
    die Griffel zu einem fedrigen Schopf.
  en: >-
    The ternate, twice pinnate basal leaves are still poorly developed at flowering. The shaggy
    stem carries a whorl of three similar bracts on short, broad stalks. The single, wide-open
    flower is white inside and often bluish outside. Later the styles lengthen into a feathery
    mop.
facts:
  de: >-
    Die weiße Unterart wächst auf Kalk und wird auf Silikat von der gelben abgelöst: ein Lehrbuchbeispiel
    für ökologische Vikarianz. Die struppigen Fruchtstände heißen im Volksmund «Wildmännli».
  en: >-
    The white subspecies grows on limestone and gives way to the yellow one on siliceous rock,
    a textbook case of ecological vicariance. Alpine folk call the tousled fruiting heads 'wild
    men'.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [six]
  flower_size: [over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, whorled]
  leaf_shape: [triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [elongated]
  fruit_appendage: [feathery_style]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
