id: 371
scientific_name: Hypericum tetrapterum
author: Fr.
synonyms: [Hypericum acutum]
common_names:
  de: Flügel-Hartheu
  de_ch: Vierflügeliges Johanniskraut
  en: Square-stalked St John's-wort
levels: [SILVER]
height_cm: [30, 70]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Kann durch Hypericin lichtabhängige Hautschäden verursachen.
  en: Its hypericin can cause light-induced skin damage.
key_features:
  - organ: stem
    de: Stängel hohl, mit vier deutlichen Flügelleisten
    en: Stem hollow, with four distinct wings
  - organ: flower
    de: Blüten hellgelb, nur 10–15 mm, dicht gedrängt
    en: Flowers pale yellow, only 10–15 mm, densely crowded
morphology:
  de: >-
    Die kahle, oft rötlich überlaufene Staude treibt am Grund dünne Ausläufer. Ihre breit eiförmigen
    Blätter sitzen halb stängelumfassend und sind sehr fein durchscheinend punktiert. Die kleinen
    Blüten bilden kompakte Trugdolden. Die Kelchblätter sind schmal und spitz, die Kronblätter
    tragen höchstens vereinzelte schwarze Drüsen.
  en: >-
    This hairless perennial, often tinged red, puts out thin runners at the base. Its broadly
    ovate leaves half clasp the stem and have very fine translucent dots. The small flowers form
    compact cymes. The sepals are narrow and pointed, and the petals have at most a few black
    glands.
facts:
  de: >-
    Es steht an Gräben, Bachufern und in nassen Hochstaudenfluren. Tetrapterum heißt vierflügelig.
    Als Merkreihe für die Stängel dient: trocken zwei Leisten (perforatum), frisch vier Kanten
    (maculatum), nass vier Flügel.
  en: >-
    It stands by ditches and brooks and among tall herbs on wet ground. Tetrapterum means four-winged.
    Learn the stems as a series: dry ground two lines (perforatum), moist ground four ridges (maculatum),
    wet ground four wings.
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
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb, panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded, heart]
  leaf_attachment: [sessile, clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [winged, square]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
