id: 523
scientific_name: Phragmites australis
author: (Cav.) Steud.
synonyms: [Phragmites communis]
common_names:
  de: Gewöhnliches Schilf
  de_ch: Schilf
  en: Common Reed
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [100, 400]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter 2–3 cm breit, Haarkranz statt Blatthäutchen
    en: Leaves 2–3 cm wide, ligule a ring of hairs
  - organ: flower
    de: Große, braunviolette, später silberhaarige Rispe
    en: Large brownish-purple panicle, later silvery-haired
morphology:
  de: >-
    Unser größtes Gras treibt aus langen Rhizomen harte, hohle Halme, die den Winter über stehen
    bleiben. Die graugrünen, lang zugespitzten Blätter drehen sich mit ihren Scheiden in den Wind.
    Die dichte, etwas nickende Rispe wird bis 40 cm lang; die Achse der mehrblütigen Ährchen trägt
    lange Seidenhaare.
  en: >-
    Our largest grass sends up hard, hollow culms from long rhizomes, and they stand all winter.
    The grey-green, long-pointed leaves swivel on their sheaths with the wind. The dense, slightly
    nodding panicle grows to 40 cm long; the axis of the several-flowered spikelets bears long
    silky hairs.
facts:
  de: >-
    Schilfgürtel leiten die Verlandung von Seen ein, schützen Ufer und beherbergen Rohrsänger.
    Die Halme decken Reetdächer. Eine Querfalte auf jedem Blatt heißt im Volksmund Teufelsbiss.
  en: >-
    Reed beds start the silting-up of lakes, protect shores and shelter reed warblers. The culms
    are used for thatch. A crimp across each leaf is known in folklore as the devil's bite.
traits:
  plant_group: [grass]
  growth_form: [upright]
  graminoid_habit: [reed_like]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [brown, purple]
  inflorescence_outline: [spray]
  graminoid_inflorescence_posture: [nodding]
  grass_inflorescence: [open_panicle]
  spikelet_florets: [four_or_more, two_or_three]
  spikelet_length: [over_10_mm]
  awn: [none]
  glume_length: [shorter]
  leaf_arrangement: [alternate]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  blade_form: [flat]
  blade_width: [over_10_mm]
  ligule: [hairs]
  auricles: [absent]
  sheath_hairs: [hairless]
  stem_section: [round]
  fruit_type: [grain]
  habitat: [water, wetland]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [neutral, calcareous]
  light: [sun]
