id: 274
scientific_name: Eriophorum angustifolium
author: Honck.
synonyms: []
common_names:
  de: Schmalblättriges Wollgras
  de_ch: Schmalblättriges Wollgras
  en: Common Cottongrass
levels: [L1, L2, L3, SILVER]
height_cm: [20, 60]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: fruit
    de: Drei bis fünf hängende Wollschöpfe an glatten Stielen
    en: Three to five hanging cotton heads on smooth stalks
  - organ: leaf
    de: Blätter rinnig, mit langer dreikantiger Spitze
    en: Leaves channelled, with a long three-sided tip
morphology:
  de: >-
    Lockerrasige Pflanze mit langen Ausläufern und rundlichem Stängel. Die 3–6 mm breiten, rinnigen
    Blätter verfärben sich oft rotbraun; das oberste hat eine etwas erweiterte Scheide und ein
    kurzes Blatthäutchen. Die wenigen Ährchen hängen nach der Blüte an glatten Stielen und entwickeln
    bis 4 cm lange, weiße Haare.
  en: >-
    A loosely spreading plant with long rhizomes and a roundish stem. The channelled leaves, 3–6
    mm wide, often turn red-brown; the top one has a slightly widened sheath and a short ligule.
    After flowering the few spikelets hang on smooth stalks and develop white hairs up to 4 cm
    long.
facts:
  de: >-
    In sauren Flach- und Zwischenmooren besiedelt es als Pionier selbst nackten, nassen Torf.
    Was wie eine weiße Blüte aussieht, ist der Fruchtstand: Die Haare tragen die Nüsschen im Wind
    fort.
  en: >-
    In acid fens and transition mires it pioneers even bare, wet peat. What looks like a white
    flower is the fruiting head, whose hairs carry the nutlets away on the wind.
traits:
  plant_group: [sedge]
  growth_form: [upright]
  graminoid_habit: [meadow_grass]
  life_span: [perennial]
  runners: [below_ground]
  flower_color: [white, brown]
  inflorescence_outline: [tassel]
  graminoid_inflorescence_posture: [nodding]
  sedge_spikes: [cotton]
  stigma_count: [three]
  glume_color: [brown, blackish]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [linear]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [keeled]
  blade_width: [2_to_5_mm]
  stem_section: [round]
  fruit_type: [achene]
  habitat: [wetland, bog]
  altitude: [colline, montane, subalpine, alpine]
  soil_moisture: [wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
