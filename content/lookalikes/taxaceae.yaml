- species: [Taxus baccata, Abies alba]
  is_dangerous: true
  differences:
    - character:
        de: Nadelunterseite
        en: Needle underside
      first:
        de: mattgrün, ohne weiße Streifen
        en: dull green, without white stripes
      second:
        de: mit zwei weißen Streifen
        en: with two white stripes
    - character:
        de: Nadelspitze
        en: Needle tip
      first:
        de: zugespitzt
        en: pointed
      second:
        de: stumpf oder ausgerandet
        en: blunt or notched
- species: [Taxus baccata, Picea abies]
  is_dangerous: true
  differences:
    - character:
        de: Nadel
        en: Needle
      first:
        de: flach, weich, ohne Harzduft
        en: flat, soft, without resin scent
      second:
        de: vierkantig, steif, harzig duftend
        en: four-angled, stiff, resin-scented
    - character:
        de: Nadelstiel
        en: Needle stalk
      first:
        de: grün, am Zweig herablaufend
        en: green, running down the twig
      second:
        de: braun, holzig
        en: brown, woody
