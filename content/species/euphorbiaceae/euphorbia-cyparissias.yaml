id: 282
scientific_name: Euphorbia cyparissias
author: L.
synonyms: []
common_names:
  de: Zypressen-Wolfsmilch
  de_ch: Zypressenblättrige Wolfsmilch
  en: Cypress Spurge
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [15, 40]
flowering_months: [4, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Giftig; der ätzende Milchsaft verursacht Hautblasen und gefährliche Augenentzündungen.
  en: Poisonous; the caustic latex causes blisters and dangerous inflammation of the eyes.
key_features:
  - organ: leaf
    de: Nadelschmale Blätter, Seitentriebe wie Tännchen, Milchsaft
    en: Needle-narrow leaves, side shoots like tiny firs, milky sap
  - organ: flower
    de: Vielstrahlige gelbe Dolde, später rot überlaufen
    en: Many-rayed yellow umbel, later flushed red
morphology:
  de: >-
    Die kahle, bläulich grüne Staude wächst truppweise. Ihre weichen, linealischen Blätter sind
    nur ein bis drei Millimeter breit und stehen an den nichtblühenden Seitenästen besonders dicht.
    Die Dolde hat neun bis über fünfzehn Strahlen mit freien, gelben Hochblättern. Die wachsgelben
    Nektardrüsen tragen zwei Hörnchen, die Kapsel ist fein warzig.
  en: >-
    This hairless, bluish-green perennial grows in patches. Its soft, linear leaves are only one
    to three millimetres wide and are especially crowded on the non-flowering side branches. The
    umbel has nine to over fifteen rays with free yellow bracts. The wax-yellow nectar glands
    bear two small horns, and the capsule is finely warty.
facts:
  de: >-
    Das Vieh lässt sie stehen, der bunten Raupe des Wolfsmilchschwärmers dient sie als Futter.
    Vom Erbsenrost befallene Triebe bleiben unverzweigt und blütenlos und sehen mit ihren kurzen,
    dicken Blättern wie eine andere Art aus.
  en: >-
    Livestock leave it standing, but the gaudy caterpillar of the Spurge Hawk-moth feeds on it.
    Shoots infected by pea rust stay unbranched and flowerless, and with their short, thick leaves
    look like another species.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow, green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [one_to_three]
  flower_sex: [monoecious]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_division: [simple]
  foliage_type: [grass_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [dry_grassland, ruderal]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
