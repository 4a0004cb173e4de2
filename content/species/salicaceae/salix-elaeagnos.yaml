id: 643
scientific_name: Salix elaeagnos
author: Scop.
german_checklist_name: Salix eleagnos
synonyms: [Salix incana]
common_names:
  de: Lavendel-Weide
  de_ch: Lavendel-Weide
  en: Olive Willow
levels: [L2, L3]
height_cm: [200, 1200]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter linealisch, Rand umgerollt, unterseits matt weißfilzig
    en: Leaves linear, margin rolled under, matt white felt beneath
  - organ: habitat
    de: Auf Kiesbänken der Alpenflüsse
    en: On gravel bars of Alpine rivers
morphology:
  de: >-
    Der besenartig aufrechte Strauch wird gelegentlich zum Baum. Seine sehr schmalen, bis zwölf
    Zentimeter langen Blätter sind oberseits dunkelgrün, am Rand umgerollt und vorn fein gezähnt.
    Die Unterseite deckt ein krauser, glanzloser Filz; Nebenblätter fehlen meist. Die schlanken,
    oft gekrümmten Kätzchen haben kahle Fruchtknoten und am Grund verwachsene Staubfäden.
  en: >-
    This broom-like, upright shrub occasionally becomes a tree. Its very narrow leaves, up to
    twelve centimetres long, are dark green above, rolled at the edge and finely toothed towards
    the tip. A curly, lustreless felt covers the underside, and stipules are usually absent. The
    slim, often curved catkins have hairless ovaries and filaments joined at the base.
facts:
  de: >-
    Auf Kalkschotter übersteht sie den Wechsel von reißendem Hochwasser und sommerlicher Dürre
    und treibt auch verschüttet wieder aus. Ingenieurbiologen sichern mit ihr Rutschhänge. Das
    Laub erinnert an Lavendel oder Rosmarin.
  en: >-
    On limestone shingle it survives the alternation of raging floods and summer drought, and
    sprouts again even when buried. Engineers use it to secure slipping slopes. The foliage recalls
    lavender or rosemary.
traits:
  plant_group: [woody]
  growth_form: [shrub, tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [before_leaves, with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [rolled, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [felted, hairless]
  bark: [smooth]
  bud_color: [brown, red]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [water, scree]
  altitude: [colline, montane]
  soil_moisture: [damp, dry]
  soil_reaction: [calcareous]
  light: [sun]
