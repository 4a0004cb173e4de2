id: 587
scientific_name: Pteridium aquilinum
author: (L.) Kuhn
synonyms: [Pteris aquilina]
common_names:
  de: Adlerfarn
  de_ch: Adlerfarn
  en: Bracken
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [60, 200]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile sind für Mensch und Vieh giftig und krebserregend, auch junge Wedel.
  en: >-
    All parts, young fronds included, are poisonous and carcinogenic to people and livestock.
key_features:
  - organ: habit
    de: Mannshohe, einzeln stehende Wedel in großen Herden
    en: Head-high, solitary fronds in large stands
  - organ: leaf
    de: Wedel dreieckig, dreifach gefiedert, Rand umgerollt
    en: Fronds triangular, thrice pinnate, margins rolled under
morphology:
  de: >-
    Die Wedel steigen einzeln aus einem tief liegenden, weit kriechenden Rhizom auf. Ihr langer,
    bleistiftdicker Stiel ist schuppenlos und trägt eine derbe, dreieckige, übergeneigte Spreite,
    die meist dreifach gefiedert ist. Die nur selten gebildeten Sori verlaufen als Linie unter
    dem umgerollten Rand. Im Herbst verfärbt sich das Laub rostbraun.
  en: >-
    The fronds rise singly from a deep, far-creeping rhizome. Their long, pencil-thick stalk has
    no scales and carries a tough, triangular, arching blade that is usually thrice pinnate. The
    sori, only rarely formed, run in a line beneath the rolled margin. In autumn the foliage turns
    rusty brown.
facts:
  de: >-
    Ein schräger Schnitt durch den Stielgrund zeigt Leitbündel in Form eines Doppeladlers. Der
    größte heimische Farn überwuchert vernachlässigte Weiden und Brandflächen; einzelne Klone
    sind viele Jahrhunderte alt.
  en: >-
    An oblique cut through the base of the stalk reveals vascular bundles shaped like a double-headed
    eagle. The largest native fern overruns neglected pastures and burnt ground; some clones are
    many centuries old.
traits:
  plant_group: [fern]
  growth_form: [upright]
  leaf_arrangement: [basal]
  leaf_persistence: [deciduous]
  frond_division: [thrice_pinnate, twice_pinnate]
  frond_outline: [triangular]
  stalk_scales: [sparse]
  sori: [marginal]
  habitat: [forest, forest_edge, heath]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [acidic]
  light: [half_shade, sun]
