id: 656
scientific_name: Sanguisorba officinalis
author: L.
synonyms: []
common_names:
  de: Großer Wiesenknopf
  de_ch: Grosser Wiesenknopf
  en: Great Burnet
levels: [SILVER]
height_cm: [30, 120]
flowering_months: [6, 9]
red_list:
  ch: NT
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Eiförmige, dunkel braunrote Köpfe auf langen Stielen
    en: Ovoid, dark maroon heads on long stalks
  - organ: leaf
    de: Fiedern gestielt, herzförmig länglich, unterseits blaugrün
    en: Leaflets stalked, oblong-cordate, blue-green beneath
morphology:
  de: >-
    Der kahle Stängel ist oben gabelig verzweigt und fast blattlos. Die großen Grundblätter haben
    drei bis sieben Paare deutlich gestielter Fiedern mit herzförmigem Grund und jederseits zwölf
    bis zwanzig Zähnen. Die dunkelroten, ei- bis walzenförmigen Köpfe blühen von oben nach unten
    auf. Jede Blüte ist zwittrig und hat vier kurze Staubblätter.
  en: >-
    The hairless stem is forked and almost leafless above. The large basal leaves have three to
    seven pairs of distinctly stalked leaflets with a heart-shaped base and twelve to twenty teeth
    per side. The dark red, ovoid to cylindrical heads open from the top downwards. Each flower
    is bisexual and has four short stamens.
facts:
  de: >-
    Der Dunkle und der Helle Wiesenknopf-Ameisenbläuling legen ihre Eier nur in diese Köpfe; später
    leben die Raupen in Ameisennestern. Beide brauchen wechselfeuchte Wiesen, die im Hochsommer
    ungemäht bleiben.
  en: >-
    The Dusky and Scarce Large Blues lay their eggs only in these heads; the caterpillars later
    live in ants' nests. Both need intermittently damp meadows that are left uncut in high summer.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [head, spike]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [ovate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [leaf_like]
  leaflet_count: [10_to_20, 5_to_9]
  leaf_end: [leaflet]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral]
  light: [sun]
