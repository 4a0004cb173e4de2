id: 405
scientific_name: Laserpitium latifolium
author: L.
synonyms: []
common_names:
  de: Breitblättriges Laserkraut
  de_ch: Breitblättriges Laserkraut
  en: Broad-leaved Sermountain
levels: [L2, L3]
height_cm: [60, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blaugrüne, breit eiförmige, gesägte Teilblätter mit herzförmigem Grund
    en: Blue-green, broadly ovate, serrate leaflets with heart-shaped bases
  - organ: fruit
    de: Früchte mit acht breiten, oft welligen Flügeln
    en: Fruits with eight broad, often wavy wings
  - organ: flower
    de: Große Dolden mit vielblättriger Hülle
    en: Large umbels with many bracts
morphology:
  de: >-
    Der runde, fein gerillte, markige Stängel ist kahl und trägt am Grund einen Faserschopf. Die
    großen, blaugrünen Blätter sind ein- bis zweifach dreizählig gefiedert; ihre gestielten, derben
    Teilblätter sind 3–10 cm lang und am Grund oft schief herzförmig. Die Dolden haben 20 bis
    40 Strahlen und zahlreiche zurückgeschlagene Hüllblätter.
  en: >-
    The round, finely grooved, solid stem is hairless and has a tuft of fibres at its base. The
    large, blue-green leaves are once or twice ternately divided; their stalked, firm leaflets
    are 3–10 cm long and often obliquely heart-shaped at the base. The umbels have 20 to 40 rays
    and many reflexed bracts.
facts:
  de: >-
    Es prägt sonnige Säume und brachliegende Bergwiesen auf Kalk. Im Querschnitt sieht die Frucht
    wie ein Schaufelrad aus. Mit Lichtstrahlen hat der Name nichts zu tun: Laser hieß bei den
    Römern ein Pflanzenharz.
  en: >-
    It dominates sunny wood margins and abandoned mountain meadows on limestone. In cross-section
    the fruit looks like a paddle wheel. The name has nothing to do with light beams: to the Romans,
    laser was a plant resin.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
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
  umbel_bracts: [several]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [ovate, heart]
  leaf_division: [multiply_divided]
  foliage_type: [celery_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart, asymmetric]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  stem_interior: [solid]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [egg]
  fruit_appendage: [wing]
  habitat: [forest_edge, dry_grassland, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
