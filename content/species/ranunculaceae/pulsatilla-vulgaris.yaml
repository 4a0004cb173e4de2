id: 593
scientific_name: Pulsatilla vulgaris
author: Mill.
synonyms: [Anemone pulsatilla]
common_names:
  de: Gewöhnliche Küchenschelle
  de_ch: Gemeine Kuhschelle
  en: Pasqueflower
levels: [SILVER]
height_cm: [5, 30]
flowering_months: [3, 5]
red_list:
  ch: EN
  de: '3'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig; schon Hautkontakt mit dem Saft kann Blasen verursachen.
  en: Poisonous; mere contact with the sap can cause blisters.
key_features:
  - organ: flower
    de: Violette, fast aufrechte Glocke, außen seidig behaart
    en: Violet, nearly upright bell, silky outside
  - organ: leaf
    de: Blätter mehrfach gefiedert mit linealischen Zipfeln
    en: Leaves repeatedly pinnate with linear lobes
morphology:
  de: >-
    Silbrig behaarte Staude mit einer aufrechten bis schwach geneigten, violetten Glockenblüte,
    in der viele gelbe Staubblätter leuchten. Die drei Hochblätter sind am Grund verwachsen und
    fein zerschlitzt. Erst mit oder nach der Blüte entfalten sich die zwei- bis dreifach gefiederten
    Grundblätter. Die Nüsschen tragen Federschweife.
  en: >-
    A silvery-haired perennial with one erect or slightly inclined violet bell, lit by many yellow
    stamens. The three bracts are joined at the base and finely slashed. The twice or thrice pinnate
    basal leaves unfold only with or after the flower. The achenes have feathery tails.
facts:
  de: >-
    Mit der Küche hat der Name nichts zu tun: Gemeint ist die Schelle eines «Kühchens». Die tief
    wurzelnde Art der Kalkmagerrasen verschwindet bei Düngung oder Verbuschung.
  en: >-
    The English name refers to Easter, when it flowers, and the German one to a little cow's bell.
    Deep-rooted and tied to poor limestone turf, it vanishes with fertiliser or scrub growth.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [bell]
  flower_shade: [bright]
  petal_count: [six]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, whorled]
  leaf_shape: [linear]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [entire]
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
  habitat: [dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
