id: 52
scientific_name: Anthericum liliago
author: L.
synonyms: []
common_names:
  de: Trauben-Graslilie
  de_ch: Astlose Graslilie
  en: St Bernard's Lily
levels: [L2, L3]
height_cm: [30, 70]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Weiße, 3–5 cm breite Sterne in einfacher Traube
    en: White stars 3–5 cm wide in a simple raceme
  - organ: flower
    de: Griffel bogig gekrümmt
    en: Style curved
  - organ: leaf
    de: Blätter grasartig, grundständig
    en: Leaves grass-like, basal
morphology:
  de: >-
    Kahle Staude mit kurzem Rhizom und einem Büschel linealischer, etwas rinniger, graugrüner
    Blätter. Der blattlose Stängel ist fast immer unverzweigt und endet in einer lockeren Traube.
    Die sechs gleich breiten, dreinervigen Perigonblätter sind deutlich länger als die Staubblätter.
    Die eiförmige Kapsel ist zugespitzt.
  en: >-
    A hairless perennial with a short rhizome and a tuft of linear, slightly channelled, grey-green
    leaves. The leafless stem is almost always unbranched and ends in a loose raceme. The six
    three-veined tepals are equally wide and clearly longer than the stamens. The ovoid capsule
    is pointed.
facts:
  de: >-
    Die Art liebt heiße, meist kalkarme Felshänge und lichte Eichenwälder. Ohne Blüten hält man
    sie leicht für ein Gras. Ihre ästige Schwester Anthericum ramosum blüht später und kleiner.
  en: >-
    It loves hot, mostly lime-poor rocky slopes and open oak woods. Out of flower it is easily
    taken for a grass. Its branched sister, Anthericum ramosum, has smaller flowers that open
    later.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [six]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [sheathing]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [blue_green, green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, rock, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [acidic, neutral]
  light: [sun, half_shade]
