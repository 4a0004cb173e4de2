scientific_name: Rubus
family: Rosaceae
common_names:
  de: Brombeere und Himbeere
  en: Brambles and raspberries
intro:
  de: >-
    Die meist stacheligen Scheinsträucher bilden Triebe, die im zweiten Jahr blühen und danach
    absterben. Zum Bestimmen braucht man neben dem Blütenstand immer ein Stück des diesjährigen
    Schösslings mit Blatt.
  en: >-
    These mostly prickly plants make canes that flower in their second year and then die. To identify
    one you always need a piece of the current year's cane with a leaf, as well as the inflorescence.
features:
  - organ: fruit
    de: Sammelfrucht aus saftigen Steinfrüchtchen
    en: Aggregate of juicy drupelets
  - organ: flower
    de: Blüten ohne Außenkelch, Blütenboden gewölbt
    en: Flowers without an epicalyx, receptacle domed
  - organ: leaf
    de: Blätter drei- bis siebenzählig, oft bestachelt
    en: Leaves with three to seven leaflets, often prickly
