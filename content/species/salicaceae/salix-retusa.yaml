id: 649
scientific_name: Salix retusa
author: L.
synonyms: []
common_names:
  de: Stumpfblättrige Weide
  de_ch: Stumpfblättrige Weide
  en: Blunt-leaved Willow
levels: [L3]
height_cm: [3, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter klein, keilig verkehrt eiförmig, vorn stumpf oder ausgerandet
    en: Leaves small, wedge-shaped, blunt or notched at the tip
  - organ: habit
    de: Knorrige Zweige als Teppich über Fels und Schutt
    en: Gnarled branches carpeting rock and scree
morphology:
  de: >-
    Die verholzten Äste kriechen oberirdisch und schmiegen sich dem Gestein an. Die kurz gestielten,
    ein bis zwei Zentimeter langen Blätter sind kahl, beiderseits grün, glänzend und fast ganzrandig;
    ihre wenigen Seitennerven laufen bogig nach vorn. Mit dem Laub erscheinen gelbliche Kätzchen
    aus etwa zehn bis zwanzig Blüten. Die Kapseln sind kahl.
  en: >-
    The woody branches creep above ground and mould themselves to the rock. The short-stalked
    leaves, one to two centimetres long, are hairless, green on both sides, glossy and almost
    entire; their few side veins curve forwards. Yellowish catkins of about ten to twenty flowers
    appear with the foliage. The capsules are hairless.
facts:
  de: >-
    Der Spalierwuchs nutzt die Wärme des besonnten Gesteins und festigt feuchten Kalkschutt. Retusus
    heißt abgestumpft. Im Herbst färben sich die Teppiche goldgelb und riechen beim Welken nach
    Baldrian.
  en: >-
    The espalier habit exploits the warmth of sunlit rock and binds damp limestone scree. Retusus
    means blunted. In autumn the carpets turn golden yellow and smell of valerian as they wither.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub, creeping]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [catkin]
  inflorescence_outline: [candle]
  inflorescence_size: [under_3_cm]
  flower_count: [6_to_20]
  stamen_count: [one_to_three]
  flower_sex: [dioecious]
  flowering_stage: [with_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded, notched]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  fruit_type: [capsule]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  habitat: [snowbed, scree, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [calcareous]
  light: [sun]
