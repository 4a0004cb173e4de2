scientific_name: Linaria
family: Plantaginaceae
common_names:
  de: Leinkräuter
  en: Toadflaxes
intro:
  de: >-
    Die rund 150 Arten sind vor allem mediterran verbreitet und besiedeln offene Böden. Ihre Blüten
    gleichen gespornten Löwenmäulchen: Drückt man sie seitlich zusammen, klappt der Rachen auf.
    Der Nektar sammelt sich im Sporn.
  en: >-
    The 150 or so species are chiefly Mediterranean and colonise open ground. Their flowers are
    like spurred snapdragons: squeeze one from the sides and its jaws open. The nectar collects
    in the spur.
features:
  - organ: flower
    de: Blüten gespornt, Schlund durch einen Gaumen verschlossen
    en: Flowers spurred, the throat closed by a palate
  - organ: leaf
    de: Blätter schmal, sitzend, ganzrandig; Blüten in endständigen Trauben
    en: Leaves narrow, sessile, entire; flowers in terminal racemes
