scientific_name: Dactylis
family: Poaceae
common_names:
  de: Knäuelgräser
  en: Cock's-foots
intro:
  de: >-
    Kräftige Horstgräser mit wenigen, nah verwandten Sippen in Wiesen und Laubwäldern. Als Futtergras
    ist die häufigste weltweit verschleppt worden. Die platten Triebe machen die Gattung auch
    ohne Blüten kenntlich.
  en: >-
    Robust tussock grasses with a few closely related forms in meadows and broadleaved woods.
    The commonest has been carried worldwide as fodder. Flat shoots make the genus recognisable
    even without flowers.
features:
  - organ: flower
    de: Mehrblütige Ährchen in einseitigen Knäueln
    en: Several-flowered spikelets in one-sided clumps
  - organ: stem
    de: Triebe zusammengedrückt, Scheiden gekielt
    en: Shoots compressed, sheaths keeled
