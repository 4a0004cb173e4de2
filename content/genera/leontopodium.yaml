scientific_name: Leontopodium
family: Asteraceae
common_names:
  de: Edelweiß
  en: Edelweisses
intro:
  de: >-
    Die meisten der mehreren Dutzend Arten wachsen im Himalaja und in den Gebirgen und Steppen
    Chinas. Europa erreichte die Gattung erst im Eiszeitalter. Filzige Hochblätter fassen mehrere
    Köpfchen zu einer Scheinblüte zusammen.
  en: >-
    Most of the several dozen species grow in the Himalaya and in the mountains and steppes of
    China. The genus reached Europe only during the ice ages. Felted leaves gather several heads
    into one false flower.
features:
  - organ: flower
    de: Köpfchen von einem Stern weißfilziger Hochblätter umgeben
    en: Heads surrounded by a star of white-felted leaves
  - organ: leaf
    de: Blätter schmal, ganzrandig, wollig
    en: Leaves narrow, entire, woolly
