scientific_name: Larix
family: Pinaceae
common_names:
  de: Lärchen
  en: Larches
intro:
  de: >-
    Die rund zehn sommergrünen Arten ertragen extreme Kälte und bilden in Sibirien die nördlichsten
    Wälder der Erde. Neben der heimischen Art wird die Japanische Lärche mit rötlichen Zweigen
    und umgerollten Zapfenschuppen forstlich angebaut.
  en: >-
    The ten or so deciduous species endure extreme cold and form the world's northernmost forests
    in Siberia. Besides the native species, foresters plant Japanese Larch, which has reddish
    twigs and rolled-back cone scales.
features:
  - organ: leaf
    de: Weiche Nadeln in Büscheln, im Herbst abfallend
    en: Soft needles in tufts, shed in autumn
  - organ: stem
    de: Zweige mit knopfartigen Kurztrieben
    en: Twigs with knob-like short shoots
