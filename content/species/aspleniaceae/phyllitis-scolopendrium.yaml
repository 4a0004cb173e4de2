id: 524
scientific_name: Phyllitis scolopendrium
author: (L.) Newman
german_checklist_name: Asplenium scolopendrium
synonyms: [Asplenium scolopendrium, Scolopendrium vulgare]
common_names:
  de: Hirschzunge
  de_ch: Hirschzunge
  en: Hart's-tongue
levels: [L3]
height_cm: [20, 60]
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
    de: Wedel ungeteilt, zungenförmig, glänzend, am Grund herzförmig
    en: Fronds undivided, strap-shaped, glossy, heart-shaped at the base
  - organ: fruit
    de: Sori als lange, schräge Parallelstreifen
    en: Sori in long, oblique, parallel stripes
morphology:
  de: >-
    Die ledrigen, wintergrünen Wedel stehen in Trichtern und sind völlig ungeteilt: breit zungenförmig,
    ganzrandig, oft leicht gewellt und am Grund herzförmig. Der kurze Stiel ist mit braunen Spreuschuppen
    besetzt. Auf der Unterseite verlaufen die langen Sori schräg zur Mittelrippe; jeder Streifen
    besteht aus zwei einander zugewandten Hälften.
  en: >-
    The leathery, evergreen fronds grow in shuttlecocks and are wholly undivided: broadly strap-shaped,
    entire, often slightly wavy and heart-shaped at the base. The short stalk is clad in brown
    scales. On the underside long sori run obliquely to the midrib, each stripe consisting of
    two halves facing one another.
facts:
  de: >-
    Die Sorusstreifen erinnern an die Beine eines Hundertfüßers, griechisch skolopendra. Der geschützte
    Farn kennzeichnet luftfeuchte Ahorn-Schluchtwälder auf Kalkschutt und wächst bisweilen auch
    in alten Brunnenschächten.
  en: >-
    The rows of sori suggest the legs of a centipede, skolopendra in Greek. This protected fern
    characterises humid sycamore ravine woods on limestone rubble and sometimes grows in old well
    shafts.
traits:
  plant_group: [fern]
  growth_form: [tuft]
  leaf_arrangement: [basal]
  leaf_persistence: [evergreen]
  frond_division: [undivided]
  frond_outline: [lanceolate]
  stalk_scales: [dense]
  sori: [linear]
  habitat: [forest, rock]
  altitude: [colline, montane]
  soil_moisture: [damp, fresh]
  soil_reaction: [calcareous]
  light: [shade]
