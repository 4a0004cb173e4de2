- species: [Carex acuta, Carex acutiformis]
  differences:
    - character:
        de: Narben
        en: Stigmas
      first:
        de: zwei
        en: two
      second:
        de: drei
        en: three
    - character:
        de: Grundscheiden
        en: Basal sheaths
      first:
        de: ohne Fasernetz
        en: without a fibre network
      second:
        de: mit Fasernetz
        en: with a fibre network
- species: [Carex acuta, Carex elata]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: rasig, mit Ausläufern
        en: spreading by rhizomes
      second:
        de: in Bulten
        en: in tussocks
    - character:
        de: Unterstes Hüllblatt
        en: Lowest bract
      first:
        de: länger als der Blütenstand
        en: longer than the inflorescence
      second:
        de: kürzer als der Blütenstand
        en: shorter than the inflorescence
- species: [Carex acuta, Carex nigra]
  differences:
    - character:
        de: Unterstes Hüllblatt
        en: Lowest bract
      first:
        de: länger als der Blütenstand
        en: longer than the inflorescence
      second:
        de: höchstens so lang wie dieser
        en: at most equalling it
    - character:
        de: Blattbreite
        en: Leaf width
      first:
        de: 5–10 mm
        en: 5–10 mm
      second:
        de: 2–3 mm
        en: 2–3 mm
- species: [Carex acutiformis, Carex elata]
  differences:
    - character:
        de: Narben
        en: Stigmas
      first:
        de: drei
        en: three
      second:
        de: zwei
        en: two
    - character:
        de: Wuchs
        en: Habit
      first:
        de: mit langen Ausläufern
        en: with long rhizomes
      second:
        de: in Bulten
        en: in tussocks
- species: [Carex atrata, Carex parviflora]
  differences:
    - character:
        de: Ähren
        en: Spikes
      first:
        de: gestielt, zuletzt nickend
        en: stalked, finally nodding
      second:
        de: sitzend, kopfig gedrängt
        en: stalkless, in a tight head
- species: [Carex brizoides, Carex leporina]
  differences:
    - character:
        de: Ähren
        en: Spikes
      first:
        de: schmal, gekrümmt, strohgelb
        en: narrow, curved, straw-coloured
      second:
        de: eiförmig, gerade, braun
        en: ovoid, straight, brown
- species: [Carex brizoides, Carex remota]
  differences:
    - character:
        de: Ähren
        en: Spikes
      first:
        de: genähert, ohne lange Hüllblätter
        en: close together, without long bracts
      second:
        de: entfernt, mit langen Hüllblättern
        en: far apart, with long bracts
- species: [Carex caryophyllea, Carex digitata]
  differences:
    - character:
        de: Weibliche Ähren
        en: Female spikes
      first:
        de: kurz, dicht, unter der männlichen
        en: short, dense, below the male
      second:
        de: locker, die männliche überragend
        en: loose, overtopping the male
- species: [Carex caryophyllea, Carex pilulifera]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: mit Ausläufern, Stängel aufrecht
        en: rhizomatous, stems upright
      second:
        de: horstig, Stängel niedergebogen
        en: tufted, stems arching down
    - character:
        de: Männliche Ähre
        en: Male spike
      first:
        de: keulig
        en: club-shaped
      second:
        de: dünn
        en: thin
- species: [Carex curvula, Elyna myosuroides]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: länglicher Kopf mehrerer Ähren
        en: oblong head of several spikes
      second:
        de: eine dünne Ähre
        en: one thin spike
    - character:
        de: Blätter
        en: Leaves
      first:
        de: gekrümmt, Spitzen abgestorben
        en: curled, tips dead
      second:
        de: steif aufrecht
        en: stiffly upright
- species: [Carex davalliana, Carex echinata]
  differences:
    - character:
        de: Ähren
        en: Spikes
      first:
        de: eine, Pflanze zweihäusig
        en: one, plant dioecious
      second:
        de: drei bis fünf, sternförmig
        en: three to five, star-shaped
- species: [Carex disticha, Carex leporina]
  differences:
    - character:
        de: Ähren
        en: Spikes
      first:
        de: 15–30
        en: 15–30
      second:
        de: vier bis sieben
        en: four to seven
    - character:
        de: Wuchs
        en: Habit
      first:
        de: mit langem Rhizom
        en: with a long rhizome
      second:
        de: horstig
        en: tufted
- species: [Carex disticha, Carex paniculata]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: ährig, dicht
        en: spike-like, dense
      second:
        de: rispig verzweigt
        en: branched as a panicle
    - character:
        de: Wuchs
        en: Habit
      first:
        de: rasig
        en: patch-forming
      second:
        de: in großen Bulten
        en: in large tussocks
- species: [Carex echinata, Carex muricata aggr.]
  differences:
    - character:
        de: Männliche Blüten
        en: Male flowers
      first:
        de: am Grund der Ähren
        en: at the base of the spikes
      second:
        de: an der Spitze der Ähren
        en: at the tip of the spikes
    - character:
        de: Standort
        en: Habitat
      first:
        de: saure Moore
        en: acid mires
      second:
        de: Säume und Wegränder
        en: woodland margins and waysides
- species: [Carex elata, Carex nigra]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: hohe Bulte
        en: tall tussocks
      second:
        de: niedrig, meist mit Ausläufern
        en: low, usually with rhizomes
    - character:
        de: Grundscheiden
        en: Basal sheaths
      first:
        de: gelbbraun, netzfaserig
        en: yellow-brown, with fibre network
      second:
        de: braun, ohne Fasernetz
        en: brown, without fibre network
- species: [Carex ferruginea, Carex sempervirens]
  differences:
    - character:
        de: Weibliche Ähren
        en: Female spikes
      first:
        de: nickend
        en: nodding
      second:
        de: aufrecht
        en: upright
    - character:
        de: Wuchs
        en: Habit
      first:
        de: mit Ausläufern, Scheiden rostrot
        en: rhizomatous, sheaths rusty red
      second:
        de: horstig, mit Faserschopf
        en: tufted, with a fibrous collar
- species: [Carex firma, Carex sempervirens]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: meist unter 5 cm, starr spreizend
        en: mostly under 5 cm, rigidly spreading
      second:
        de: viel länger, biegsam
        en: much longer, flexible
- species: [Carex flacca, Carex nigra]
  differences:
    - character:
        de: Narben
        en: Stigmas
      first:
        de: drei
        en: three
      second:
        de: zwei
        en: two
    - character:
        de: Weibliche Ähren
        en: Female spikes
      first:
        de: gestielt, oft nickend
        en: stalked, often nodding
      second:
        de: sitzend, aufrecht
        en: stalkless, upright
- species: [Carex flacca, Carex panicea]
  differences:
    - character:
        de: Weibliche Ähren
        en: Female spikes
      first:
        de: dicht, zuletzt nickend
        en: dense, finally nodding
      second:
        de: locker, aufrecht
        en: loose, upright
    - character:
        de: Männliche Ähren
        en: Male spikes
      first:
        de: meist zwei
        en: usually two
      second:
        de: eine
        en: one
- species: [Carex flava, Carex pallescens]
  differences:
    - character:
        de: Schläuche
        en: Utricles
      first:
        de: gelb, mit gebogenem Schnabel
        en: yellow, with a curved beak
      second:
        de: bleichgrün, schnabellos
        en: pale green, beakless
- species: [Carex hirta, Carex vesicaria]
  differences:
    - character:
        de: Schläuche, Scheiden
        en: Utricles, sheaths
      first:
        de: behaart
        en: hairy
      second:
        de: kahl
        en: hairless
- species: [Carex leporina, Carex muricata aggr.]
  differences:
    - character:
        de: Schläuche
        en: Utricles
      first:
        de: anliegend, geflügelt
        en: appressed, winged
      second:
        de: spreizend, ungeflügelt
        en: spreading, unwinged
- species: [Carex nigra, Carex panicea]
  differences:
    - character:
        de: Schläuche
        en: Utricles
      first:
        de: flach, dicht, zweinarbig
        en: flat, crowded, two stigmas
      second:
        de: aufgeblasen, locker, dreinarbig
        en: inflated, spaced, three stigmas
- species: [Carex pallescens, Carex sylvatica]
  differences:
    - character:
        de: Schläuche
        en: Utricles
      first:
        de: schnabellos, dicht stehend
        en: beakless, crowded
      second:
        de: lang geschnäbelt, locker stehend
        en: long-beaked, spaced
- species: [Carex pendula, Carex sylvatica]
  differences:
    - character:
        de: Ähren
        en: Spikes
      first:
        de: dicht, 5–15 cm
        en: dense, 5–15 cm
      second:
        de: locker, 2–5 cm
        en: loose, 2–5 cm
    - character:
        de: Blattbreite
        en: Leaf width
      first:
        de: 1–2 cm
        en: 1–2 cm
      second:
        de: 4–8 mm
        en: 4–8 mm
- species: [Carex rostrata, Carex vesicaria]
  differences:
    - character:
        de: Schläuche
        en: Utricles
      first:
        de: plötzlich geschnäbelt, waagrecht
        en: abruptly beaked, horizontal
      second:
        de: allmählich geschnäbelt, schräg aufrecht
        en: gradually beaked, ascending
    - character:
        de: Stängel
        en: Stem
      first:
        de: stumpfkantig, Laub graugrün
        en: bluntly angled, foliage grey-green
      second:
        de: scharfkantig, Laub hellgrün
        en: sharply angled, foliage bright green
- species: [Eleocharis palustris, Trichophorum cespitosum]
  differences:
    - character:
        de: Oberste Scheide
        en: Top sheath
      first:
        de: ohne Spreite
        en: without a blade
      second:
        de: mit kurzer Spreite
        en: with a short blade
    - character:
        de: Wuchs
        en: Habit
      first:
        de: kriechend
        en: creeping
      second:
        de: dichte Horste
        en: dense tufts
- species: [Eriophorum angustifolium, Eriophorum latifolium]
  differences:
    - character:
        de: Ährchenstiele
        en: Spikelet stalks
      first:
        de: glatt
        en: smooth
      second:
        de: rau
        en: rough
    - character:
        de: Blatt
        en: Leaf
      first:
        de: rinnig, lange dreikantige Spitze
        en: channelled, long three-sided tip
      second:
        de: flach, kurze Spitze
        en: flat, short tip
- species: [Eriophorum angustifolium, Eriophorum vaginatum]
  differences:
    - character:
        de: Wollköpfe
        en: Cotton heads
      first:
        de: mehrere, hängend
        en: several, hanging
      second:
        de: einer, aufrecht
        en: one, upright
- species: [Eriophorum scheuchzeri, Eriophorum vaginatum]
  differences:
    - character:
        de: Wuchs
        en: Habit
      first:
        de: mit Ausläufern
        en: with rhizomes
      second:
        de: dichte Horste
        en: dense tussocks
    - character:
        de: Oberste Scheide
        en: Top sheath
      first:
        de: kaum erweitert
        en: scarcely widened
      second:
        de: aufgeblasen
        en: inflated
- species: [Schoenus nigricans, Trichophorum cespitosum]
  differences:
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: schwarzer Kopf mit langem Hüllblatt
        en: black head with a long bract
      second:
        de: ein winziges braunes Ährchen
        en: one tiny brown spikelet
- species: [Scirpus sylvaticus, Luzula sylvatica]
  differences:
    - character:
        de: Blattrand
        en: Leaf margin
      first:
        de: kahl, rau
        en: hairless, rough
      second:
        de: lang bewimpert
        en: with long hairs
    - character:
        de: Stängel
        en: Stem
      first:
        de: dreikantig
        en: triangular
      second:
        de: rund
        en: round
