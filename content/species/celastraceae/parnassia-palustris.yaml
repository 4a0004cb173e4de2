id: 509
scientific_name: Parnassia palustris
author: L.
synonyms: []
common_names:
  de: Sumpf-Herzblatt
  de_ch: Sumpf-Herzblatt
  en: Grass-of-Parnassus
levels: [L2, L3]
height_cm: [5, 30]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten einzeln, weiß, mit eingesenkten durchscheinenden Längsadern
    en: Flowers solitary, white, with sunken translucent veins
  - organ: leaf
    de: Ein einziges herzförmiges Blatt umfasst den Stängel
    en: A single heart-shaped leaf clasps the stem
morphology:
  de: >-
    Die kahle Staude hat eine Rosette lang gestielter, ganzrandiger, herzförmiger Blätter. Jeder
    der kantigen Stängel endet in einer 1,5–3 cm breiten Schalenblüte. Zwischen den fünf Staubblättern
    stehen fünf fächerförmige Gebilde, deren Fransen gelbe, glänzende Köpfchen tragen. Die eiförmige
    Kapsel öffnet sich mit vier Klappen.
  en: >-
    This hairless perennial has a rosette of long-stalked, entire, heart-shaped leaves. Each angular
    stem ends in one bowl-shaped flower 1.5–3 cm wide. Between the five stamens stand five fan-like
    structures whose fringes carry glistening yellow knobs. The ovoid capsule opens by four valves.
facts:
  de: >-
    Das Studentenröschen blüht spät in Kalkflachmooren und sickerfeuchten Alpenrasen. Die trockenen
    Glanzköpfchen täuschen Fliegen Nektartropfen vor. Etwa jeden Tag reift ein anderes Staubblatt,
    sodass sich das Alter der Blüte abzählen lässt.
  en: >-
    It flowers late in calcareous fens and flushed alpine turf. The dry, shining knobs deceive
    flies by mimicking drops of nectar. Roughly one stamen ripens each day, so you can count off
    the age of a flower.
traits:
  plant_group: [herb]
  growth_form: [rosette, upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [five]
  style_count: [four_or_five]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [heart]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [entire]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [clasping, stalked]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [wetland, alpine_grassland]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [wet, damp]
  soil_reaction: [calcareous]
  light: [sun]
