id: 758
scientific_name: Trifolium medium
author: L.
synonyms: []
common_names:
  de: Zickzack-Klee
  de_ch: Mittlerer Klee
  en: Zigzag Clover
levels: [L2, L3, BRONZE, SILVER]
height_cm: [20, 50]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Purpurne, gestielte Köpfe, Kelchröhre außen kahl
    en: Purple, stalked heads, calyx tube hairless outside
  - organ: leaf
    de: Blättchen länglich, Nebenblätter schmal und allmählich zugespitzt
    en: Leaflets oblong, stipules narrow and gradually tapering
morphology:
  de: >-
    Der Stängel ist von Knoten zu Knoten hin- und hergebogen. Die länglich elliptischen, gewimperten
    Blättchen sind meist ungefleckt, die Nebenblätter laufen schmal lanzettlich aus. Leuchtend
    purpurrote Köpfe stehen gewöhnlich einzeln und etwas über die obersten Blätter emporgehoben.
    Die zehnnervige Kelchröhre ist kahl, nur ihre Zähne sind bewimpert.
  en: >-
    The stem bends back and forth from node to node. The oblong-elliptic, fringed leaflets are
    mostly unmarked, and the stipules taper to a narrow point. Bright purple-red heads usually
    stand singly, raised a little above the top leaves. The ten-veined calyx tube is hairless,
    only its teeth being fringed.
facts:
  de: >-
    Mit unterirdischen Ausläufern bildet er Herden an Wald- und Heckenrändern. Nach ihm heißen
    die Saumgesellschaften des Trifolion medii. Häufigen Schnitt verträgt er im Gegensatz zum
    Rot-Klee schlecht.
  en: >-
    Underground runners let it form patches along woods and hedges. The fringe communities of
    the Trifolion medii are named after it. In contrast to Red Clover, it stands frequent mowing
    badly.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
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
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [trifoliate]
  foliage_type: [clover_like]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded, pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate, sparse]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [unbranched, above]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [husk]
  habitat: [forest_edge, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [half_shade, sun]
