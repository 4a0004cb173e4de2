id: 542
scientific_name: Plantago major
author: L.
synonyms: []
common_names:
  de: Breit-Wegerich
  de_ch: Breit-Wegerich
  en: Greater Plantain
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [10, 40]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter breit eiförmig, fast kahl, deutlich lang gestielt
    en: Leaves broadly ovate, almost hairless, distinctly long-stalked
  - organ: flower
    de: Ähre grünlich, dünn, etwa so lang wie ihr Schaft
    en: Spike greenish, thin, about as long as its stalk
morphology:
  de: >-
    Die derben, handgroßen Blätter haben fünf bis neun Bogennerven, die beim Zerreißen des Stiels
    als zähe Fäden heraushängen. Der runde Schaft ist ohne Ähre meist nicht länger als das Laub.
    Aus den winzigen, geruchlosen Blüten ragen kurze Staubblätter mit erst lila, dann bräunlich
    gelben Beuteln.
  en: >-
    The tough, hand-sized leaves have five to nine arching veins, which hang out as strong threads
    when the stalk is torn. Without its spike, the round stem is usually no longer than the foliage.
    Short stamens project from the tiny, scentless flowers, their anthers lilac at first and then
    brownish yellow.
facts:
  de: >-
    Die klassische Trittpflanze wächst auf Wegen und in Pflasterfugen. Ihre nass klebrigen Samen
    reisten an Sohlen und Rädern um die Welt; in Nordamerika hieß sie deshalb Fußspur des weißen
    Mannes.
  en: >-
    The classic plant of trampled ground, it grows on paths and between paving stones. Its seeds,
    sticky when wet, travelled the world on soles and wheels; in North America it became known
    as white man's footprint.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [spike]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [ovate, elliptic]
  leaf_division: [simple]
  foliage_type: [lily_like, oval]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed, hairless]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, meadow]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
