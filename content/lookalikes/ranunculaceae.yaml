- species: [Aconitum lycoctonum, Aconitum napellus]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: blassgelb, Helm hoch und schmal
        en: pale yellow, hood tall and narrow
      second:
        de: blau, Helm breiter als hoch
        en: blue, hood wider than tall
    - character:
        de: Blattzipfel
        en: Leaf lobes
      first:
        de: breit
        en: broad
      second:
        de: schmal linealisch
        en: narrowly linear
- species: [Aconitum napellus, Artemisia vulgaris]
  is_dangerous: true
  differences:
    - character:
        de: Blattunterseite
        en: Leaf underside
      first:
        de: grün, kahl
        en: green, hairless
      second:
        de: weißfilzig
        en: white-felted
    - character:
        de: Blatt
        en: Leaf
      first:
        de: handförmig geteilt
        en: palmately divided
      second:
        de: fiederteilig
        en: pinnately lobed
- species: [Anemone nemorosa, Anemone ranunculoides]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: weiß, einzeln, meist sechszählig
        en: white, single, usually six tepals
      second:
        de: gelb, oft zwei, meist fünfzählig
        en: yellow, often two, usually five tepals
    - character:
        de: Hochblätter
        en: Bracts
      first:
        de: deutlich gestielt
        en: clearly stalked
      second:
        de: fast sitzend
        en: almost sessile
- species: [Anemone nemorosa, Oxalis acetosella]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: gezähnt, im Quirl am Stängel
        en: toothed, whorled on the stem
      second:
        de: kleeartig, ganzrandig, grundständig
        en: clover-like, entire, basal
    - character:
        de: Blüte
        en: Flower
      first:
        de: sechs bis acht Blätter, kein Kelch
        en: six to eight tepals, no calyx
      second:
        de: fünf geaderte Kronblätter, mit Kelch
        en: five veined petals, with calyx
- species: [Aquilegia vulgaris, Thalictrum aquilegiifolium]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: groß, nickend, fünf Sporne
        en: large, nodding, five spurs
      second:
        de: klein, Büschel lila Staubfäden
        en: small, tuft of lilac filaments
    - character:
        de: Blattverzweigungen
        en: Leaf forks
      first:
        de: ohne Nebenblättchen
        en: without stipels
      second:
        de: mit häutigen Nebenblättchen
        en: with papery stipels
- species: [Caltha palustris, Ranunculus ficaria]
  differences:
    - character:
        de: Blütenhülle
        en: Perianth
      first:
        de: fünf breite Blätter, kein Kelch
        en: five broad tepals, no calyx
      second:
        de: acht bis zwölf schmale, mit Kelch
        en: eight to twelve narrow petals, calyx
    - character:
        de: Blattbreite
        en: Leaf width
      first:
        de: 5–15 cm
        en: 5–15 cm
      second:
        de: 2–5 cm
        en: 2–5 cm
- species: [Caltha palustris, Trollius europaeus]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: offene Schale, fünf Perigonblätter
        en: open bowl, five tepals
      second:
        de: geschlossene Kugel, zehn bis fünfzehn
        en: closed globe, ten to fifteen
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ungeteilt, nierenförmig
        en: undivided, kidney-shaped
      second:
        de: handförmig geteilt
        en: palmately divided
- species: [Hepatica nobilis, Anemone nemorosa]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: dreilappig, ganzrandig, ledrig
        en: three-lobed, entire, leathery
      second:
        de: tief geteilt, gezähnt, weich
        en: deeply divided, toothed, soft
    - character:
        de: Hochblätter
        en: Bracts
      first:
        de: kelchartig direkt unter der Blüte
        en: sepal-like, just below the flower
      second:
        de: laubartig, weit unter der Blüte
        en: leaf-like, well below the flower
- species: [Pulsatilla alpina subsp. alpina, Pulsatilla alpina subsp. apiifolia]
  differences:
    - character:
        de: Blütenfarbe
        en: Flower colour
      first:
        de: weiß, außen bläulich
        en: white, bluish outside
      second:
        de: schwefelgelb
        en: sulphur-yellow
    - character:
        de: Gestein
        en: Bedrock
      first:
        de: Kalk
        en: limestone
      second:
        de: Silikat
        en: siliceous
- species: [Pulsatilla vernalis, Pulsatilla alpina subsp. alpina]
  differences:
    - character:
        de: Hochblätter
        en: Bracts
      first:
        de: sitzend, verwachsen, goldhaarig
        en: sessile, fused, golden-haired
      second:
        de: gestielt, laubblattartig
        en: stalked, leaf-like
- species: [Pulsatilla vernalis, Pulsatilla vulgaris]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: wintergrün, einfach gefiedert
        en: evergreen, once pinnate
      second:
        de: sommergrün, fein mehrfach gefiedert
        en: deciduous, finely dissected
    - character:
        de: Blüte innen
        en: Inside of flower
      first:
        de: weiß
        en: white
      second:
        de: violett
        en: violet
- species: [Ranunculus aconitifolius, Ranunculus platanifolius]
  differences:
    - character:
        de: Mittlerer Blattabschnitt
        en: Middle leaf segment
      first:
        de: frei, stielartig verschmälert
        en: free, narrowed to a stalk
      second:
        de: breit mit den seitlichen verbunden
        en: broadly joined to the others
    - character:
        de: Blütenstiel
        en: Flower stalk
      first:
        de: oben behaart
        en: hairy at the top
      second:
        de: kahl
        en: hairless
- species: [Ranunculus acris, Ranunculus bulbosus]
  differences:
    - character:
        de: Kelchblätter
        en: Sepals
      first:
        de: anliegend
        en: appressed
      second:
        de: zurückgeschlagen
        en: reflexed
    - character:
        de: Blütenstiel
        en: Flower stalk
      first:
        de: rund, glatt
        en: round, smooth
      second:
        de: gefurcht
        en: furrowed
- species: [Ranunculus acris, Ranunculus montanus aggr.]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: hoch, ästig, vielblütig
        en: tall, branched, many-flowered
      second:
        de: niedrig, ein- bis dreiblütig
        en: low, one to three flowers
    - character:
        de: Blütenboden
        en: Receptacle
      first:
        de: kahl
        en: hairless
      second:
        de: behaart
        en: hairy
- species: [Ranunculus acris, Ranunculus repens]
  differences:
    - character:
        de: Mittlerer Blattabschnitt
        en: Middle leaf segment
      first:
        de: ungestielt
        en: unstalked
      second:
        de: deutlich gestielt
        en: clearly stalked
    - character:
        de: Blütenstiel
        en: Flower stalk
      first:
        de: rund, glatt
        en: round, smooth
      second:
        de: gefurcht
        en: furrowed
- species: [Ranunculus alpestris, Ranunculus glacialis]
  differences:
    - character:
        de: Kelch
        en: Sepals
      first:
        de: kahl
        en: hairless
      second:
        de: rotbraun behaart
        en: with red-brown hairs
    - character:
        de: Krone
        en: Petals
      first:
        de: weiß, abfallend
        en: white, falling
      second:
        de: rosa werdend, bleibend
        en: turning pink, persistent
- species: [Ranunculus auricomus aggr., Ranunculus acris]
  differences:
    - character:
        de: Grundblätter
        en: Basal leaves
      first:
        de: nierenförmig, oft wenig geteilt, kahl
        en: kidney-shaped, often barely cut, hairless
      second:
        de: tief geteilt, behaart
        en: deeply divided, hairy
    - character:
        de: Nüsschen
        en: Achenes
      first:
        de: samtig behaart
        en: velvety
      second:
        de: kahl
        en: hairless
- species: [Ranunculus bulbosus, Ranunculus repens]
  differences:
    - character:
        de: Kelchblätter
        en: Sepals
      first:
        de: zurückgeschlagen
        en: reflexed
      second:
        de: anliegend
        en: appressed
    - character:
        de: Stängelgrund
        en: Stem base
      first:
        de: knollig, ohne Ausläufer
        en: swollen, without runners
      second:
        de: mit langen Ausläufern
        en: with long runners
- species: [Ranunculus flammula, Ranunculus sceleratus]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: ungeteilt, lanzettlich
        en: undivided, lanceolate
      second:
        de: handförmig geteilt
        en: palmately divided
    - character:
        de: Fruchtköpfchen
        en: Fruiting head
      first:
        de: kugelig
        en: globose
      second:
        de: walzlich
        en: cylindrical
- species: [Ranunculus kuepferi, Ranunculus alpestris]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: schmal lanzettlich, ganzrandig
        en: narrowly lanceolate, entire
      second:
        de: rundlich, gelappt, glänzend
        en: rounded, lobed, glossy
- species: [Ranunculus sceleratus, Nasturtium officinale]
  is_dangerous: true
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: handförmig geteilt
        en: palmately divided
      second:
        de: gefiedert
        en: pinnate
    - character:
        de: Blüte
        en: Flower
      first:
        de: gelb, fünfzählig
        en: yellow, five petals
      second:
        de: weiß, vierzählig
        en: white, four petals
- species: [Trollius europaeus, Ranunculus acris]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: geschlossene Kugel ohne Kelch
        en: closed globe without calyx
      second:
        de: offene Schale mit Kelch
        en: open bowl with calyx
    - character:
        de: Blatt
        en: Leaf
      first:
        de: kahl
        en: hairless
      second:
        de: behaart
        en: hairy
