scientific_name: Agrostis
family: Poaceae
common_names:
  de: Straußgräser
  en: Bents
intro:
  de: >-
    Meist ausdauernde, feinhalmige Gräser mit zarten Rispen, die in Wiesen, an Ufern und bis in
    alpine Rasen wachsen. Die Arten trennt man nach Ausläufern, Länge des Blatthäutchens und Haltung
    der Rispe nach der Blüte.
  en: >-
    Mostly perennial, fine-stemmed grasses with delicate panicles, growing in meadows, on banks
    and up into alpine turf. The species are separated by their runners, the length of the ligule
    and the posture of the panicle after flowering.
features:
  - organ: flower
    de: Ährchen winzig und einblütig, in feinästiger Rispe
    en: Spikelets tiny and one-flowered, in a finely branched panicle
  - organ: flower
    de: Hüllspelzen länger als die Blüte, kein langer Haarkranz
    en: Glumes longer than the floret, no ring of long hairs
