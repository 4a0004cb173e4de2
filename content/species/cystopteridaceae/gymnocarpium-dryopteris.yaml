id: 344
scientific_name: Gymnocarpium dryopteris
author: (L.) Newman
synonyms: [Lastrea dryopteris, Dryopteris disjuncta]
common_names:
  de: Eichenfarn
  de_ch: Eichenfarn
  en: Oak Fern
levels: [SILVER]
height_cm: [10, 40]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Wedel breit dreieckig, scheinbar dreiteilig, hellgrün und kahl
    en: Fronds broadly triangular, seemingly three-part, light green, hairless
  - organ: habit
    de: Wedel einzeln, Spreite fast waagrecht abgewinkelt
    en: Fronds solitary, blade bent almost horizontal
morphology:
  de: >-
    Einem dünnen, weit kriechenden Rhizom entspringen einzeln stehende Wedel mit fadendünnem Stiel,
    der zwei- bis dreimal so lang wie die Spreite ist. Diese ist frischgrün, drüsenlos und waagrecht
    ausgebreitet. Jede der beiden untersten Fiedern wird fast so groß wie der ganze Rest. Die
    runden Sori haben keinen Schleier.
  en: >-
    Solitary fronds arise from a thin, far-creeping rhizome, on a thread-like stalk two to three
    times as long as the blade. The blade is fresh green, glandless and held horizontally. Each
    of the two lowest pinnae is nearly as large as all the rest. The round sori have no indusium.
facts:
  de: >-
    Trotz des Namens wächst er vor allem in sauren Buchen- und Fichtenwäldern der Berge. Junge
    Wedel zeigen drei eingerollte Kügelchen. Auf Kalkschutt vertritt ihn der drüsige Ruprechtsfarn.
  en: >-
    Despite its name it grows mainly in acid beech and spruce woods in the mountains. Young fronds
    show three little coiled balls. On limestone scree the glandular Limestone Fern takes its
    place.
traits:
  plant_group: [fern]
  growth_form: [upright]
  leaf_arrangement: [basal]
  leaf_persistence: [deciduous]
  frond_division: [twice_pinnate, thrice_pinnate]
  frond_outline: [triangular]
  stalk_scales: [sparse]
  sori: [round]
  habitat: [forest]
  altitude: [montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [shade, half_shade]
