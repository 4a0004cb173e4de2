id: 671
scientific_name: Scirpus sylvaticus
author: L.
synonyms: []
common_names:
  de: Wald-Simse
  de_ch: Waldbinse
  en: Wood Club-rush
levels: [L2, L3, BRONZE, SILVER]
height_cm: [40, 100]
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
    de: Große, reich verzweigte Spirre mit kleinen Ährchenbüscheln
    en: Large, much-branched inflorescence with small spikelet clusters
  - organ: leaf
    de: Blätter breit, hellgrün, gekielt und kahl
    en: Leaves broad, bright green, keeled and hairless
morphology:
  de: >-
    Kräftige Pflanze mit unterirdischen Ausläufern und hohlem, stumpf dreikantigem, beblättertem
    Stängel. Die am Rand rauen Blätter sind 8–15 mm breit. Über mehreren laubigen Hüllblättern
    breitet sich der bis 30 cm weite Blütenstand aus. Seine eiförmigen, schwärzlich grünen Ährchen
    messen 3–4 mm und enthalten zwittrige Blüten.
  en: >-
    A robust plant with rhizomes and a hollow, bluntly triangular, leafy stem. The rough-edged
    leaves are 8–15 mm wide. Above several leafy bracts the inflorescence spreads up to 30 cm
    across. Its ovoid, blackish-green spikelets measure 3–4 mm and contain bisexual flowers.
facts:
  de: >-
    Trotz des Namens wächst die Art vor allem in quelligen, nährstoffreichen Nasswiesen, wo sie
    hellgrüne Herden bildet. Aus den zähen Blättern flocht man früher Matten und Körbe.
  en: >-
    Despite its name it grows chiefly in nutrient-rich wet meadows fed by springs, where it forms
    bright green stands. The tough leaves used to be plaited into mats and baskets.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [reed_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [green, brown]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [branched]
  stigma_count: [three]
  glume_color: [blackish]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [yellow_green, green]
  blade_form: [flat, keeled]
  blade_width: [over_10_mm, 5_to_10_mm]
  stem_section: [triangular]
  fruit_type: [achene]
  habitat: [wetland, water, forest]
  altitude: [colline, montane]
  soil_moisture: [wet, damp]
  soil_reaction: [acidic, neutral]
  light: [sun, half_shade]
