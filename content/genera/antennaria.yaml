scientific_name: Antennaria
family: Asteraceae
common_names:
  de: Katzenpfötchen
  en: Everlastings
intro:
  de: >-
    Niedrige, filzige Stauden magerer Rasen, die ihre größte Vielfalt in Nordamerika erreichen.
    Bei uns wachsen zwei Arten. Männliche und weibliche Köpfchen stehen auf getrennten Pflanzen
    und behalten getrocknet ihre Form.
  en: >-
    Low, felted perennials of poor turf that reach their greatest diversity in North America.
    Two species grow here. Male and female heads are on separate plants and keep their shape when
    dry.
features:
  - organ: flower
    de: Zweihäusig, Köpfchen doldig gedrängt
    en: Dioecious, heads in a tight cluster
  - organ: flower
    de: Hüllblätter trockenhäutig, weiß, rosa oder braun
    en: Bracts papery, white, pink or brown
  - organ: leaf
    de: Blätter ganzrandig und filzig, in Rosetten
    en: Leaves entire and felted, in rosettes
