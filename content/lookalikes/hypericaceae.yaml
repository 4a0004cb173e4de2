- species: [Hypericum perforatum, Hypericum maculatum]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: markig, mit zwei Leisten
        en: solid, with two lines
      second:
        de: hohl, mit vier Kanten
        en: hollow, with four ridges
    - character:
        de: Kelchblätter
        en: Sepals
      first:
        de: schmal, spitz
        en: narrow, pointed
      second:
        de: breit, stumpf
        en: broad, blunt
- species: [Hypericum tetrapterum, Hypericum maculatum]
  differences:
    - character:
        de: Stängelkanten
        en: Stem angles
      first:
        de: geflügelt
        en: winged
      second:
        de: ungeflügelt
        en: unwinged
    - character:
        de: Blüte
        en: Flower
      first:
        de: 10–15 mm, Kelchblätter spitz
        en: 10–15 mm, sepals pointed
      second:
        de: 20–25 mm, Kelchblätter stumpf
        en: 20–25 mm, sepals blunt
- species: [Hypericum tetrapterum, Hypericum perforatum]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: hohl, vierflügelig
        en: hollow, four-winged
      second:
        de: markig, mit zwei Leisten
        en: solid, with two lines
