- species: [Bartsia alpina, Ajuga pyramidalis]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: dunkelviolett, mit langer Oberlippe
        en: dark violet, with long upper lip
      second:
        de: hellblau, fast ohne Oberlippe
        en: pale blue, almost without upper lip
    - character:
        de: Grundrosette
        en: Basal rosette
      first:
        de: fehlend
        en: absent
      second:
        de: groß
        en: large
- species: [Euphrasia minima, Euphrasia rostkoviana]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: 4–6 mm, meist gelb
        en: 4–6 mm, usually yellow
      second:
        de: 8–14 mm, weiß mit gelbem Fleck
        en: 8–14 mm, white with yellow blotch
    - character:
        de: Drüsenhaare
        en: Glandular hairs
      first:
        de: meist fehlend
        en: usually absent
      second:
        de: lang, an Tragblättern und Kelch
        en: long, on bracts and calyx
- species: [Melampyrum pratense, Melampyrum sylvaticum]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: 12–20 mm, blassgelb, fast geschlossen
        en: 12–20 mm, pale yellow, almost closed
      second:
        de: 6–10 mm, dottergelb, offen
        en: 6–10 mm, yolk-yellow, open
    - character:
        de: Obere Tragblätter
        en: Upper bracts
      first:
        de: am Grund lang gezähnt
        en: long-toothed at the base
      second:
        de: meist ganzrandig
        en: usually entire
- species: [Odontites vulgaris, Euphrasia rostkoviana]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: trüb rosa, flaumig
        en: dull pink, downy
      second:
        de: weiß, geadert, mit gelbem Fleck
        en: white, veined, with a yellow blotch
    - character:
        de: Blatt
        en: Leaf
      first:
        de: schmal lanzettlich
        en: narrowly lanceolate
      second:
        de: kurz eiförmig
        en: shortly ovate
- species: [Pedicularis foliosa, Pedicularis tuberosa]
  differences:
    - character:
        de: Oberlippe
        en: Upper lip
      first:
        de: stumpf, zottig
        en: blunt, shaggy
      second:
        de: lang geschnäbelt, kahl
        en: long-beaked, hairless
    - character:
        de: Tragblätter
        en: Bracts
      first:
        de: viel länger als die Blüten
        en: much longer than the flowers
      second:
        de: kürzer als die Blüten
        en: shorter than the flowers
- species: [Pedicularis verticillata, Pedicularis tuberosa]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: purpurrot, ohne Schnabel
        en: purplish red, beakless
      second:
        de: blassgelb, geschnäbelt
        en: pale yellow, beaked
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: quirlig
        en: whorled
      second:
        de: wechselständig
        en: alternate
- species: [Rhinanthus alectorolophus, Rhinanthus minor]
  differences:
    - character:
        de: Kelch
        en: Calyx
      first:
        de: zottig behaart
        en: shaggy
      second:
        de: kahl
        en: hairless
    - character:
        de: Kronröhre
        en: Corolla tube
      first:
        de: aufwärts gebogen
        en: curved upwards
      second:
        de: gerade
        en: straight
