id: 192
scientific_name: Circaea lutetiana
author: L.
synonyms: []
common_names:
  de: Großes Hexenkraut
  de_ch: Grosses Hexenkraut
  en: Enchanter's-nightshade
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 60]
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
    de: Kleine weiße Blüten mit zwei tief gespaltenen Kronblättern
    en: Small white flowers with two deeply cleft petals
  - organ: fruit
    de: Herabgeschlagene, keulige Klettfrüchte
    en: Down-turned, club-shaped burs
morphology:
  de: >-
    Die flaumig behaarte Waldstaude bildet mit weißen Bodenausläufern Herden. Ihre gegenständigen,
    matten Blätter sind eiförmig zugespitzt und entfernt gezähnelt. Die lockere, drüsige Traube
    hat keine Tragblätter. Jede Blüte besitzt zwei zurückgeschlagene Kelchblätter, zwei weiße
    bis rötliche Kronblätter und zwei Staubblätter. Die Früchte sind mit Hakenborsten besetzt.
  en: >-
    This downy woodland perennial forms colonies from white underground runners. Its opposite,
    matt leaves are ovate, pointed and distantly toothed. The loose, glandular raceme has no bracts.
    Each flower has two reflexed sepals, two white to pinkish petals and two stamens. The fruits
    are covered in hooked bristles.
facts:
  de: >-
    Die Gattung heißt nach der Zauberin Kirke, der Beiname nach Lutetia, dem römischen Paris.
    Die Früchte heften sich unbemerkt an Wild und Wanderer, weshalb die Pflanze feuchte Waldwege
    begleitet.
  en: >-
    The genus is named after the enchantress Circe, the epithet after Lutetia, Roman Paris. The
    fruits cling unnoticed to deer and walkers, which is why the plant follows damp forest tracks.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [two]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [reflexed]
  stamen_count: [one_to_three]
  style_count: [one]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [rounded, heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [egg]
  fruit_appendage: [hooks]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [shade]
