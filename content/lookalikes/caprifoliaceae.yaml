- species: [Knautia arvensis, Knautia dipsacifolia]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: meist fiederteilig, graugrün
        en: usually deeply lobed, grey-green
      second:
        de: ungeteilt, frischgrün
        en: undivided, fresh green
- species: [Knautia arvensis, Scabiosa columbaria]
  differences:
    - character:
        de: Kronzipfel
        en: Corolla lobes
      first:
        de: vier
        en: four
      second:
        de: fünf
        en: five
    - character:
        de: Köpfchen
        en: Head
      first:
        de: ohne Spreublätter, Borsten hell
        en: no scales, bristles pale
      second:
        de: mit Spreublättern, Borsten schwarz
        en: with scales, bristles black
- species: [Knautia dipsacifolia, Succisa pratensis]
  differences:
    - character:
        de: Köpfchen
        en: Head
      first:
        de: flach, ohne Spreublätter
        en: flat, without scales
      second:
        de: halbkugelig, mit Spreublättern
        en: domed, with scales
- species: [Lonicera alpigena, Lonicera xylosteum]
  differences:
    - character:
        de: Beerenpaar
        en: Berry pair
      first:
        de: verschmolzen, lang gestielt
        en: fused, long-stalked
      second:
        de: getrennt, kurz gestielt
        en: separate, short-stalked
    - character:
        de: Blatt
        en: Leaf
      first:
        de: groß, glänzend, lang zugespitzt
        en: large, glossy, long-pointed
      second:
        de: kleiner, matt, weichhaarig
        en: smaller, matt, softly hairy
- species: [Lonicera caerulea, Lonicera nigra]
  differences:
    - character:
        de: Frucht
        en: Fruit
      first:
        de: eine bereifte Doppelbeere, kurz gestielt
        en: one bloomed double berry, short-stalked
      second:
        de: zwei schwarze Beeren, lang gestielt
        en: two black berries, long-stalked
- species: [Lonicera nigra, Lonicera xylosteum]
  differences:
    - character:
        de: Beeren
        en: Berries
      first:
        de: schwarz, lang gestielt
        en: black, long-stalked
      second:
        de: rot, kurz gestielt
        en: red, short-stalked
    - character:
        de: Blatt
        en: Leaf
      first:
        de: verkahlend
        en: becoming hairless
      second:
        de: beidseits weichhaarig
        en: softly hairy on both sides
- species: [Scabiosa columbaria, Succisa pratensis]
  differences:
    - character:
        de: Randblüten
        en: Outer flowers
      first:
        de: vergrößert, fünfzipflig
        en: enlarged, five-lobed
      second:
        de: nicht vergrößert, vierzipflig
        en: not enlarged, four-lobed
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: fiederteilig
        en: deeply lobed
      second:
        de: ungeteilt
        en: undivided
- species: [Valeriana dioica, Valeriana officinalis]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: ungeteilt
        en: undivided
      second:
        de: gefiedert
        en: pinnate
    - character:
        de: Höhe
        en: Height
      first:
        de: 10–30 cm
        en: 10–30 cm
      second:
        de: 60–160 cm
        en: 60–160 cm
- species: [Valeriana montana, Valeriana tripteris]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: ungeteilt
        en: undivided
      second:
        de: dreiteilig
        en: three-parted
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: fast ganzrandig, glänzend
        en: almost entire, glossy
      second:
        de: herzförmig, gezähnt, matt
        en: heart-shaped, toothed, matt
