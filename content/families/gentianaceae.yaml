scientific_name: Gentianaceae
synonyms: []
common_names:
  de: Enziangewächse
  en: Gentian family
intro:
  de: >-
    Die weltweit verbreitete Familie ist bei uns vor allem in Bergrasen, Magerweiden und Flachmooren
    zu finden. Starke Bitterstoffe schützen die Pflanzen vor Weidetieren, gegen Düngung sind sie
    dagegen empfindlich; viele stehen unter Schutz. Die Blüten schließen sich oft bei Kälte oder
    Erschütterung. Der früher hierher gezählte Fieberklee bildet heute eine eigene Familie.
  en: >-
    In our area this worldwide family is found chiefly in mountain turf, unimproved pastures and
    fens. Intensely bitter compounds protect the plants from grazing animals, but they are sensitive
    to fertiliser, and many are protected by law. The flowers often close in the cold or when
    shaken. Bogbean, formerly included here, now has a family of its own.
features:
  - organ: leaf
    de: Blätter gegenständig, ganzrandig, kahl, meist sitzend
    en: Leaves opposite, entire, hairless, usually sessile
  - organ: flower
    de: Blüten radiär, verwachsen, in der Knospe gedreht
    en: Flowers radial, fused, twisted in bud
  - organ: flower
    de: Staubblätter so viele wie Kronzipfel, zwischen diesen stehend
    en: Stamens as many as the corolla lobes, set between them
  - organ: fruit
    de: Oberständige, zweiklappige Kapsel mit vielen Samen
    en: Superior, two-valved capsule with many seeds
