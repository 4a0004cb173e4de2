id: 487
scientific_name: Neottia nidus-avis
author: (L.) Rich.
synonyms: []
common_names:
  de: Vogel-Nestwurz
  de_ch: Nestwurz
  en: Bird's-nest Orchid
levels: [L2, L3, SILVER]
height_cm: [15, 40]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Ganze Pflanze gelbbraun, ohne grüne Blätter
    en: Whole plant yellow-brown, without green leaves
  - organ: flower
    de: Lippe mit zwei spreizenden Lappen, spornlos
    en: Lip with two diverging lobes, spurless
morphology:
  de: >-
    Der dicke, honigbraune Stängel trägt nur einige scheidige Schuppenblätter. Die walzliche Traube
    ist oben dicht, unten aufgelockert und ebenso gefärbt. Über der am Grund sackartig vertieften,
    vorn zweilappigen Lippe bilden die übrigen Perigonblätter einen offenen Helm. Dürre Fruchtstände
    des Vorjahres stehen oft noch daneben.
  en: >-
    The thick, honey-brown stem bears only a few sheathing scales. The cylindrical raceme, of
    the same colour, is dense above and looser below. The lip is hollowed at its base and two-lobed
    in front, with the other tepals forming an open hood over it. Last year's dry fruiting stems
    often stand alongside.
facts:
  de: >-
    Die Art betreibt keine Fotosynthese, sondern lebt ganz von Pilzen, die ihrerseits mit Waldbäumen
    verbunden sind. So gedeiht sie im dunkelsten Buchenwald. Ihre fleischigen Wurzeln sind wie
    ein Vogelnest verflochten.
  en: >-
    It does not photosynthesise but lives entirely on fungi that are in turn linked to forest
    trees, and so thrives in the darkest beech wood. Its fleshy roots are tangled like a bird's
    nest.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown]
  flower_shape: [orchid]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  orchid_lip: [two_lobed]
  leaf_arrangement: [alternate]
  leaf_shape: [scale]
  leaf_division: [reduced]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [not_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, glandular]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [shade]
