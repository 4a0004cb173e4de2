id: 760
scientific_name: Trifolium pratense
author: L.
synonyms: []
common_names:
  de: Rot-Klee
  de_ch: Rot-Klee
  en: Red Clover
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 50]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference lists oestrogenic isoflavones, which affect grazing livestock but cause no acute
  poisoning in people.
key_features:
  - organ: flower
    de: Rotviolette Köpfe, von den obersten Blättern umhüllt
    en: Red-purple heads cupped by the uppermost leaves
  - organ: leaf
    de: Blättchen hell gezeichnet, Nebenblätter plötzlich begrannt
    en: Leaflets with pale marking, stipules abruptly bristle-tipped
morphology:
  de: >-
    Aus einer Grundrosette steigen anliegend behaarte Stängel auf. Die eiförmigen, fast ganzrandigen
    Blättchen zeigen meist einen hellen Winkelfleck; die breiten Nebenblätter verschmälern sich
    plötzlich in eine Granne. Die kugeligen, purpurrosa Köpfe sitzen oft zu zweit unmittelbar
    über den obersten Blättern. Ihre Kelchröhre ist außen behaart.
  en: >-
    Stems with appressed hairs ascend from a basal rosette. The ovate, almost entire leaflets
    usually show a pale chevron; the broad stipules narrow abruptly into a bristle. The globular,
    purplish-pink heads sit directly above the top leaves, often in pairs. Their calyx tube is
    hairy on the outside.
facts:
  de: >-
    Sein Anbau ersetzte im 18. Jahrhundert die Brache, weil Knöllchenbakterien den Boden mit Stickstoff
    versorgen. Den Nektar in der langen Röhre erreichen vor allem Hummeln; in Neuseeland führte
    man sie eigens dafür ein.
  en: >-
    Growing it replaced the fallow in the eighteenth century, because nodule bacteria supply the
    soil with nitrogen. Chiefly bumblebees reach the nectar in the long tube; they were shipped
    to New Zealand for that purpose.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [pea]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate, sparse]
  leaf_color: [green, spotted]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
