- species: [Equisetum arvense, Equisetum palustre]
  is_dangerous: true
  differences:
    - character:
        de: Unterstes Astglied
        en: Lowest branch segment
      first:
        de: länger als die Stängelscheide
        en: longer than the stem sheath
      second:
        de: kürzer als die Stängelscheide
        en: shorter than the stem sheath
    - character:
        de: Sporenähre
        en: Cone
      first:
        de: auf bleichem Frühjahrstrieb
        en: on a pale spring shoot
      second:
        de: auf grünem Sommertrieb
        en: on a green summer shoot
- species: [Equisetum arvense, Equisetum sylvaticum]
  differences:
    - character:
        de: Äste
        en: Branches
      first:
        de: meist einfach, aufstrebend
        en: mostly simple, ascending
      second:
        de: verzweigt, überhängend
        en: branched, drooping
    - character:
        de: Scheidenzähne
        en: Sheath teeth
      first:
        de: frei, dunkel
        en: free, dark
      second:
        de: zu rotbraunen Lappen verwachsen
        en: fused into red-brown lobes
- species: [Equisetum arvense, Equisetum telmateia]
  differences:
    - character:
        de: Sommerstängel
        en: Summer stem
      first:
        de: grün, bis 5 mm dick
        en: green, to 5 mm thick
      second:
        de: elfenbeinweiß, 10–20 mm dick
        en: ivory-white, 10–20 mm thick
    - character:
        de: Scheidenzähne
        en: Sheath teeth
      first:
        de: unter zwanzig
        en: fewer than twenty
      second:
        de: zwanzig bis vierzig
        en: twenty to forty
- species: [Equisetum fluviatile, Equisetum hyemale]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: glatt, weich, sommergrün
        en: smooth, soft, deciduous
      second:
        de: rau, hart, wintergrün
        en: rough, hard, evergreen
    - character:
        de: Scheiden
        en: Sheaths
      first:
        de: grün, Zähne bleibend
        en: green, teeth persistent
      second:
        de: schwarz geringelt, Zähne abfallend
        en: black-banded, teeth falling
- species: [Equisetum fluviatile, Equisetum palustre]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: glatt, Mittelhöhle sehr weit
        en: smooth, central hollow very wide
      second:
        de: gefurcht, Mittelhöhle eng
        en: furrowed, central hollow narrow
    - character:
        de: Scheidenzähne
        en: Sheath teeth
      first:
        de: fünfzehn bis zwanzig
        en: fifteen to twenty
      second:
        de: sechs bis zehn
        en: six to ten
