- species: [Viola arvensis, Viola tricolor]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: höchstens kelchlang, cremeweiß
        en: no longer than the sepals, cream
      second:
        de: länger als der Kelch, bunt
        en: longer than the sepals, multicoloured
- species: [Viola calcarata, Viola tricolor]
  differences:
    - character:
        de: Sporn
        en: Spur
      first:
        de: 8–15 mm
        en: 8–15 mm
      second:
        de: 3–6 mm
        en: 3–6 mm
    - character:
        de: Stängel
        en: Stem
      first:
        de: kurz, meist einblütig
        en: short, usually one-flowered
      second:
        de: verlängert, mehrblütig
        en: elongated, several-flowered
- species: [Viola hirta, Viola odorata]
  differences:
    - character:
        de: Ausläufer
        en: Runners
      first:
        de: fehlend
        en: absent
      second:
        de: vorhanden
        en: present
    - character:
        de: Blüte
        en: Flower
      first:
        de: duftlos, hell violett
        en: scentless, light violet
      second:
        de: duftend, dunkelviolett
        en: scented, deep violet
- species: [Viola hirta, Viola reichenbachiana]
  differences:
    - character:
        de: Blütenstiele
        en: Flower stalks
      first:
        de: alle grundständig
        en: all basal
      second:
        de: an beblättertem Stängel
        en: on a leafy stem
    - character:
        de: Blattstiel
        en: Leaf stalk
      first:
        de: abstehend behaart
        en: with spreading hairs
      second:
        de: fast kahl
        en: almost hairless
- species: [Viola hirta, Viola riviniana]
  differences:
    - character:
        de: Blattstiel
        en: Leaf stalk
      first:
        de: abstehend behaart
        en: with spreading hairs
      second:
        de: fast kahl
        en: almost hairless
    - character:
        de: Kelchblätter
        en: Sepals
      first:
        de: stumpf
        en: blunt
      second:
        de: spitz
        en: pointed
- species: [Viola odorata, Viola reichenbachiana]
  differences:
    - character:
        de: Blütenstiele
        en: Flower stalks
      first:
        de: alle grundständig
        en: all basal
      second:
        de: an beblättertem Stängel
        en: on a leafy stem
    - character:
        de: Kelchblätter
        en: Sepals
      first:
        de: stumpf
        en: blunt
      second:
        de: spitz
        en: pointed
- species: [Viola reichenbachiana, Viola riviniana]
  differences:
    - character:
        de: Sporn
        en: Spur
      first:
        de: schlank, dunkelviolett
        en: slender, dark violet
      second:
        de: dick, weißlich, gefurcht
        en: stout, whitish, furrowed
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: schmal, getrennt
        en: narrow, separate
      second:
        de: breit, überlappend
        en: broad, overlapping
