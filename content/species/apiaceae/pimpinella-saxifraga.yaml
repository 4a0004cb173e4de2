id: 532
scientific_name: Pimpinella saxifraga
author: L.
synonyms: []
common_names:
  de: Kleine Bibernelle
  de_ch: Gewöhnliche Kleine Bibernelle
  en: Burnet-saxifrage
levels: [SILVER]
height_cm: [15, 60]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  Only weak photosensitising by root constituents is reported, with no practical hazard from handling.
key_features:
  - organ: stem
    de: Stängel rund, fein gerillt, oben fast blattlos
    en: Stem round, finely grooved, almost leafless above
  - organ: leaf
    de: Grundblätter mit rundlichen, sitzenden Fiedern, Stängelblätter schmalzipflig
    en: Basal leaflets roundish and sessile, stem leaves narrow-lobed
  - organ: flower
    de: Weder Hülle noch Hüllchen
    en: Neither bracts nor bracteoles
morphology:
  de: >-
    Der dünne, stielrunde, meist feinflaumige Stängel ist fast ganz mit Mark gefüllt. Die matten
    Grundblätter sind einfach gefiedert mit rundlichen, gezähnten, 1–2 cm langen Fiedern. Die
    wenigen Stängelblätter sehen mit ihren linealischen Zipfeln ganz anders aus, die obersten
    bestehen fast nur aus der Scheide. Die Griffel bleiben kürzer als die junge Frucht.
  en: >-
    The thin, round, usually finely downy stem is almost filled with pith. The matt basal leaves
    are once pinnate with roundish, toothed leaflets 1–2 cm long. The few stem leaves look quite
    different with their linear lobes, and the uppermost are little more than sheaths. The styles
    stay shorter than the young fruit.
facts:
  de: >-
    Der Magerkeitszeiger wurzelt in Trockenrasen über einen Meter tief. Seine Rosette gleicht
    der des Kleinen Wiesenknopfs, der oft daneben wächst, aber Nebenblätter und gestielte Fiedern
    hat und nach Gurke riecht.
  en: >-
    This indicator of poor soil roots over a metre deep in dry grassland. Its rosette resembles
    that of Salad Burnet, which often grows alongside but has stipules and stalked leaflets and
    smells of cucumber.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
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
  umbel_ray_count: [8_to_15]
  umbel_bracts: [none]
  umbel_bracteoles: [none]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [round, ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  leaflet_count: [5_to_9]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed, hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  stem_interior: [solid]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [dry_grassland, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
