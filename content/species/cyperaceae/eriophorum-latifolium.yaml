id: 275
scientific_name: Eriophorum latifolium
author: Hoppe
synonyms: []
common_names:
  de: Breitblättriges Wollgras
  de_ch: Breitblättriges Wollgras
  en: Broad-leaved Cottongrass
levels: [L1, L2, L3]
height_cm: [20, 70]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Vier bis zwölf Wollschöpfe an rauen Stielen
    en: Four to twelve cotton heads on rough stalks
  - organ: leaf
    de: Blätter flach, ohne Blatthäutchen
    en: Leaves flat, without a ligule
morphology:
  de: >-
    Lockere Horste ohne lange Ausläufer mit stumpf dreikantigem Stängel. Die gelbgrünen, 3–8 mm
    breiten Blätter sind flach und nur kurz zugespitzt; die oberste Scheide liegt eng an. Die
    zahlreichen Ährchen haben schwärzliche Spelzen und hängen an fein rauen Stielen. Ihre Wollhaare
    werden etwa 2 cm lang.
  en: >-
    Loose tufts without long rhizomes, with a bluntly triangular stem. The yellowish-green leaves,
    3–8 mm wide, are flat with only a short point, and the top sheath fits tightly. The numerous
    spikelets have blackish glumes and hang on minutely rough stalks. Their cotton grows about
    2 cm long.
facts:
  de: >-
    Unter den Wollgräsern ist dies der Kalkzeiger; es wächst mit Davalls Segge und Mehl-Primel
    in Quellmooren. Zur Probe zieht man einen Ährchenstiel über den Fingernagel: Er bremst spürbar.
  en: >-
    This is the lime indicator among the cottongrasses, growing with Davall's Sedge and Bird's-eye
    Primrose in spring fens. To test it, draw a spikelet stalk over your fingernail and feel it
    drag.
traits:
  plant_group: [sedge]
  growth_form: [tuft, upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [none]
  flower_color: [white, brown]
  inflorescence_outline: [tassel]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [cotton]
  stigma_count: [three]
  glume_color: [blackish]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [yellow_green, green]
  blade_form: [flat]
  blade_width: [2_to_5_mm, 5_to_10_mm]
  stem_section: [triangular]
  fruit_type: [achene]
  habitat: [wetland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [calcareous]
  light: [sun]
