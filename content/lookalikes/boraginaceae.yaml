- species: [Myosotis alpestris, Myosotis arvensis]
  differences:
    - character:
        de: Krone
        en: Corolla
      first:
        de: 6–9 mm, flach
        en: 6–9 mm, flat
      second:
        de: 2–4 mm, vertieft
        en: 2–4 mm, cupped
    - character:
        de: Fruchtstiel
        en: Fruit stalk
      first:
        de: etwa kelchlang
        en: about as long as the calyx
      second:
        de: doppelt so lang wie der Kelch
        en: twice as long as the calyx
- species: [Myosotis alpestris, Myosotis scorpioides]
  differences:
    - character:
        de: Kelch
        en: Calyx
      first:
        de: tief geteilt, dicht behaart
        en: deeply divided, densely hairy
      second:
        de: zu einem Drittel geteilt, spärlich behaart
        en: divided one third, sparsely hairy
    - character:
        de: Wuchs
        en: Habit
      first:
        de: Horst mit Grundblättern
        en: clump with basal leaves
      second:
        de: kriechend, mit Ausläufern
        en: creeping, with runners
- species: [Myosotis arvensis, Myosotis scorpioides]
  differences:
    - character:
        de: Kelchhaare
        en: Calyx hairs
      first:
        de: abstehend, hakig
        en: spreading, hooked
      second:
        de: anliegend, gerade
        en: appressed, straight
    - character:
        de: Krone
        en: Corolla
      first:
        de: 2–4 mm, vertieft
        en: 2–4 mm, cupped
      second:
        de: 6–10 mm, flach
        en: 6–10 mm, flat
- species: [Pulmonaria obscura, Pulmonaria officinalis]
  differences:
    - character:
        de: Sommerblätter
        en: Summer leaves
      first:
        de: ungefleckt oder blassgrün gefleckt
        en: unspotted or faintly green-spotted
      second:
        de: scharf weiß gefleckt
        en: sharply white-spotted
    - character:
        de: Blattstiel
        en: Leaf stalk
      first:
        de: meist länger als die Spreite
        en: usually longer than the blade
      second:
        de: meist kürzer als die Spreite
        en: usually shorter than the blade
- species: [Symphytum officinale, Pulmonaria obscura]
  differences:
    - character:
        de: Stängelblätter
        en: Stem leaves
      first:
        de: weit herablaufend
        en: long-decurrent
      second:
        de: sitzend, kaum herablaufend
        en: sessile, scarcely decurrent
    - character:
        de: Krone
        en: Corolla
      first:
        de: hängende Röhre mit winzigen Zipfeln
        en: hanging tube with tiny lobes
      second:
        de: offener Trichter
        en: open funnel
