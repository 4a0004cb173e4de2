id: 618
scientific_name: Rhododendron ferrugineum
author: L.
synonyms: []
common_names:
  de: Rostblättrige Alpenrose
  de_ch: Rostblättrige Alpenrose
  en: Alpenrose
levels: [L1, L2, L3]
height_cm: [30, 120]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Blätter und Blüten gelten als giftig für Mensch und Weidevieh.
  en: The leaves and flowers are considered poisonous to people and livestock.
key_features:
  - organ: leaf
    de: Blätter unterseits dicht rostbraun beschuppt
    en: Leaves densely covered in rusty scales beneath
  - organ: leaf
    de: Blattrand umgerollt, ohne Wimpern
    en: Leaf edge rolled under, without a fringe
  - organ: flower
    de: Tiefrosa Trichterglocken in endständigen Büscheln
    en: Deep pink funnel-shaped bells in terminal clusters
morphology:
  de: >-
    Der immergrüne Strauch trägt seine derben, oberseits dunkelgrün glänzenden Blätter an den
    Zweigenden gehäuft. Sie sind elliptisch-lanzettlich und 2–4 cm lang; die Drüsenschuppen der
    Unterseite sind im ersten Jahr noch gelbgrün. Die etwa 15 mm langen Blüten haben zehn Staubblätter
    und nur winzige Kelchzipfel.
  en: >-
    This evergreen shrub carries its tough leaves, glossy dark green above, crowded at the ends
    of the twigs. They are elliptic-lanceolate and 2–4 cm long; the glandular scales beneath are
    still yellow-green in their first year. The flowers, about 15 mm long, have ten stamens and
    only minute calyx lobes.
facts:
  de: >-
    Auf saurem Rohhumus bildet sie an der Waldgrenze ausgedehnte Heiden, braucht aber eine schützende
    Schneedecke gegen Frosttrocknis. Die rotbackigen Alpenrosen-Äpfel an den Blättern sind Pilzgallen.
    Ferrugineum heißt rostfarben.
  en: >-
    It forms extensive heaths on acid raw humus at the treeline, but needs a protective blanket
    of snow against winter drought. The rosy-cheeked apples on its leaves are fungal galls. Ferrugineum
    means rust-coloured.
traits:
  plant_group: [woody]
  growth_form: [shrub, dwarf_shrub]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, red]
  flower_shape: [funnel]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [umbel, corymb]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire, rolled]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [rusty]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [brown]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [heath, forest]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun, half_shade]
