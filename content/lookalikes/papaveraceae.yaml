- species: [Corydalis cava, Fumaria officinalis]
  differences:
    - character:
        de: Blüte
        en: Flower
      first:
        de: 2–3 cm, lang gespornt
        en: 2–3 cm, long-spurred
      second:
        de: unter 1 cm, dunkle Spitze
        en: under 1 cm, dark-tipped
    - character:
        de: Frucht
        en: Fruit
      first:
        de: längliche Kapsel
        en: elongated capsule
      second:
        de: kugeliges Nüsschen
        en: globose nutlet
- species: [Papaver dubium, Papaver rhoeas]
  differences:
    - character:
        de: Kapsel
        en: Capsule
      first:
        de: keulig, mindestens doppelt so lang wie breit
        en: club-shaped, at least twice its width
      second:
        de: kaum länger als breit
        en: barely longer than wide
    - character:
        de: Blütenstiel
        en: Flower stalk
      first:
        de: anliegend behaart
        en: hairs appressed
      second:
        de: meist abstehend behaart
        en: hairs usually spreading
