- species: [Campanula cochleariifolia, Campanula rotundifolia]
  differences:
    - character:
        de: Untere Stängelblätter
        en: Lower stem leaves
      first:
        de: elliptisch, gezähnt
        en: elliptic, toothed
      second:
        de: schmal, meist ganzrandig
        en: narrow, mostly entire
    - character:
        de: Knospen
        en: Buds
      first:
        de: nickend
        en: nodding
      second:
        de: aufrecht
        en: erect
- species: [Campanula cochleariifolia, Campanula scheuchzeri]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: hellblau, 1–2 cm
        en: pale blue, 1–2 cm
      second:
        de: dunkelviolett, 1,5–2,5 cm
        en: dark violet, 1.5–2.5 cm
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: zahlreich, grob gezähnt
        en: numerous, coarsely toothed
      second:
        de: zur Blütezeit meist fehlend
        en: usually gone at flowering
- species: [Campanula patula, Campanula persicifolia]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: trichterig, tief gespalten, lila
        en: funnel-shaped, deeply cleft, lilac
      second:
        de: weitglockig, kurzzipflig, blau
        en: broadly bell-shaped, short-lobed, blue
- species: [Campanula patula, Campanula rotundifolia]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: aufrecht, bis zur Mitte gespalten
        en: upright, cleft halfway
      second:
        de: nickend, höchstens zum Drittel gespalten
        en: nodding, cleft a third at most
- species: [Campanula rapunculoides, Campanula trachelium]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: rund bis stumpfkantig
        en: round to bluntly angled
      second:
        de: scharfkantig
        en: sharply angled
    - character:
        de: Blüten
        en: Flowers
      first:
        de: einseitswendig nickend, Kelchzipfel zurückgebogen
        en: nodding to one side, sepals recurved
      second:
        de: allseitswendig, Kelchzipfel anliegend
        en: facing all ways, sepals appressed
- species: [Campanula rhomboidalis, Campanula scheuchzeri]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: eiförmig, gesägt
        en: ovate, serrate
      second:
        de: lineal-lanzettlich, fast ganzrandig
        en: linear-lanceolate, almost entire
- species: [Campanula rotundifolia, Campanula scheuchzeri]
  differences:
    - character:
        de: Knospen
        en: Buds
      first:
        de: aufrecht, meist zahlreich
        en: erect, usually many
      second:
        de: nickend, eine bis wenige
        en: nodding, one to few
    - character:
        de: Stängelgrund
        en: Stem base
      first:
        de: ringsum feinflaumig
        en: finely downy all round
      second:
        de: kahl oder auf Kanten behaart
        en: hairless or hairy on angles
- species: [Jasione montana, Scabiosa columbaria]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: wechselständig, ungeteilt, wellig
        en: alternate, undivided, wavy
      second:
        de: gegenständig, fiederteilig
        en: opposite, deeply lobed
- species: [Phyteuma betonicifolium, Phyteuma orbiculare]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: walzlich, Knospen fast gerade
        en: cylindrical, buds almost straight
      second:
        de: kugelig, Knospen stark gekrümmt
        en: globular, buds strongly curved
- species: [Phyteuma betonicifolium, Phyteuma spicatum]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: mindestens dreimal so lang wie breit
        en: at least three times their width
      second:
        de: kaum länger als breit
        en: little longer than wide
    - character:
        de: Blüten
        en: Flowers
      first:
        de: blauviolett
        en: violet-blue
      second:
        de: meist gelblich weiß
        en: usually creamy white
- species: [Phyteuma hemisphaericum, Phyteuma orbiculare]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: grasartig, ganzrandig
        en: grass-like, entire
      second:
        de: eilanzettlich, gekerbt
        en: ovate-lanceolate, crenate
    - character:
        de: Boden
        en: Soil
      first:
        de: sauer
        en: acid
      second:
        de: kalkreich
        en: lime-rich
