id: 277
scientific_name: Eriophorum vaginatum
author: L.
synonyms: []
common_names:
  de: Scheidiges Wollgras
  de_ch: Scheiden-Wollgras
  en: Hare's-tail Cottongrass
levels: [L3]
height_cm: [20, 60]
flowering_months: [3, 6]
red_list:
  ch: NT
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Ein einziger eiförmiger Wollkopf
    en: A single ovoid cotton head
  - organ: leaf
    de: Oberste Blattscheide aufgeblasen, ohne Spreite
    en: Top leaf sheath inflated, without a blade
  - organ: habit
    de: Dichte Horste im Hochmoor
    en: Dense tussocks on raised bogs
morphology:
  de: >-
    Feste Bulte ohne Ausläufer aus vielen borstenförmigen, etwa 1 mm breiten Blättern. Der unten
    runde, oben dreikantige Stängel trägt ein bis drei bauchige Scheiden. Das aufrechte, länglich
    eiförmige Ährchen hat silbergraue Spelzen und gelbe Staubbeutel; zur Fruchtzeit wachsen daraus
    gut 2 cm lange, weiße Haare.
  en: >-
    Firm tussocks without runners, made of many bristle-like leaves about 1 mm wide. The stem,
    round below and triangular above, bears one to three swollen sheaths. The upright, oblong-ovoid
    spikelet has silvery-grey glumes and yellow anthers; in fruit it grows white hairs a good
    2 cm long.
facts:
  de: >-
    Neben den Torfmoosen ist die Art ein Haupttorfbildner der Hochmoore; ihre zähen Scheidenfasern
    bleiben im Torf jahrtausendelang erkennbar. Vaginatum, bescheidet, nennt das wichtigste Merkmal
    am Stängel.
  en: >-
    Alongside the bog mosses it is a main peat former of raised bogs, its tough sheath fibres
    remaining recognisable for millennia. Vaginatum, sheathed, names the key character on the
    stem.
traits:
  plant_group: [sedge]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [white, brown]
  inflorescence_outline: [ball]
  graminoid_inflorescence_posture: [upright]
  sedge_spikes: [cotton]
  stigma_count: [three]
  glume_color: [blackish]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  stem_section: [round, triangular]
  fruit_type: [achene]
  habitat: [bog]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet]
  soil_reaction: [acidic]
  light: [sun]
