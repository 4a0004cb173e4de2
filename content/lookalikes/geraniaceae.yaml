- species: [Erodium cicutarium, Geranium robertianum]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: länglich, gefiedert
        en: oblong, pinnate
      second:
        de: drei- bis fünfeckig, handförmig
        en: three- to five-angled, palmate
    - character:
        de: Blüten
        en: Flowers
      first:
        de: zu 3–8 in Dolden
        en: 3–8 in umbels
      second:
        de: paarweise
        en: in pairs
- species: [Geranium dissectum, Geranium molle]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: fast bis zum Grund zerschlitzt
        en: slit almost to the base
      second:
        de: etwa bis zur Mitte gespalten
        en: cut to about the middle
    - character:
        de: Teilfrüchte
        en: Mericarps
      first:
        de: drüsig behaart
        en: glandular-hairy
      second:
        de: kahl
        en: hairless
- species: [Geranium dissectum, Geranium pusillum]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: fast ganz geteilt, Zipfel linealisch
        en: almost fully cut, lobes linear
      second:
        de: gut halb geteilt, Abschnitte keilig
        en: cut beyond halfway, segments wedge-shaped
    - character:
        de: Blüte
        en: Flower
      first:
        de: purpurrot, Kelch begrannt
        en: purple-red, sepals awned
      second:
        de: blasslila, Kelch unbegrannt
        en: pale lilac, sepals unawned
- species: [Geranium molle, Geranium pusillum]
  differences:
    - character:
        de: Stängelhaare
        en: Stem hairs
      first:
        de: lang und zottig
        en: long and shaggy
      second:
        de: sehr kurz
        en: very short
    - character:
        de: Teilfrüchte
        en: Mericarps
      first:
        de: kahl, runzelig
        en: hairless, wrinkled
      second:
        de: anliegend behaart, glatt
        en: appressed-hairy, smooth
- species: [Geranium molle, Geranium pyrenaicum]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: 4–7 mm, rosa
        en: 4–7 mm, pink
      second:
        de: 7–10 mm, violett
        en: 7–10 mm, violet
    - character:
        de: Obere Blätter
        en: Upper leaves
      first:
        de: wechselständig
        en: alternate
      second:
        de: gegenständig
        en: opposite
- species: [Geranium molle, Geranium rotundifolium]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: tief ausgerandet
        en: deeply notched
      second:
        de: abgerundet
        en: rounded
    - character:
        de: Teilfrüchte
        en: Mericarps
      first:
        de: kahl
        en: hairless
      second:
        de: behaart
        en: hairy
- species: [Geranium pratense, Geranium sylvaticum]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: blau, Stiel später herabgebogen
        en: blue, stalk later bent down
      second:
        de: rotviolett, Stiel bleibt aufrecht
        en: red-violet, stalk stays upright
    - character:
        de: Blattabschnitte
        en: Leaf segments
      first:
        de: schmal, tief fiederspaltig
        en: narrow, deeply cut
      second:
        de: breit, grob gezähnt
        en: broad, coarsely toothed
- species: [Geranium pusillum, Geranium pyrenaicum]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: kaum länger als der Kelch
        en: barely longer than the sepals
      second:
        de: doppelt so lang
        en: twice as long
    - character:
        de: Staubbeutel
        en: Anthers
      first:
        de: fünf
        en: five
      second:
        de: zehn
        en: ten
- species: [Geranium pusillum, Geranium rotundifolium]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: ausgerandet, blasslila
        en: notched, pale lilac
      second:
        de: abgerundet, rosa
        en: rounded, pink
    - character:
        de: Blatt
        en: Leaf
      first:
        de: bis über die Mitte gespalten
        en: cut beyond the middle
      second:
        de: höchstens bis zur Mitte gelappt
        en: lobed halfway at most
- species: [Geranium sanguineum, Geranium sylvaticum]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: einzeln, ausgerandet
        en: solitary, petals notched
      second:
        de: paarig, abgerundet
        en: paired, petals rounded
    - character:
        de: Blattzipfel
        en: Leaf lobes
      first:
        de: linealisch, ganzrandig
        en: linear, entire
      second:
        de: breit, gezähnt
        en: broad, toothed
- species: [Geranium sylvaticum, Aconitum lycoctonum]
  is_dangerous: true
  differences:
    - character:
        de: Nebenblätter
        en: Stipules
      first:
        de: vorhanden
        en: present
      second:
        de: fehlend
        en: absent
    - character:
        de: Blüte
        en: Flower
      first:
        de: radiär, violett
        en: radial, violet
      second:
        de: helmförmig, blassgelb
        en: helmet-shaped, pale yellow
