scientific_name: Blechnaceae
synonyms: []
common_names:
  de: Rippenfarngewächse
  en: Hard-fern family
intro:
  de: >-
    Die rund 250 Arten leben überwiegend in den Tropen und auf der Südhalbkugel, einige bilden
    kurze Stämme. Junge Wedel sind oft rötlich gefärbt. In Mitteleuropa ist nur eine Art heimisch,
    bei der Ernährung und Sporenbildung auf zwei verschiedene Wedeltypen verteilt sind.
  en: >-
    The roughly 250 species live mainly in the tropics and the southern hemisphere, and some form
    short trunks. Young fronds are often tinged red. Only one species is native to Central Europe,
    and it divides photosynthesis and spore production between two different types of frond.
features:
  - organ: fruit
    de: Zwei lange Sori beidseits der Fiedermittelrippe
    en: Two long sori flanking the midrib of each pinna
  - organ: habit
    de: Aufrechte Sporenwedel inmitten liegender Laubwedel
    en: Upright fertile fronds amid spreading sterile ones
  - organ: leaf
    de: Wedel ledrig, kammartig einfach geteilt
    en: Fronds leathery, once divided like a comb
