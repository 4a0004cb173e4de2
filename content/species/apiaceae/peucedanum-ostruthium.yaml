id: 519
scientific_name: Peucedanum ostruthium
author: (L.) W. D. J. Koch
synonyms: [Imperatoria ostruthium]
common_names:
  de: Meisterwurz
  de_ch: Meisterwurz
  en: Masterwort
levels: [L2, L3]
height_cm: [40, 100]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Der furocumarinreiche Saft macht die Haut lichtempfindlich und kann Entzündungen auslösen.
  en: The sap, rich in furanocoumarins, sensitises skin to light and can inflame it.
key_features:
  - organ: leaf
    de: Blätter dreizählig, Teilblätter breit, gestielt, meist tief dreispaltig
    en: Leaves ternate, leaflets broad, stalked, usually deeply three-cleft
  - organ: flower
    de: Große Dolden mit 30 bis 50 Strahlen, ohne Hülle
    en: Large umbels of 30 to 50 rays, without bracts
morphology:
  de: >-
    Die würzig riechende Staude hat einen runden, gerillten, hohlen Stängel. Ihre derben Blätter
    sind ein- bis zweifach dreizählig mit breit eiförmigen, gelappten und scharf gesägten Abschnitten;
    die oberen sitzen auf bauchigen Scheiden. Die großen weißen bis rötlichen Dolden tragen nur
    wenige borstliche Hüllchenblätter. Die fast kreisrunden Früchte sind breit geflügelt.
  en: >-
    This aromatic perennial has a round, grooved, hollow stem. Its firm leaves are once or twice
    ternate with broadly ovate, lobed and sharply serrate segments, the upper sitting on inflated
    sheaths. The large white to pinkish umbels bear only a few bristle-like bracteoles. The almost
    circular fruits are broadly winged.
facts:
  de: >-
    Sie gehört zu den Hochstaudenfluren und Grünerlengebüschen der Alpen; Vorkommen in Mittelgebirgen
    gehen meist auf alte Bauerngärten zurück. Das Blatt wirkt wie ein vergrößertes, ledriges Gierschblatt.
  en: >-
    It belongs to the tall-herb stands and green alder scrub of the Alps; populations in lower
    hills mostly go back to old cottage gardens. The leaf looks like an enlarged, leathery version
    of Ground-elder.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, pink]
  flower_shape: [star]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [over_15]
  umbel_bracts: [none]
  umbel_bracteoles: [few]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, triangular]
  leaf_division: [trifoliate, multiply_divided]
  foliage_type: [celery_like]
  leaf_margin: [serrate, double_serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, asymmetric]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [flat]
  fruit_appendage: [wing]
  habitat: [tall_herbs]
  altitude: [subalpine, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [half_shade, sun]
