id: 540
scientific_name: Plantago atrata
author: Hoppe
synonyms: [Plantago montana]
common_names:
  de: Berg-Wegerich
  de_ch: Berg-Wegerich
  en: Dark Plantain
levels: [L3]
height_cm: [5, 15]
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
    de: Ähre kurz, kugelig bis eiförmig, schwarzbraun
    en: Spike short, globular to ovoid, blackish brown
  - organ: stem
    de: Schaft rund, nicht gefurcht, behaart
    en: Stalk round, not furrowed, hairy
morphology:
  de: >-
    Die schmal lanzettlichen Rosettenblätter haben drei bis fünf Längsnerven, manchmal einzelne
    Zähnchen und sind jung zerstreut langhaarig. Die Schäfte steigen bogig auf und sind zur Blütezeit
    kaum länger als das Laub. Breite, dunkle Tragblätter färben die etwa 1 cm lange Ähre, aus
    der gelblich weiße Staubbeutel ragen.
  en: >-
    The narrowly lanceolate rosette leaves have three to five lengthwise veins, sometimes a few
    small teeth, and scattered long hairs when young. The stalks curve upwards and are scarcely
    longer than the foliage at flowering. Broad, dark bracts colour the spike, about 1 cm long,
    from which yellowish-white anthers project.
facts:
  de: >-
    Er blüht bald nach der Schneeschmelze auf frischen, kalkreichen Alpweiden und in Mulden. Zur
    Fruchtzeit legen sich die Schäfte oft zu Boden. Atrata bedeutet schwarz gekleidet und passt
    zur dunklen Ähre.
  en: >-
    It flowers soon after the thaw in moist, lime-rich alpine pastures and hollows. In fruit the
    stalks often lie down on the ground. Atrata means dressed in black, which suits the dark spike.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [brown, white]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike, head]
  inflorescence_outline: [ball, candle]
  inflorescence_size: [under_3_cm]
  flower_count: [6_to_20, over_20]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland, snowbed]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
