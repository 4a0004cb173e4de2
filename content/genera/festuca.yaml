scientific_name: Festuca
family: Poaceae
common_names:
  de: Schwingel
  en: Fescues
intro:
  de: >-
    Sehr artenreiche Gattung ausdauernder Gräser von der Steppe bis zum Hochgebirge. Die borstblättrigen
    Arten bestimmt man am Blattquerschnitt; die breitblättrigen mit Öhrchen werden heute oft zu
    Lolium oder Schedonorus gestellt.
  en: >-
    A very large genus of perennial grasses ranging from steppe to high mountains. The bristle-leaved
    species are identified from leaf sections; the broad-leaved ones with auricles are now often
    placed in Lolium or Schedonorus.
features:
  - organ: flower
    de: Mehrblütige Ährchen in Rispen, Hüllspelzen kurz
    en: Several-flowered spikelets in panicles, glumes short
  - organ: flower
    de: Deckspelzen am Rücken gerundet, spitz oder endständig begrannt
    en: Lemmas rounded on the back, pointed or awned at the tip
