id: 801
scientific_name: Vicia sepium
author: L.
synonyms: []
common_names:
  de: Zaun-Wicke
  de_ch: Zaun-Wicke
  en: Bush Vetch
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 60]
flowering_months: [4, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Wie bei anderen Wicken gelten die rohen Samen als schwach giftig.
  en: As in other vetches, the raw seeds are regarded as mildly poisonous.
key_features:
  - organ: flower
    de: Zwei bis sechs trübviolette Blüten, kaum gestielt
    en: Two to six dull violet flowers, scarcely stalked
  - organ: leaf
    de: Vier bis acht eiförmige Fiederpaare mit Ranke
    en: Four to eight ovate leaflet pairs with a tendril
morphology:
  de: >-
    Die Staude treibt dünne Bodenausläufer und kantige, fast kahle Stängel. Ihre eiförmigen, gewimperten
    Fiedern sind unterhalb der Mitte am breitesten und werden zur Ranke hin kleiner. Schmutzig
    violette, dunkler geaderte Blüten sitzen in sehr kurz gestielten Büscheln. Die Kelchzähne
    sind ungleich lang, die reifen Hülsen kahl und schwarz.
  en: >-
    This perennial produces thin underground runners and angled, almost hairless stems. Its ovate,
    fringed leaflets are broadest below the middle and get smaller towards the tendril. Dingy
    violet, darker-veined flowers sit in very short-stalked clusters. The calyx teeth are unequal,
    the ripe pods hairless and black.
facts:
  de: >-
    Fast immer laufen Ameisen auf ihr herum: Sie holen Nektar von der Unterseite der Nebenblätter
    und vertreiben dafür Fraßfeinde. Die steifen Blüten öffnen nur kräftige Bienen; Erdhummeln
    beißen sie seitlich an.
  en: >-
    Ants are nearly always running over it: they collect nectar from beneath the stipules and
    drive off herbivores in return. Only strong bees can open the stiff flowers; short-tongued
    bumblebees bite in from the side.
traits:
  plant_group: [herb]
  growth_form: [climber]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [pea]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme, axillary]
  inflorescence_outline: [along_stem, bunch]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [bilateral]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded, notched]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [ciliate, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  leaflet_count: [10_to_20]
  leaf_end: [tendril]
  stem_section: [ridged]
  stem_hairs: [hairless, appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [pod]
  fruit_shape: [elongated, flat]
  fruit_appendage: [none]
  habitat: [meadow, forest_edge, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade, sun]
