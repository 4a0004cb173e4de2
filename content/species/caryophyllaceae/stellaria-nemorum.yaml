id: 730
scientific_name: Stellaria nemorum
author: L.
synonyms: []
common_names:
  de: Hain-Sternmiere
  de_ch: Hain-Sternmiere
  en: Wood Stitchwort
levels: [L2, L3, SILVER]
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
    de: Drei Griffel, tief gespaltene Kronblätter doppelt kelchlang
    en: Three styles, deeply split petals twice the sepal length
  - organ: leaf
    de: Blätter herzförmig, die unteren lang gestielt
    en: Leaves heart-shaped, the lower ones long-stalked
morphology:
  de: >-
    Zarte, hellgrüne Staude mit langen Ausläufern und rundem, ringsum weich behaartem Stängel.
    Die herz-eiförmigen, zugespitzten Blätter sind bewimpert, die unteren und mittleren deutlich
    gestielt. Im lockeren Blütenstand fallen die fast bis zum Grund in schmale Zipfel geteilten
    Kronblätter auf, die doppelt so lang wie der Kelch sind. Jede Blüte hat drei Griffel.
  en: >-
    A delicate, light green perennial with long runners and a round stem that is softly hairy
    all over. The cordate-ovate, tapering leaves are fringed, the lower and middle ones distinctly
    stalked. In the loose inflorescence the petals are cut almost to the base into narrow lobes,
    twice as long as the sepals. There are three styles.
facts:
  de: >-
    Nemorum bedeutet «der Haine». Nach ihr ist der Hainmieren-Schwarzerlenwald benannt, der Bäche
    im Bergland begleitet; ebenso gedeiht sie in luftfeuchten Hochstaudenfluren und unter Grünerlen.
    Sie zeigt sickerfeuchte, nährstoffreiche Böden an.
  en: >-
    Nemorum means 'of the groves'. It gives its name to the stitchwort-alder woods that follow
    upland streams, and thrives equally in humid tall-herb stands and beneath green alders. It
    indicates fertile soil kept moist by seepage.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [forest, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral, acidic]
  light: [shade, half_shade]
