id: 61
scientific_name: Arctium lappa
author: L.
synonyms: [Lappa major]
common_names:
  de: Große Klette
  de_ch: Grosse Klette
  en: Greater Burdock
levels: [L3, SILVER]
height_cm: [80, 180]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: Only contact allergy and mechanical irritation by the burs are reported.
warning:
  de: >-
    Die Pflanze wurde schon mit der sehr giftigen Tollkirsche verwechselt, deren Blätter am Grund
    nicht herzförmig sind.
  en: >-
    The plant has been confused with the highly poisonous Deadly Nightshade, whose leaves are
    not heart-shaped at the base.
key_features:
  - organ: flower
    de: Kugelköpfe 3–4,5 cm, Hüllblätter grün, alle hakig
    en: Globular heads 3–4.5 cm, bracts green, all hooked
  - organ: flower
    de: Köpfe lang gestielt, in einer Doldentraube
    en: Heads long-stalked, in a corymb
  - organ: leaf
    de: Stiel der Grundblätter markig
    en: Stalks of basal leaves filled with pith
morphology:
  de: >-
    Die mannshohe, sparrig verzweigte Pflanze hat bis 50 cm lange, herzförmige Grundblätter mit
    dünn graufilziger Unterseite und markgefülltem Stiel. Die kugeligen Köpfe stehen auf langen
    Stielen etwa in gleicher Höhe. Ihre fast kahlen, bis zur Hakenspitze grünen Hüllblätter sind
    mindestens so lang wie die purpurnen Röhrenblüten.
  en: >-
    This widely branched plant reaches head height and has heart-shaped basal leaves up to 50
    cm long, thinly grey-felted beneath and with pith-filled stalks. The globular heads stand
    on long stalks at roughly one level. Their almost hairless bracts, green up to the hooked
    tip, at least equal the purple florets.
facts:
  de: >-
    Die reifen Köpfe reisen als Ganzes im Fell von Tieren. Ihre elastischen Haken brachten den
    Schweizer Ingenieur Georges de Mestral auf den Klettverschluss. Die Art zeigt stickstoffreiche
    Lehmböden an Wegen und Ufern an.
  en: >-
    Ripe heads travel whole in the fur of animals. Their springy hooks gave the Swiss engineer
    Georges de Mestral the idea for the hook-and-loop fastener. The species indicates nitrogen-rich
    loam along tracks and riverbanks.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [biennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray, plate]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [hooked]
  involucre_hairs: [hairless]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [heart, ovate]
  leaf_division: [simple]
  foliage_type: [rhubarb_like]
  leaf_margin: [entire, wavy]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hooks]
  pappus: [scales]
  habitat: [ruderal, forest_edge]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun]
