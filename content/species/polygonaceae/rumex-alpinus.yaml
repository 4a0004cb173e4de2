id: 632
scientific_name: Rumex alpinus
author: L.
synonyms: [Rumex pseudoalpinus]
common_names:
  de: Alpen-Ampfer
  de_ch: Alpen-Ampfer
  en: Monk's-rhubarb
levels: [L3]
height_cm: [50, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  Only occasional skin irritation from oxalates is reported; it is not classed as a poisonous
  plant.
key_features:
  - organ: leaf
    de: Blätter riesig, rundlich herzförmig, auf langem, rinnigem Stiel
    en: Leaves huge, rounded heart-shaped, on a long, grooved stalk
  - organ: habitat
    de: Massenbestände um Alphütten und Viehläger
    en: Dense stands around alpine huts and cattle resting places
  - organ: fruit
    de: Fruchtklappen ganzrandig, ohne Schwielen
    en: Fruit valves entire, without warts
morphology:
  de: >-
    Aus dem dicken, kriechenden Rhizom treiben rhabarberartige, bis fünfzig Zentimeter lange Grundblätter,
    die fast so breit wie lang, tief herzförmig und am Rand leicht gewellt sind. Der kräftige,
    gefurchte Stängel endet in einer dichten Rispe mit aufrechten Ästen. Die rotbraunen Fruchtklappen
    haben weder Zähne noch Schwielen.
  en: >-
    The thick, creeping rhizome puts up rhubarb-like basal leaves to fifty centimetres long, nearly
    as wide, deeply heart-shaped and slightly wavy at the edge. The stout, furrowed stem ends
    in a dense panicle with upright branches. The reddish-brown fruit valves have neither teeth
    nor warts.
facts:
  de: >-
    Die «Alpenblacke» beherrscht überdüngte Lägerfluren und hält sich dort noch Jahrzehnte, nachdem
    eine Alp aufgegeben wurde. Früher wickelten Sennen die Butter in ihre großen Blätter.
  en: >-
    It dominates over-manured ground where cattle lie, and lingers for decades after an alpine
    farm has been abandoned. Dairymen used to wrap their butter in its great leaves.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green, brown]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [candle, spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [six]
  flower_sex: [bisexual]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [heart, round]
  leaf_division: [simple]
  foliage_type: [rhubarb_like]
  leaf_margin: [entire, wavy]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [sheath]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [nut]
  fruit_shape: [three_sided]
  fruit_appendage: [wing]
  habitat: [tall_herbs, ruderal]
  altitude: [montane, subalpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [sun]
