id: 599
scientific_name: Ranunculus aconitifolius
author: L.
synonyms: []
common_names:
  de: Eisenhut-Hahnenfuß
  de_ch: Eisenhutblättriger Hahnenfuss
  en: Aconite-leaved Buttercup
levels: [L2, L3]
height_cm: [20, 90]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Im frischen Zustand für Mensch und Vieh giftig.
  en: Poisonous to people and livestock when fresh.
key_features:
  - organ: leaf
    de: Blätter bis zum Stielansatz geteilt, Mittelabschnitt frei
    en: Leaves divided right to the stalk, middle segment free
  - organ: flower
    de: Blüten weiß, ihre Stiele oben behaart
    en: Flowers white, their stalks hairy at the top
morphology:
  de: >-
    Die Staude verzweigt sich spreizend und trägt zahlreiche weiße Blüten. Ihre Blätter sind bis
    zum Grund in drei bis sieben gesägte Abschnitte geteilt, deren mittlerer stielartig verschmälert
    ist. Die oben kurz behaarten Blütenstiele werden höchstens dreimal so lang wie ihr Tragblatt.
    Die rötlichen Kelchblätter fallen früh ab.
  en: >-
    This perennial branches widely and bears numerous white flowers. Its leaves are divided to
    the base into three to seven serrate segments, the middle one narrowed into a stalk. The pedicels,
    downy at the top, are at most three times as long as their bract. The reddish sepals fall
    early.
facts:
  de: >-
    Im Bergfrühling zeichnet er Bachläufe und quellige Wiesen als weiße Bänder nach. Er zeigt
    sickernasse, nährstoffreiche Böden an und wächst oft zusammen mit dem Gebirgs-Kälberkropf.
  en: >-
    In the mountain spring it traces streams and flushed meadows as white ribbons. It indicates
    seepage on nutrient-rich soil and often grows in the company of Hairy Chervil.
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
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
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
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [palmate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene_cluster]
  fruit_shape: [round]
  fruit_appendage: [beak]
  habitat: [wetland, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
