id: 559
scientific_name: Polygonum viviparum
author: L.
german_checklist_name: Bistorta vivipara
synonyms: [Bistorta vivipara, Persicaria vivipara]
common_names:
  de: Knöllchen-Wiesenknöterich
  de_ch: Knöllchen-Knöterich
  en: Alpine Bistort
levels: [L3]
height_cm: [5, 25]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Schlanke Ähre, oben weiße Blüten, unten Brutknöllchen
    en: Slender spike, white flowers above, bulbils below
  - organ: leaf
    de: Blätter schmal lanzettlich, am Rand umgerollt
    en: Leaves narrowly lanceolate with rolled-down margins
morphology:
  de: >-
    Kleine, kahle Staude mit unverzweigtem Stängel. Die derben, schmal lanzettlichen Blätter sind
    oberseits dunkelgrün, unterseits bläulich, am Rand umgerollt und haben einen ungeflügelten
    Stiel. Die dünne Scheinähre trägt nur im oberen Teil weiße bis blassrosa Blüten; darunter
    sitzen rotbraune Brutknöllchen, die oft schon Blättchen treiben.
  en: >-
    A small, hairless perennial with an unbranched stem. The firm, narrowly lanceolate leaves
    are dark green above, bluish beneath, rolled at the edges and borne on unwinged stalks. Only
    the upper part of the thin spike carries white to pale pink flowers; below sit reddish-brown
    bulbils, often already sprouting leaves.
facts:
  de: >-
    Der «lebendgebärende» Knöterich setzt kaum Samen an und vermehrt sich fast nur durch Knöllchen.
    Schneehühner fressen und verschleppen sie. Ungewöhnlich für ein Kraut lebt er mit Ektomykorrhiza-Pilzen
    zusammen.
  en: >-
    This 'live-bearing' bistort rarely sets seed and spreads almost entirely by bulbils, which
    ptarmigan feed on and disperse. Unusually for a herb, it lives in partnership with ectomycorrhizal
    fungi.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [seven_to_twelve]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire, rolled]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [blue_green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [sheath]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
