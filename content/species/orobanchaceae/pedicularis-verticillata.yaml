id: 513
scientific_name: Pedicularis verticillata
author: L.
synonyms: []
common_names:
  de: Quirlblättriges Läusekraut
  de_ch: Quirlblättriges Läusekraut
  en: Whorled Lousewort
levels: [L2, L3]
height_cm: [5, 20]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: R
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Durch Iridoidglykoside giftig für Mensch und Weidetiere.
  en: Iridoid glycosides make it poisonous to people and grazing animals.
key_features:
  - organ: leaf
    de: Blätter kammartig fiederteilig, am Stängel zu drei bis vier quirlig
    en: Leaves comb-like, in whorls of three to four on the stem
  - organ: flower
    de: Blüten purpurrot, Oberlippe gestutzt, ohne Schnabel
    en: Flowers purplish red, upper lip truncate, beakless
morphology:
  de: >-
    Mehrere unverzweigte Stängel mit vier Haarzeilen entspringen einer Rosette gestielter, schmaler
    Blätter. Die etwa 15 mm langen Blüten stehen in gedrängten Quirlen zwischen oft purpurn überlaufenen
    Tragblättern. Ihre Röhre ist am Grund geknickt, die Unterlippe breit dreilappig. Der behaarte,
    etwas bauchige Kelch hat nur sehr kurze Zähne.
  en: >-
    Several unbranched stems with four lines of hairs arise from a rosette of narrow, stalked
    leaves. The flowers, about 15 mm long, stand in crowded whorls between bracts often flushed
    purple. The tube is bent at its base and the lower lip broadly three-lobed. The hairy, slightly
    inflated calyx has only very short teeth.
facts:
  de: >-
    Der arktisch-alpine Halbschmarotzer zapft in Kalkrasen besonders das Blaugras an. Unter den
    Läusekräutern der Schweiz und Deutschlands hat nur er quirlige Stängelblätter. Im Gattungsnamen
    steckt lateinisch pediculus, die Laus.
  en: >-
    This arctic-alpine hemiparasite of limestone turf taps blue moor-grass in particular. It is
    the only lousewort in Switzerland and Germany with whorled stem leaves. The genus name comes
    from Latin pediculus, louse.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [two_lipped]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [spike, head]
  inflorescence_outline: [candle]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused, inflated]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [hooded]
  leaf_arrangement: [whorled, basal]
  leaf_shape: [lanceolate]
  leaf_division: [pinnately_lobed]
  foliage_type: [feathery]
  leaf_margin: [toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [in_lines]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous]
  light: [sun]
