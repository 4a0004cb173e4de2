scientific_name: Succisa
family: Caprifoliaceae
common_names:
  de: Teufelsabbiss
  en: Devil's-bit scabiouses
intro:
  de: >-
    Von den drei Arten der Gattung ist nur eine in Europa weit verbreitet, eine Spätblüherin wechselfeuchter
    Magerwiesen. Das lateinische succisus, unten abgeschnitten, beschreibt den kurzen, stumpf
    endenden Wurzelstock.
  en: >-
    Of the three species in the genus only one is widespread in Europe, a late flowerer of poor,
    seasonally wet meadows. Latin succisus, cut off below, describes the short, abruptly ending
    rootstock.
features:
  - organ: flower
    de: Kugelige Köpfchen aus gleich großen, vierzipfligen Blüten
    en: Globular heads of equal, four-lobed flowers
  - organ: leaf
    de: Alle Blätter ungeteilt
    en: All leaves undivided
  - organ: flower
    de: Köpfchen mit krautigen Spreublättern
    en: Heads with leafy receptacle scales
