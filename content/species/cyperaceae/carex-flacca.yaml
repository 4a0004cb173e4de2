id: 149
scientific_name: Carex flacca
author: Schreb.
synonyms: [Carex glauca]
common_names:
  de: Blau-Segge
  de_ch: Schlaffe Segge
  en: Glaucous Sedge
levels: [L1, L2, L3, SILVER]
height_cm: [20, 60]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter vor allem unterseits blaugrün
    en: Leaves blue-green, especially beneath
  - organ: flower
    de: Meist zwei männliche Ähren, weibliche dicht, zuletzt nickend
    en: Usually two male spikes, females dense, finally nodding
morphology:
  de: >-
    Segge mit langen Ausläufern, steifen, 2–5 mm breiten Blättern und stumpf dreikantigem Stängel.
    Das unterste Hüllblatt erreicht etwa die Spitze des Blütenstands. Die walzlichen weiblichen
    Ähren stehen auf dünnen Stielen. Ihre dicht gepackten, rundlichen, fein rauen Schläuche sind
    fast schnabellos und werden oft schwärzlich.
  en: >-
    A sedge with long rhizomes, stiff leaves 2–5 mm wide and a bluntly triangular stem. The lowest
    bract roughly reaches the top of the inflorescence. The cylindrical female spikes are borne
    on thin stalks. Their tightly packed, roundish, minutely rough utricles are almost beakless
    and often turn blackish.
facts:
  de: >-
    Die Art zeigt basenreiche, wechselfeuchte Tonböden an und wächst deshalb im Halbtrockenrasen
    ebenso wie im Flachmoor. Flacca, schlaff, meint die hängenden Ähren und nicht die recht steifen
    Blätter.
  en: >-
    It indicates base-rich clay that is wet and dry by turns, and so grows in both semi-dry grassland
    and fens. Flacca, limp, describes the hanging spikes rather than the fairly stiff leaves.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown, green]
  inflorescence_outline: [tassel, candle]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [distinct_sexes]
  stigma_count: [three]
  spike_posture: [drooping, upright]
  female_spike_shape: [long_cylindrical]
  glume_color: [blackish, brown]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [flat, keeled]
  blade_width: [2_to_5_mm]
  stem_section: [triangular]
  fruit_type: [utricle]
  utricle_beak: [short]
  utricle_hairs: [hairless]
  habitat: [dry_grassland, wetland, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh, damp]
  soil_reaction: [calcareous]
  light: [sun, half_shade]
