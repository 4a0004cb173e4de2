- species: [Dryopteris carthusiana, Dryopteris dilatata]
  differences:
    - character:
        de: Spreuschuppen
        en: Scales
      first:
        de: einfarbig hellbraun
        en: uniformly pale brown
      second:
        de: mit dunklem Mittelstreifen
        en: with a dark central stripe
    - character:
        de: Wedel
        en: Frond
      first:
        de: schmal, hellgrün, aufrecht
        en: narrow, light green, upright
      second:
        de: breit, dunkelgrün, überhängend
        en: broad, dark green, arching
- species: [Dryopteris carthusiana, Dryopteris filix-mas]
  differences:
    - character:
        de: Blattzähne
        en: Leaf teeth
      first:
        de: stachelspitzig
        en: bristle-tipped
      second:
        de: ohne Stachelspitze
        en: without bristle tips
    - character:
        de: Stiel
        en: Stalk
      first:
        de: lang, spärlich beschuppt
        en: long, sparsely scaly
      second:
        de: kurz, dicht beschuppt
        en: short, densely scaly
- species: [Dryopteris dilatata, Dryopteris filix-mas]
  differences:
    - character:
        de: Spreite
        en: Blade
      first:
        de: dreieckig, dreifach gefiedert
        en: triangular, thrice pinnate
      second:
        de: lanzettlich, höchstens doppelt gefiedert
        en: lanceolate, at most twice pinnate
    - character:
        de: Spreuschuppen
        en: Scales
      first:
        de: mit dunklem Mittelstreifen
        en: with a dark central stripe
      second:
        de: einfarbig hellbraun
        en: uniformly pale brown
- species: [Dryopteris filix-mas, Athyrium filix-femina]
  is_dangerous: true
  differences:
    - character:
        de: Sori
        en: Sori
      first:
        de: rund, Schleier nierenförmig
        en: round, indusium kidney-shaped
      second:
        de: länglich bis kommaförmig
        en: oblong to comma-shaped
    - character:
        de: Leitbündel im Stiel
        en: Bundles in stalk
      first:
        de: fünf bis acht, rund
        en: five to eight, round
      second:
        de: zwei, bandförmig
        en: two, strap-shaped
