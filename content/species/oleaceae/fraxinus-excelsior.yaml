id: 298
scientific_name: Fraxinus excelsior
author: L.
synonyms: []
common_names:
  de: Gewöhnliche Esche
  de_ch: Gemeine Esche
  en: Ash
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [2000, 4000]
flowering_months: [4, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference gives no strength of toxicity; standard floras do not treat the tree as poisonous,
  and its known hazard is pollen allergy.
key_features:
  - organ: stem
    de: Knospen samtig schwarz, gegenständig
    en: Buds velvety black, opposite
  - organ: leaf
    de: Blätter gegenständig, mit 9–13 sitzenden, gesägten Fiedern
    en: Leaves opposite, with 9–13 sessile, serrate leaflets
  - organ: fruit
    de: Zungenförmige Flügelnüsse in hängenden Büscheln
    en: Tongue-shaped keys in hanging bunches
morphology:
  de: >-
    Der hohe Baum hat eine lichte Krone, dicke graugrüne Zweige und eine lange glatte, später
    längsrissige Rinde. Vor dem Laub brechen dunkelviolette Büschel von Blüten ohne Kelch und
    Krone hervor; sie sind zwittrig oder eingeschlechtig. Die bis 35 cm langen Blätter treiben
    spät aus und fallen meist grün ab.
  en: >-
    This tall tree has an airy crown, thick grey-green twigs and bark that stays smooth for years
    before fissuring. Dark purple tufts of flowers without calyx or corolla burst out before the
    foliage; they may be bisexual or unisexual. The leaves, up to 35 cm long, flush late and usually
    fall green.
facts:
  de: >-
    Sie wächst in Auen- und Schluchtwäldern, aber auch auf trockenem Kalk. Ihr elastisches Holz
    liefert Werkzeugstiele. Seit den 1990er-Jahren lässt ein aus Ostasien eingeschleppter Pilz
    europaweit Triebe und ganze Bestände absterben.
  en: >-
    It grows in floodplain and ravine woods, but also on dry limestone. Its springy timber makes
    tool handles. Since the 1990s a fungus introduced from East Asia has been killing shoots and
    whole stands across Europe.
traits:
  plant_group: [woody]
  growth_form: [tree]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [bunch]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [bisexual, dioecious]
  flowering_stage: [before_leaves]
  leaf_arrangement: [opposite]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [none]
  leaflet_count: [5_to_9, 10_to_20]
  leaf_end: [leaflet]
  leaf_persistence: [deciduous]
  stem_hairs: [hairless]
  bark: [furrowed, smooth]
  bud_color: [black]
  fruit_type: [samara]
  fruit_shape: [elongated, flat]
  fruit_appendage: [wing]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, sun]
