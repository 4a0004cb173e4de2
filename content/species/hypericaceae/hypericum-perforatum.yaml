id: 370
scientific_name: Hypericum perforatum
author: L.
synonyms: []
common_names:
  de: Tüpfel-Hartheu
  de_ch: Echtes Johanniskraut
  en: Perforate St John's-wort
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 80]
flowering_months: [6, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Phototoxisch: Hypericin kann im Sonnenlicht Hautentzündungen auslösen, besonders bei hellhäutigen
    Weidetieren. Es wird mit dem stark lebergiftigen Jakobs-Greiskraut verwechselt, das Blütenköpfe
    und wechselständige, fiederteilige Blätter hat.
  en: >-
    Phototoxic: hypericin can inflame the skin in sunlight, especially in pale-skinned livestock.
    It is confused with Common Ragwort, which is highly toxic to the liver and has daisy-like
    heads and alternate, pinnately lobed leaves.
key_features:
  - organ: stem
    de: Stängel markig, rund, mit zwei Längsleisten
    en: Stem solid, round, with two raised lines
  - organ: leaf
    de: Blätter im Gegenlicht dicht durchscheinend punktiert
    en: Leaves densely dotted with translucent glands against the light
  - organ: flower
    de: Blüten goldgelb, viele Staubblätter, Kelchblätter spitz
    en: Flowers golden, with many stamens and pointed sepals
morphology:
  de: >-
    Der harte, kahle Stängel verzweigt sich oben zu einer breiten Doldenrispe. Die sitzenden,
    länglich ovalen Blätter sind 1–3 cm lang. Die etwas unsymmetrischen Kronblätter sind an einer
    Seite gezähnelt und am Rand schwarz punktiert; die Staubblätter stehen in drei Büscheln. Zerdrückte
    Knospen färben die Finger dunkelrot.
  en: >-
    The hard, hairless stem branches above into a broad, flat-topped panicle. The sessile, oblong-oval
    leaves are 1–3 cm long. The slightly lopsided petals are finely toothed on one side and dotted
    black along the edge; the stamens stand in three bundles. Crushed buds stain the fingers dark
    red.
facts:
  de: >-
    Es blüht ab dem Johannistag Ende Juni in Säumen, Magerrasen und auf Brachen. Die scheinbaren
    Löcher im Blatt sind Ölbehälter; der Sage nach stach sie der Teufel aus Zorn mit einer Nadel
    hinein.
  en: >-
    It flowers from St John's Day in late June along wood margins and in poor grassland and fallows.
    The apparent holes in the leaf are oil cavities; legend says the Devil pricked them in a rage.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [20_to_40_mm]
  inflorescence: [panicle, corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [spotted]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round, ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest_edge, dry_grassland, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral]
  light: [sun]
