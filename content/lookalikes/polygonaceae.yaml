- species: [Fallopia convolvulus, Convolvulus arvensis]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: winzig, grünlich
        en: tiny, greenish
      second:
        de: große, weiß-rosa Trichter
        en: large white or pink funnels
    - character:
        de: Nebenblattscheide
        en: Stipular sheath
      first:
        de: vorhanden
        en: present
      second:
        de: fehlt
        en: absent
- species: [Oxyria digyna, Rumex scutatus]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: nierenförmig, grün, grundständig
        en: kidney-shaped, green, basal
      second:
        de: spießförmig, blaugrün, am Stängel
        en: spear-shaped, blue-green, on the stem
    - character:
        de: Hüllblätter
        en: Tepals
      first:
        de: vier
        en: four
      second:
        de: sechs
        en: six
- species: [Persicaria amphibia, Polygonum persicaria]
  differences:
    - character:
        de: Blattgrund
        en: Leaf base
      first:
        de: abgerundet bis herzförmig
        en: rounded to heart-shaped
      second:
        de: keilig verschmälert
        en: tapering
    - character:
        de: Wuchs
        en: Habit
      first:
        de: ausdauernd, mit Rhizom
        en: perennial, with a rhizome
      second:
        de: einjährig
        en: annual
- species: [Persicaria hydropiper, Persicaria lapathifolia]
  differences:
    - character:
        de: Scheinähre
        en: Spike
      first:
        de: dünn, locker, nickend
        en: thin, loose, nodding
      second:
        de: dick, dicht
        en: thick, dense
    - character:
        de: Blatt
        en: Leaf
      first:
        de: meist ungefleckt
        en: usually unblotched
      second:
        de: oft mit dunklem Fleck
        en: often with a dark blotch
- species: [Persicaria hydropiper, Polygonum persicaria]
  differences:
    - character:
        de: Scheinähre
        en: Spike
      first:
        de: dünn, locker, nickend
        en: thin, loose, nodding
      second:
        de: dicht, aufrecht
        en: dense, erect
    - character:
        de: Blütenhülle
        en: Perianth
      first:
        de: drüsig punktiert
        en: gland-dotted
      second:
        de: drüsenlos
        en: glandless
- species: [Persicaria lapathifolia, Polygonum persicaria]
  differences:
    - character:
        de: Nebenblattscheide
        en: Stipular sheath
      first:
        de: nicht oder winzig bewimpert
        en: not or minutely fringed
      second:
        de: lang bewimpert
        en: with long bristles
    - character:
        de: Ährenstiele
        en: Spike stalks
      first:
        de: drüsig
        en: glandular
      second:
        de: drüsenlos
        en: glandless
- species: [Polygonum bistorta, Polygonum viviparum]
  differences:
    - character:
        de: Scheinähre
        en: Spike
      first:
        de: dick, rosa, ohne Knöllchen
        en: thick, pink, without bulbils
      second:
        de: dünn, weiß, unten mit Knöllchen
        en: thin, white, with bulbils below
    - character:
        de: Blattstiel
        en: Leaf stalk
      first:
        de: geflügelt
        en: winged
      second:
        de: ungeflügelt
        en: unwinged
- species: [Rumex acetosa, Arum maculatum]
  is_dangerous: true
  differences:
    - character:
        de: Blattnerven
        en: Leaf veins
      first:
        de: ohne auffälligen Randnerv
        en: no obvious marginal vein
      second:
        de: netzig, mit umlaufendem Randnerv
        en: netted, with a marginal vein
    - character:
        de: Blattstielgrund
        en: Stalk base
      first:
        de: mit häutiger, fransiger Röhre
        en: with a papery, fringed tube
      second:
        de: scheidig, aus einer Knolle
        en: sheathing, from a tuber
- species: [Rumex acetosa, Rumex acetosella]
  differences:
    - character:
        de: Blattecken
        en: Basal leaf lobes
      first:
        de: abwärts gerichtet
        en: pointing downwards
      second:
        de: abstehend oder aufwärts gebogen
        en: spreading or curved forwards
    - character:
        de: Obere Blätter
        en: Upper leaves
      first:
        de: stängelumfassend
        en: clasping
      second:
        de: gestielt
        en: stalked
- species: [Rumex alpinus, Rumex obtusifolius]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: kaum länger als breit
        en: barely longer than wide
      second:
        de: etwa doppelt so lang wie breit
        en: about twice as long as wide
    - character:
        de: Fruchtklappen
        en: Fruit valves
      first:
        de: ganzrandig, ohne Schwiele
        en: entire, without a wart
      second:
        de: gezähnt, mit Schwiele
        en: toothed, with a wart
- species: [Rumex conglomeratus, Rumex crispus]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: spreizend, unterbrochen, beblättert
        en: spreading, interrupted, leafy
      second:
        de: schmal, dicht, oben blattlos
        en: narrow, dense, leafless above
    - character:
        de: Fruchtklappen
        en: Fruit valves
      first:
        de: schmal zungenförmig
        en: narrowly tongue-shaped
      second:
        de: rundlich herzförmig
        en: rounded heart-shaped
- species: [Rumex conglomeratus, Rumex obtusifolius]
  differences:
    - character:
        de: Fruchtklappen
        en: Fruit valves
      first:
        de: ganzrandig, alle mit Schwiele
        en: entire, all with a wart
      second:
        de: gezähnt, meist eine mit Schwiele
        en: toothed, usually one with a wart
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: fast bis oben beblättert
        en: leafy almost to the tip
      second:
        de: oben blattlos
        en: leafless above
- species: [Rumex crispus, Rumex obtusifolius]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: schmal, kraus, Grund keilig
        en: narrow, crisped, base tapering
      second:
        de: breit, flach, Grund herzförmig
        en: broad, flat, base heart-shaped
    - character:
        de: Fruchtklappen
        en: Fruit valves
      first:
        de: ganzrandig
        en: entire
      second:
        de: gezähnt
        en: toothed
