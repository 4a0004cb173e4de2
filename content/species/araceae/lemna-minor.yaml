id: 410
scientific_name: Lemna minor
author: L.
synonyms: []
common_names:
  de: Kleine Wasserlinse
  de_ch: Kleine Wasserlinse
  en: Common Duckweed
levels: [L3, BRONZE, SILVER]
height_cm: [1, 1]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Frei schwimmende, flache, grüne Glieder von 2–4 mm
    en: Free-floating, flat green fronds of 2–4 mm
  - organ: habit
    de: Jedes Glied mit einer einzigen Wurzel
    en: Each frond with a single root
morphology:
  de: >-
    Winzige Schwimmpflanze ohne Gliederung in Stängel und Blatt. Die rundlichen bis eiförmigen,
    beiderseits flachen und grünen Sprossglieder hängen zu zwei bis fünf zusammen und haben meist
    drei schwache Nerven. Von jedem hängt eine Wurzel ins Wasser. Die sehr seltenen Blüten bestehen
    nur aus zwei Staubblättern und einem Fruchtknoten.
  en: >-
    A tiny floating plant not divided into stem and leaf. The roundish to ovate fronds, flat and
    green on both sides, cling together in groups of two to five and usually have three faint
    veins. One root hangs from each into the water. The very rare flowers consist of just two
    stamens and an ovary.
facts:
  de: >-
    Durch Sprossung verdoppelt sich die Entengrütze in wenigen Tagen und deckt nährstoffreiche,
    stille Gewässer lückenlos zu. Wasservögel verschleppen sie im Gefieder. Erst Erbgutvergleiche
    bestätigten sie als stark vereinfachtes Aronstabgewächs.
  en: >-
    By budding it doubles in a few days and seals over still, nutrient-rich water. Waterfowl carry
    it about in their plumage. DNA comparisons confirmed it as a greatly simplified member of
    the arum family.
traits:
  plant_group: [herb]
  growth_form: [floating]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  stamen_count: [one_to_three]
  flower_sex: [monoecious]
  leaf_shape: [round, elliptic]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [rounded]
  leaf_attachment: [sessile]
  leaf_hairs: [hairless]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  fruit_type: [achene]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [water]
  altitude: [colline, montane]
  soil_moisture: [wet]
  soil_reaction: [neutral]
  light: [sun, half_shade]
