- species: [Cephalanthera damasonium, Epipactis helleborine]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: cremeweiß, aufrecht, fast geschlossen
        en: creamy white, upright, almost closed
      second:
        de: grünlich rosa, nickend, offen
        en: greenish pink, nodding, open
- species: [Coeloglossum viride, Listera ovata]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: drei bis fünf, wechselständig
        en: three to five, alternate
      second:
        de: zwei, fast gegenständig
        en: two, almost opposite
- species: [Cypripedium calceolus, Epipactis helleborine]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: ein bis zwei, mit gelbem Schuh
        en: one or two, with yellow pouch
      second:
        de: viele, klein, grünlich
        en: many, small, greenish
- species: [Dactylorhiza maculata, Dactylorhiza majalis]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: markig, schlank
        en: solid, slender
      second:
        de: hohl, dick
        en: hollow, thick
    - character:
        de: Blüten
        en: Flowers
      first:
        de: helllila, Tragblätter kurz
        en: pale lilac, bracts short
      second:
        de: purpurrot, Tragblätter lang
        en: magenta, bracts long
- species: [Dactylorhiza maculata, Gymnadenia conopsea]
  differences:
    - character:
        de: Sporn
        en: Spur
      first:
        de: kurz, walzlich
        en: short, cylindrical
      second:
        de: sehr lang, fadenförmig
        en: very long, thread-like
    - character:
        de: Lippe, Blätter
        en: Lip, leaves
      first:
        de: gefleckt
        en: spotted
      second:
        de: ungefleckt
        en: unspotted
- species: [Dactylorhiza maculata, Orchis mascula]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: am Stängel verteilt
        en: spaced along the stem
      second:
        de: in grundständiger Rosette
        en: in a basal rosette
    - character:
        de: Sporn
        en: Spur
      first:
        de: abwärts
        en: downwards
      second:
        de: waagrecht bis aufwärts
        en: horizontal to upwards
- species: [Dactylorhiza majalis, Orchis mascula]
  differences:
    - character:
        de: Tragblätter
        en: Bracts
      first:
        de: krautig, länger als die Blüten
        en: leafy, longer than the flowers
      second:
        de: häutig, etwa fruchtknotenlang
        en: membranous, about equalling the ovary
    - character:
        de: Sporn
        en: Spur
      first:
        de: abwärts
        en: downwards
      second:
        de: waagrecht bis aufwärts
        en: horizontal to upwards
- species: [Epipactis helleborine, Listera ovata]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: mehrere, wechselständig
        en: several, alternate
      second:
        de: zwei, fast gegenständig
        en: two, almost opposite
    - character:
        de: Lippe
        en: Lip
      first:
        de: kurz, mit Nektarnapf
        en: short, with a nectar cup
      second:
        de: lang, zweispaltig
        en: long, forked
- species: [Gymnadenia conopsea, Orchis mascula]
  differences:
    - character:
        de: Sporn
        en: Spur
      first:
        de: fadenförmig, abwärts gebogen
        en: thread-like, curved down
      second:
        de: dick, waagrecht bis aufwärts
        en: stout, horizontal to upwards
    - character:
        de: Lippe
        en: Lip
      first:
        de: ungezeichnet
        en: unmarked
      second:
        de: in der Mitte punktiert
        en: dotted in the centre
- species: [Gymnadenia conopsea, Traunsteinera globosa]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: lang walzlich
        en: long-cylindrical
      second:
        de: kugelig
        en: globular
- species: [Neottia nidus-avis, Orobanche alba]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: sechs freie Perigonblätter
        en: six free tepals
      second:
        de: verwachsene, zweilippige Kronröhre
        en: fused, two-lipped corolla tube
    - character:
        de: Standort
        en: Habitat
      first:
        de: schattiger Wald
        en: shady woodland
      second:
        de: Trockenrasen, auf Thymian
        en: dry grassland, on thyme
- species: [Nigritella rhellicani aggr., Orchis ustulata]
  differences:
    - character:
        de: Lippe
        en: Lip
      first:
        de: dunkel, ungeteilt, nach oben
        en: dark, undivided, pointing up
      second:
        de: weiß, punktiert, gelappt, nach unten
        en: white, dotted, lobed, pointing down
- species: [Nigritella rhellicani aggr., Traunsteinera globosa]
  differences:
    - character:
        de: Blütenkopf
        en: Flower head
      first:
        de: schwarzrot
        en: blackish red
      second:
        de: rosa
        en: pink
    - character:
        de: Blätter
        en: Leaves
      first:
        de: grasartig
        en: grass-like
      second:
        de: länglich lanzettlich
        en: oblong-lanceolate
