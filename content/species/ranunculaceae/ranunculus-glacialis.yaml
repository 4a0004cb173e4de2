id: 606
scientific_name: Ranunculus glacialis
author: L.
synonyms: [Beckwithia glacialis]
common_names:
  de: Gletscher-Hahnenfuß
  de_ch: Gletscher-Hahnenfuss
  en: Glacier Buttercup
levels: [L3]
height_cm: [5, 20]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Der scharfe Pflanzensaft ist für Menschen giftig.
  en: The acrid sap is poisonous to people.
key_features:
  - organ: flower
    de: Blüten weiß, später rosa, Kelch rotbraun behaart
    en: Flowers white, later pink, sepals with red-brown hairs
  - organ: leaf
    de: Blätter fleischig, bis zum Grund dreiteilig
    en: Leaves fleshy, divided to the base into three
morphology:
  de: >-
    Die dicken, aufsteigenden Stängel tragen fleischige, dunkelgrüne Blätter, die bis zum Grund
    dreiteilig und nochmals stumpf gelappt sind. Die großen Blüten öffnen sich weiß und verfärben
    sich rosa bis dunkelrot. Ihre Kelchblätter sind außen dicht rostbraun behaart und bleiben
    samt der Krone bis zur Fruchtreife erhalten.
  en: >-
    Thick, ascending stems carry fleshy, dark green leaves divided to the base into three bluntly
    lobed parts. The large flowers open white and turn pink to dark red. Their sepals are densely
    rusty-haired outside and persist, together with the petals, until the fruit is ripe.
facts:
  de: >-
    Am Finsteraarhorn wurde er auf über 4200 Metern gefunden. Er legt seine Blüten lange im Voraus
    an und übersteht im Silikatschutt sogar Sommer, in denen der Schnee nicht schmilzt.
  en: >-
    On the Finsteraarhorn it has been found above 4,200 metres. It preforms its flowers long in
    advance and, on siliceous scree, survives even summers in which the snow never melts.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary, cyme]
  inflorescence_outline: [single]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [many]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [round]
  leaf_division: [palmately_divided, trifoliate]
  foliage_type: [hand_like]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched, above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [scree]
  altitude: [alpine]
  soil_moisture: [damp]
  soil_reaction: [acidic]
  light: [sun]
