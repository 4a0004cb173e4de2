- species: [Abies alba, Picea abies]
  differences:
    - character:
        de: Nadel
        en: Needle
      first:
        de: flach, stumpf, unterseits weiß gestreift
        en: flat, blunt, white-striped beneath
      second:
        de: vierkantig, stechend, allseits grün
        en: four-angled, prickly, green all round
    - character:
        de: Zapfen
        en: Cone
      first:
        de: aufrecht, am Baum zerfallend
        en: upright, breaking up on the tree
      second:
        de: hängend, ganz abfallend
        en: hanging, falling whole
- species: [Larix decidua, Pinus cembra]
  differences:
    - character:
        de: Nadeln
        en: Needles
      first:
        de: zu 20–40, weich, sommergrün
        en: 20–40 together, soft, deciduous
      second:
        de: zu fünft, steif, immergrün
        en: in fives, stiff, evergreen
- species: [Pinus cembra, Pinus mugo subsp. uncinata]
  differences:
    - character:
        de: Nadeln
        en: Needles
      first:
        de: zu fünft
        en: in fives
      second:
        de: zu zweit
        en: in pairs
- species: [Pinus mugo subsp. mugo, Pinus mugo subsp. uncinata]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: niederliegender, vielstämmiger Strauch
        en: prostrate, many-stemmed shrub
      second:
        de: aufrechter Baum
        en: upright tree
    - character:
        de: Zapfen
        en: Cone
      first:
        de: symmetrisch, ohne Haken
        en: symmetrical, without hooks
      second:
        de: schief, mit hakigen Schilden
        en: lopsided, with hooked scales
- species: [Pinus mugo subsp. mugo, Pinus sylvestris]
  differences:
    - character:
        de: Nadeln
        en: Needles
      first:
        de: dunkelgrün, kaum gedreht
        en: dark green, scarcely twisted
      second:
        de: blaugrün, gedreht
        en: blue-green, twisted
    - character:
        de: Wuchs
        en: Habit
      first:
        de: Strauch mit dunkler Rinde
        en: shrub with dark bark
      second:
        de: Baum, oben mit fuchsroter Rinde
        en: tree, with fox-red bark above
- species: [Pinus sylvestris, Pinus cembra]
  differences:
    - character:
        de: Nadeln
        en: Needles
      first:
        de: zu zweit
        en: in pairs
      second:
        de: zu fünft
        en: in fives
- species: [Pinus sylvestris, Pinus mugo subsp. uncinata]
  differences:
    - character:
        de: Oberer Stamm
        en: Upper trunk
      first:
        de: fuchsrot
        en: fox-red
      second:
        de: grauschwarz
        en: grey-black
    - character:
        de: Zapfen
        en: Cone
      first:
        de: gestielt, matt
        en: stalked, dull
      second:
        de: fast sitzend, glänzend, mit Haken
        en: almost stalkless, glossy, hooked
- species: [Pseudotsuga menziesii, Abies alba]
  differences:
    - character:
        de: Knospen
        en: Buds
      first:
        de: lang, spitz, rotbraun
        en: long, pointed, red-brown
      second:
        de: kurz, stumpf eiförmig
        en: short, bluntly ovoid
    - character:
        de: Nadel
        en: Needle
      first:
        de: nicht ausgerandet, nach Orange duftend
        en: not notched, orange-scented
      second:
        de: ausgerandet, mit Haftscheibe
        en: notched, with a sucker-like base
- species: [Pseudotsuga menziesii, Picea abies]
  differences:
    - character:
        de: Zapfen
        en: Cone
      first:
        de: mit dreispitzigen Deckschuppen
        en: with three-pronged bracts
      second:
        de: ohne sichtbare Deckschuppen
        en: without visible bracts
    - character:
        de: Nadel
        en: Needle
      first:
        de: flach, weich
        en: flat, soft
      second:
        de: vierkantig, stechend
        en: four-angled, prickly
