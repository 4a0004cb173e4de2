scientific_name: Phyllitis
family: Aspleniaceae
common_names:
  de: Hirschzunge
  en: Hart's-tongues
intro:
  de: >-
    Farne mit ungeteilten Wedeln, die schattige, luftfeuchte Kalkstandorte bewohnen. Da sie mit
    Streifenfarnen Bastarde bilden und stammesgeschichtlich mitten unter ihnen stehen, werden
    sie heute meist zu Asplenium gestellt.
  en: >-
    Ferns with undivided fronds that inhabit shady, humid limestone sites. Because they hybridise
    with spleenworts and are nested among them in evolutionary terms, they are now usually placed
    in Asplenium.
features:
  - organ: leaf
    de: Wedel ganzrandig, zungenförmig
    en: Fronds entire, strap-shaped
  - organ: fruit
    de: Lange Sori, paarweise zusammenfließend
    en: Long sori merging in pairs
