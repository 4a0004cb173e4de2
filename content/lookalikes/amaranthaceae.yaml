- species: [Amaranthus retroflexus, Chenopodium album]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: stechend, trockenhäutig
        en: prickly, papery
      second:
        de: weich, mehlig
        en: soft, mealy
    - character:
        de: Stängel
        en: Stem
      first:
        de: flaumig behaart
        en: downy
      second:
        de: kahl, gestreift
        en: hairless, striped
- species: [Atriplex patula, Chenopodium album]
  differences:
    - character:
        de: Frucht
        en: Fruit
      first:
        de: zwischen zwei rautenförmigen Vorblättern
        en: between two diamond-shaped bracteoles
      second:
        de: in fünfteiliger Blütenhülle
        en: in a five-parted perianth
    - character:
        de: Untere Äste
        en: Lower branches
      first:
        de: gegenständig, waagrecht spreizend
        en: opposite, spreading horizontally
      second:
        de: meist wechselständig, aufstrebend
        en: mostly alternate, ascending
- species: [Chenopodium album, Chenopodium polyspermum]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: gezähnt, weiß bemehlt
        en: toothed, white-mealy
      second:
        de: ganzrandig, unbemehlt
        en: entire, not mealy
    - character:
        de: Frucht
        en: Fruit
      first:
        de: von der Hülle bedeckt
        en: covered by the perianth
      second:
        de: offen sichtbar
        en: openly visible
- species: [Chenopodium album, Solanum nigrum]
  is_dangerous: true
  differences:
    - character:
        de: Junge Blätter
        en: Young leaves
      first:
        de: weiß bemehlt
        en: white-mealy
      second:
        de: dunkelgrün, unbemehlt
        en: dark green, not mealy
    - character:
        de: Blüten
        en: Flowers
      first:
        de: winzige grüne Knäuel
        en: tiny green clusters
      second:
        de: weiße Sterne mit gelbem Kegel
        en: white stars with a yellow cone
- species: [Chenopodium bonus-henricus, Arum maculatum]
  is_dangerous: true
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: matt, unterseits mehlig
        en: dull, mealy beneath
      second:
        de: glänzend, glatt, mit Randnerv
        en: glossy, smooth, with marginal vein
    - character:
        de: Stängel
        en: Stem
      first:
        de: beblättert
        en: leafy
      second:
        de: Blätter alle grundständig
        en: leaves all basal
