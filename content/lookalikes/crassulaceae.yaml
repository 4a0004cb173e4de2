- species: [Sedum acre, Sedum sexangulare]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: eiförmig, ohne Sporn
        en: ovoid, without a spur
      second:
        de: walzlich, gespornt, sechszeilig
        en: cylindrical, spurred, in six rows
    - character:
        de: Kronblätter
        en: Petals
      first:
        de: 6–8 mm
        en: 6–8 mm
      second:
        de: 4–5 mm
        en: 4–5 mm
- species: [Sedum album, Sedum atratum]
  differences:
    - character:
        de: Kriechtriebe
        en: Creeping shoots
      first:
        de: zahlreich
        en: numerous
      second:
        de: fehlen
        en: absent
    - character:
        de: Blüten
        en: Flowers
      first:
        de: viele, weiß, ausgebreitet
        en: many, white, wide open
      second:
        de: wenige, rötlich, halb geschlossen
        en: few, reddish, half closed
- species: [Sedum album, Sedum sexangulare]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: weiß
        en: white
      second:
        de: gelb
        en: yellow
    - character:
        de: Blätter
        en: Leaves
      first:
        de: locker, um 1 cm lang
        en: spaced, about 1 cm long
      second:
        de: dicht sechszeilig, um 5 mm
        en: in six dense rows, 5 mm
- species: [Sempervivum arachnoideum, Sempervivum montanum]
  differences:
    - character:
        de: Rosette
        en: Rosette
      first:
        de: weiß übersponnen
        en: covered with a white web
      second:
        de: drüsig, ohne Gespinst
        en: glandular, without a web
    - character:
        de: Blüte
        en: Flower
      first:
        de: leuchtend karminrosa
        en: bright carmine pink
      second:
        de: trüb rotviolett
        en: dull reddish violet
