- species: [Juncus acutiflorus, Juncus articulatus]
  differences:
    - character:
        de: Perigonblätter
        en: Tepals
      first:
        de: innere länger, grannenspitzig
        en: inner longer, awn-tipped
      second:
        de: alle gleich lang
        en: all equally long
    - character:
        de: Kapsel
        en: Capsule
      first:
        de: allmählich lang geschnäbelt
        en: tapering to a long beak
      second:
        de: plötzlich kurz bespitzt
        en: abruptly short-pointed
- species: [Juncus alpinoarticulatus, Juncus articulatus]
  differences:
    - character:
        de: Perigonblätter
        en: Tepals
      first:
        de: stumpf
        en: blunt
      second:
        de: spitz
        en: pointed
    - character:
        de: Spirrenäste
        en: Branches
      first:
        de: aufrecht
        en: upright
      second:
        de: spreizend
        en: spreading
- species: [Juncus bufonius, Juncus tenuis]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: einjährig, Stängel beblättert und gabelig
        en: annual, stem leafy and forked
      second:
        de: ausdauernd, nur am Grund beblättert
        en: perennial, leafy only at the base
    - character:
        de: Öhrchen
        en: Auricles
      first:
        de: fehlend
        en: absent
      second:
        de: lang, weißhäutig
        en: long, whitish
- species: [Juncus conglomeratus, Juncus effusus]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: matt, gerippt
        en: dull, ridged
      second:
        de: glänzend, glatt
        en: glossy, smooth
    - character:
        de: Hüllblattscheide
        en: Bract base
      first:
        de: aufgeblasen
        en: inflated
      second:
        de: eng
        en: narrow
- species: [Juncus conglomeratus, Juncus inflexus]
  differences:
    - character:
        de: Mark
        en: Pith
      first:
        de: zusammenhängend
        en: continuous
      second:
        de: gekammert
        en: interrupted
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: dichtes Knäuel
        en: a dense ball
      second:
        de: locker
        en: loose
- species: [Juncus effusus, Juncus inflexus]
  differences:
    - character:
        de: Mark
        en: Pith
      first:
        de: zusammenhängend
        en: continuous
      second:
        de: gekammert
        en: interrupted
    - character:
        de: Stängel
        en: Stem
      first:
        de: grasgrün, glatt
        en: grass-green, smooth
      second:
        de: blaugrün, gerippt
        en: blue-green, ridged
- species: [Luzula campestris, Carex caryophyllea]
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: lang weiß bewimpert
        en: with long white hairs
      second:
        de: kahl
        en: hairless
- species: [Luzula campestris, Luzula pilosa]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: in Köpfchen
        en: in heads
      second:
        de: einzeln, lang gestielt
        en: single, long-stalked
- species: [Luzula lutea, Luzula luzuloides]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: gelb
        en: yellow
      second:
        de: weißlich oder rötlich
        en: whitish or reddish
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: fast kahl
        en: almost hairless
      second:
        de: lang bewimpert
        en: with long hairs
- species: [Luzula luzuloides, Luzula sylvatica]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: weißlich
        en: whitish
      second:
        de: braun
        en: brown
    - character:
        de: Blattbreite
        en: Leaf width
      first:
        de: 3–5 mm
        en: 3–5 mm
      second:
        de: 6–15 mm
        en: 6–15 mm
- species: [Luzula pilosa, Luzula sylvatica]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: einzeln
        en: single
      second:
        de: zu drei bis vier
        en: in threes or fours
    - character:
        de: Höhe
        en: Height
      first:
        de: 15–35 cm
        en: 15–35 cm
      second:
        de: 30–90 cm
        en: 30–90 cm
