- species: [Circaea lutetiana, Epilobium montanum]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: zwei, weiß
        en: two, white
      second:
        de: vier, rosa
        en: four, pink
    - character:
        de: Frucht
        en: Fruit
      first:
        de: kleine Klette
        en: small bur
      second:
        de: lange Kapsel
        en: long capsule
- species: [Epilobium angustifolium, Epilobium hirsutum]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: kahl, alle wechselständig
        en: hairless, all alternate
      second:
        de: weichhaarig, untere gegenständig
        en: softly hairy, lower ones opposite
- species: [Epilobium angustifolium, Lythrum salicaria]
  differences:
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: vier, breit
        en: four, broad
      second:
        de: sechs, schmal
        en: six, narrow
    - character:
        de: Stängel
        en: Stem
      first:
        de: rund, Blätter wechselständig
        en: round, leaves alternate
      second:
        de: kantig, Blätter meist gegenständig
        en: angled, leaves mostly opposite
- species: [Epilobium hirsutum, Epilobium parviflorum]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: über 2 cm, purpurrosa
        en: over 2 cm, purplish pink
      second:
        de: etwa 1 cm, hellrosa
        en: about 1 cm, light pink
    - character:
        de: Blattgrund
        en: Leaf base
      first:
        de: halb stängelumfassend
        en: half clasping
      second:
        de: sitzend, nicht umfassend
        en: sessile, not clasping
- species: [Epilobium montanum, Epilobium palustre]
  differences:
    - character:
        de: Narbe
        en: Stigma
      first:
        de: vierteilig
        en: four-lobed
      second:
        de: keulig
        en: club-shaped
    - character:
        de: Blatt
        en: Leaf
      first:
        de: eiförmig, gezähnt
        en: ovate, toothed
      second:
        de: schmal, ganzrandig
        en: narrow, entire
- species: [Epilobium montanum, Epilobium parviflorum]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: fast kahl
        en: almost hairless
      second:
        de: abstehend weichhaarig
        en: with soft spreading hairs
    - character:
        de: Blatt
        en: Leaf
      first:
        de: eiförmig, kurz gestielt
        en: ovate, short-stalked
      second:
        de: lanzettlich, sitzend
        en: lanceolate, sessile
- species: [Oenothera biennis aggr., Verbascum thapsus]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: vier freie Kronblätter
        en: four free petals
      second:
        de: fünf verwachsene Zipfel
        en: five fused lobes
    - character:
        de: Blatt
        en: Leaf
      first:
        de: grün, spärlich behaart
        en: green, sparsely hairy
      second:
        de: dicht wollig filzig
        en: densely woolly
