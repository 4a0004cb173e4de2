- species: [Anthyllis vulneraria, Lotus corniculatus]
  differences:
    - character:
        de: Kelch
        en: Calyx
      first:
        de: bauchig, weißzottig
        en: inflated, white-woolly
      second:
        de: eng, grün, fast kahl
        en: narrow, green, almost hairless
    - character:
        de: Endblättchen
        en: Terminal leaflet
      first:
        de: stark vergrößert
        en: much enlarged
      second:
        de: so groß wie die übrigen
        en: as large as the others
- species: [Astragalus alpinus, Oxytropis jacquinii]
  differences:
    - character:
        de: Schiffchen
        en: Keel
      first:
        de: stumpf
        en: blunt
      second:
        de: mit aufgesetztem Spitzchen
        en: with an added point
    - character:
        de: Blütenfarbe
        en: Flower colour
      first:
        de: violett und weiß gescheckt
        en: patched violet and white
      second:
        de: einfarbig purpurviolett
        en: uniformly purple-violet
- species: [Astragalus frigidus, Astragalus glycyphyllos]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: aufrecht, bis 40 cm
        en: upright, to 40 cm
      second:
        de: liegend, bis über 1 m
        en: sprawling, to over 1 m
    - character:
        de: Hülse
        en: Pod
      first:
        de: hängend, dunkel behaart
        en: hanging, dark-haired
      second:
        de: aufrecht, gebogen, kahl
        en: upright, curved, hairless
- species: [Astragalus frigidus, Oxytropis campestris]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: beblättert, mit großen Nebenblättern
        en: leafy, with large stipules
      second:
        de: blattlos, Blätter grundständig
        en: leafless, leaves basal
    - character:
        de: Schiffchen
        en: Keel
      first:
        de: stumpf
        en: blunt
      second:
        de: bespitzt
        en: with a small point
- species: [Astragalus glycyphyllos, Securigera varia]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: grünlich gelbe Traube
        en: greenish-yellow raceme
      second:
        de: rosa-weiße Dolde
        en: pink-and-white umbel
    - character:
        de: Fiedern
        en: Leaflets
      first:
        de: 4–7 Paare, 2–4 cm lang
        en: 4–7 pairs, 2–4 cm long
      second:
        de: 6–12 Paare, bis 2 cm
        en: 6–12 pairs, to 2 cm
- species: [Cytisus scoparius, Genista tinctoria]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: untere dreizählig
        en: lower ones trifoliate
      second:
        de: alle ungeteilt
        en: all undivided
    - character:
        de: Blüten
        en: Flowers
      first:
        de: 20–25 mm, Griffel eingerollt
        en: 20–25 mm, style coiled
      second:
        de: 8–15 mm, Griffel kaum gebogen
        en: 8–15 mm, style barely curved
- species: [Hedysarum hedysaroides, Astragalus alpinus]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: purpurrot, 15–20 mm
        en: purple-red, 15–20 mm
      second:
        de: violett-weiß, 10–12 mm
        en: violet and white, 10–12 mm
    - character:
        de: Hülse
        en: Pod
      first:
        de: flach, gegliedert
        en: flat, jointed
      second:
        de: ungegliedert, dunkel behaart
        en: unjointed, dark-haired
- species: [Hedysarum hedysaroides, Onobrychis montana]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: hängend, einfarbig purpurn
        en: hanging, plain purple
      second:
        de: abstehend, rosa gestreift
        en: spreading, striped pink
    - character:
        de: Hülse
        en: Pod
      first:
        de: mehrgliedrig, glatt
        en: jointed, smooth
      second:
        de: einsamig, gezähnt
        en: one-seeded, toothed
- species: [Hippocrepis comosa, Lotus corniculatus]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: 9–15 Fiedern
        en: 9–15 leaflets
      second:
        de: 5 Blättchen
        en: 5 leaflets
    - character:
        de: Hülse
        en: Pod
      first:
        de: mit hufeisenförmigen Gliedern
        en: with horseshoe-shaped segments
      second:
        de: gerade, stielrund
        en: straight, cylindrical
- species: [Laburnum anagyroides, Robinia pseudoacacia]
  is_dangerous: true
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: dreizählig, ohne Dornen
        en: trifoliate, without spines
      second:
        de: gefiedert, mit Dornenpaar
        en: pinnate, with paired spines
    - character:
        de: Blütenfarbe
        en: Flower colour
      first:
        de: gelb
        en: yellow
      second:
        de: weiß
        en: white
- species: [Lathyrus pratensis, Lathyrus tuberosus]
  differences:
    - character:
        de: Blütenfarbe
        en: Flower colour
      first:
        de: gelb
        en: yellow
      second:
        de: karminrot
        en: crimson
    - character:
        de: Fiedern
        en: Leaflets
      first:
        de: lanzettlich, spitz
        en: lanceolate, pointed
      second:
        de: elliptisch, stumpf mit Spitzchen
        en: elliptic, blunt with a point
- species: [Lathyrus pratensis, Lotus corniculatus]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: ein Fiederpaar mit Ranke
        en: one leaflet pair with tendril
      second:
        de: fünf Blättchen, ohne Ranke
        en: five leaflets, no tendril
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: Traube
        en: raceme
      second:
        de: Dolde
        en: umbel
- species: [Lathyrus vernus, Vicia sepium]
  differences:
    - character:
        de: Blattende
        en: Leaf end
      first:
        de: Grannenspitze
        en: bristle point
      second:
        de: Ranke
        en: tendril
    - character:
        de: Fiedern
        en: Leaflets
      first:
        de: 2–4 Paare, lang zugespitzt
        en: 2–4 pairs, long-pointed
      second:
        de: 4–8 Paare, stumpf
        en: 4–8 pairs, blunt
- species: [Lotus corniculatus, Lotus pedunculatus]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: markig oder engröhrig
        en: solid or narrowly hollow
      second:
        de: weitröhrig hohl
        en: widely hollow
    - character:
        de: Dolde
        en: Umbel
      first:
        de: 3–8 Blüten, Kelchzähne zusammenneigend
        en: 3–8 flowers, calyx teeth converging
      second:
        de: 8–14 Blüten, Kelchzähne spreizend
        en: 8–14 flowers, calyx teeth spreading
- species: [Medicago falcata, Medicago lupulina]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: 7–11 mm lang
        en: 7–11 mm long
      second:
        de: 2–3 mm lang
        en: 2–3 mm long
    - character:
        de: Hülse
        en: Pod
      first:
        de: sichelförmig, mehrsamig
        en: sickle-shaped, several-seeded
      second:
        de: nierenförmig, einsamig
        en: kidney-shaped, one-seeded
- species: [Medicago falcata, Medicago sativa]
  differences:
    - character:
        de: Blütenfarbe
        en: Flower colour
      first:
        de: gelb
        en: yellow
      second:
        de: blauviolett
        en: blue-violet
    - character:
        de: Hülse
        en: Pod
      first:
        de: sichelförmig
        en: sickle-shaped
      second:
        de: 2–3 Windungen
        en: 2–3 coils
- species: [Medicago falcata, Melilotus officinalis]
  differences:
    - character:
        de: Traube
        en: Raceme
      first:
        de: kurz, fast kopfig
        en: short, almost head-like
      second:
        de: lang und schmal
        en: long and narrow
    - character:
        de: Hülse
        en: Pod
      first:
        de: sichelförmig
        en: sickle-shaped
      second:
        de: kurz eiförmig
        en: short-ovoid
- species: [Medicago lupulina, Trifolium campestre]
  differences:
    - character:
        de: Verblühte Krone
        en: Spent corolla
      first:
        de: abfallend
        en: falling
      second:
        de: bleibend, hellbraun
        en: persistent, pale brown
    - character:
        de: Blättchen
        en: Leaflets
      first:
        de: mit Spitzchen
        en: with a small point
      second:
        de: ohne Spitzchen
        en: without a point
- species: [Medicago lupulina, Trifolium dubium]
  differences:
    - character:
        de: Blättchen
        en: Leaflets
      first:
        de: mit Spitzchen, behaart
        en: with a point, hairy
      second:
        de: ohne Spitzchen, fast kahl
        en: without a point, almost hairless
    - character:
        de: Frucht
        en: Fruit
      first:
        de: frei, schwarz, nierenförmig
        en: exposed, black, kidney-shaped
      second:
        de: von brauner Krone umhüllt
        en: wrapped in the brown corolla
- species: [Melilotus albus, Melilotus officinalis]
  differences:
    - character:
        de: Blütenfarbe
        en: Flower colour
      first:
        de: weiß
        en: white
      second:
        de: gelb
        en: yellow
    - character:
        de: Hülse
        en: Pod
      first:
        de: netzrunzelig, schwärzlich
        en: net-veined, blackish
      second:
        de: querrunzelig, hellbraun
        en: cross-wrinkled, light brown
- species: [Onobrychis montana, Onobrychis viciifolia]
  differences:
    - character:
        de: Fiederpaare
        en: Leaflet pairs
      first:
        de: 3–8
        en: 3–8
      second:
        de: 6–14
        en: 6–14
    - character:
        de: Fahne
        en: Standard
      first:
        de: kürzer als das Schiffchen
        en: shorter than the keel
      second:
        de: etwa so lang wie das Schiffchen
        en: about as long as the keel
- species: [Onobrychis viciifolia, Securigera varia]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: lange, kegelförmige Traube
        en: long, conical raceme
      second:
        de: kranzförmige Dolde
        en: crown-like umbel
- species: [Oxytropis campestris, Oxytropis jacquinii]
  differences:
    - character:
        de: Blütenfarbe
        en: Flower colour
      first:
        de: gelblich weiß
        en: yellowish white
      second:
        de: purpurviolett
        en: purple-violet
    - character:
        de: Hülse
        en: Pod
      first:
        de: aufrecht, im Kelch sitzend
        en: upright, sessile in the calyx
      second:
        de: abstehend, im Kelch gestielt
        en: spreading, stalked in the calyx
- species: [Trifolium alpinum, Trifolium pratense]
  differences:
    - character:
        de: Kopf
        en: Head
      first:
        de: 3–12 Blüten, Schaft blattlos
        en: 3–12 flowers, stalk leafless
      second:
        de: vielblütig, Stängel beblättert
        en: many-flowered, stem leafy
    - character:
        de: Blättchen
        en: Leaflets
      first:
        de: lineal-lanzettlich, kahl
        en: linear-lanceolate, hairless
      second:
        de: eiförmig, behaart
        en: ovate, hairy
- species: [Trifolium badium, Trifolium campestre]
  differences:
    - character:
        de: Mittelblättchen
        en: Middle leaflet
      first:
        de: fast sitzend
        en: almost sessile
      second:
        de: deutlich gestielt
        en: distinctly stalked
    - character:
        de: Verblühte Krone
        en: Spent corolla
      first:
        de: kastanienbraun
        en: chestnut
      second:
        de: hellbraun
        en: pale brown
- species: [Trifolium campestre, Trifolium dubium]
  differences:
    - character:
        de: Köpfchen
        en: Head
      first:
        de: 20–40 Blüten, etwa 10 mm
        en: 20–40 flowers, about 10 mm
      second:
        de: 5–20 Blüten, etwa 6 mm
        en: 5–20 flowers, about 6 mm
    - character:
        de: Fahne
        en: Standard
      first:
        de: breit, gefurcht
        en: broad, furrowed
      second:
        de: gefaltet, glatt
        en: folded, smooth
- species: [Trifolium hybridum, Trifolium pratense]
  differences:
    - character:
        de: Köpfe
        en: Heads
      first:
        de: lang gestielt, weiß und rosa
        en: long-stalked, white and pink
      second:
        de: von Blättern umhüllt, purpurn
        en: cupped by leaves, purple
    - character:
        de: Behaarung
        en: Hairs
      first:
        de: kahl
        en: none
      second:
        de: anliegend behaart
        en: appressed
- species: [Trifolium hybridum, Trifolium repens]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: aufsteigend, nicht wurzelnd
        en: ascending, not rooting
      second:
        de: kriechend, wurzelnd
        en: creeping, rooting
    - character:
        de: Blättchen
        en: Leaflets
      first:
        de: ungezeichnet
        en: unmarked
      second:
        de: meist mit hellem Band
        en: usually with a pale band
- species: [Trifolium medium, Trifolium pratense]
  differences:
    - character:
        de: Kelchröhre
        en: Calyx tube
      first:
        de: außen kahl
        en: hairless outside
      second:
        de: außen behaart
        en: hairy outside
    - character:
        de: Nebenblätter
        en: Stipules
      first:
        de: schmal, allmählich zugespitzt
        en: narrow, gradually tapering
      second:
        de: breit, plötzlich begrannt
        en: broad, abruptly bristle-tipped
- species: [Trifolium montanum, Trifolium repens]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: aufrecht, behaart
        en: upright, hairy
      second:
        de: kriechend, kahl
        en: creeping, hairless
    - character:
        de: Blättchen
        en: Leaflets
      first:
        de: lanzettlich, unterseits behaart
        en: lanceolate, hairy beneath
      second:
        de: verkehrt eiförmig, kahl
        en: obovate, hairless
- species: [Trifolium pratense, Trifolium repens]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: aufsteigend, behaart
        en: ascending, hairy
      second:
        de: kriechend, wurzelnd, kahl
        en: creeping, rooting, hairless
    - character:
        de: Blättchen
        en: Leaflets
      first:
        de: fast ganzrandig, gewimpert
        en: almost entire, fringed
      second:
        de: fein gezähnt, kahl
        en: finely toothed, hairless
- species: [Vicia cracca, Medicago sativa]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: vielpaarig gefiedert, mit Ranke
        en: pinnate with many pairs and tendril
      second:
        de: dreizählig, ohne Ranke
        en: trifoliate, without a tendril
- species: [Vicia cracca, Vicia sepium]
  differences:
    - character:
        de: Traube
        en: Raceme
      first:
        de: lang gestielt, 15–40 Blüten
        en: long-stalked, 15–40 flowers
      second:
        de: fast sitzend, 2–6 Blüten
        en: almost sessile, 2–6 flowers
    - character:
        de: Fiedern
        en: Leaflets
      first:
        de: schmal lanzettlich
        en: narrowly lanceolate
      second:
        de: eiförmig
        en: ovate
- species: [Vicia hirsuta, Vicia tetrasperma]
  differences:
    - character:
        de: Hülse
        en: Pod
      first:
        de: behaart, zweisamig
        en: hairy, two-seeded
      second:
        de: kahl, viersamig
        en: hairless, four-seeded
    - character:
        de: Traube
        en: Raceme
      first:
        de: 3–6 weißliche Blüten
        en: 3–6 whitish flowers
      second:
        de: 1–2 blasslila Blüten
        en: 1–2 pale lilac flowers
- species: [Vicia sativa, Vicia sepium]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: 1–2, purpurn, zweifarbig
        en: 1–2, purple, two-toned
      second:
        de: 2–6, trübviolett
        en: 2–6, dull violet
    - character:
        de: Kelchzähne
        en: Calyx teeth
      first:
        de: gleich lang
        en: equal
      second:
        de: ungleich lang
        en: unequal
