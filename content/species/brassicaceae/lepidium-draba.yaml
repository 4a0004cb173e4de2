id: 415
scientific_name: Lepidium draba
author: L.
synonyms: [Cardaria draba]
common_names:
  de: Pfeil-Kresse
  de_ch: Pfeilkresse
  en: Hoary Cress
levels: [SILVER]
height_cm: [20, 60]
flowering_months: [5, 7]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Blüten klein, weiß, in dichter, flacher Schirmrispe
    en: Flowers small, white, in a dense, flat-topped cluster
  - organ: leaf
    de: Blätter graugrün, pfeilförmig stängelumfassend
    en: Leaves grey-green, clasping with an arrow-shaped base
  - organ: fruit
    de: Frucht herzförmig, ungeflügelt, geschlossen bleibend
    en: Fruit heart-shaped, unwinged, not splitting open
morphology:
  de: >-
    Graugrüne, kurz anliegend behaarte Staude, die durch Wurzelsprosse dichte Herden bildet. Die
    länglichen, geschweift gezähnten Blätter umfassen den Stängel pfeilförmig. Zahlreiche kleine,
    duftende weiße Blüten vereinigen sich zu einer flachen Schirmrispe. Die etwas aufgeblasenen,
    herzförmigen Schötchen tragen an der Spitze einen Griffel und springen nicht auf.
  en: >-
    A grey-green perennial with short, appressed hairs that forms dense colonies from root buds.
    The oblong, wavy-toothed leaves clasp the stem with an arrow-shaped base. Numerous small,
    scented white flowers unite in a flat-topped panicle. The slightly inflated, heart-shaped
    fruits are tipped by a style and do not split open.
facts:
  de: >-
    Aus dem Mittelmeerraum und Westasien kommend, breitete sie sich entlang von Bahnlinien und
    Autobahnen aus. Selbst kleine Wurzelstücke treiben wieder aus, was sie in Weinbergen lästig
    macht.
  en: >-
    Native to the Mediterranean and western Asia, it spread along railways and motorways. Even
    small fragments of root sprout again, which makes it a nuisance in vineyards.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb, raceme]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, lanceolate]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [silicle]
  fruit_shape: [heart]
  fruit_appendage: [beak]
  habitat: [ruderal]
  altitude: [colline]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
