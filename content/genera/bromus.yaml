scientific_name: Bromus
family: Poaceae
common_names:
  de: Trespen
  en: Bromes
intro:
  de: >-
    Artenreiche Gattung einjähriger Acker- und Ruderalgräser sowie ausdauernder Rasen- und Waldgräser
    mit großen Ährchen. Manche Floren trennen Bromopsis und Anisantha ab. Von den Schwingeln unterscheidet
    sie der Ansatz der Granne unterhalb der Spelzenspitze.
  en: >-
    A large genus of annual weeds and perennial grassland and woodland grasses with big spikelets.
    Some floras split off Bromopsis and Anisantha. It differs from the fescues in the awn arising
    below the tip of the lemma.
features:
  - organ: flower
    de: Vielblütige Ährchen, meist über 15 mm, in Rispen
    en: Many-flowered spikelets, mostly over 15 mm, in panicles
  - organ: flower
    de: Granne knapp unter der zweizähnigen Spelzenspitze
    en: Awn just below the two-toothed lemma tip
  - organ: leaf
    de: Blattscheiden geschlossen, oft behaart
    en: Leaf sheaths closed, often hairy
