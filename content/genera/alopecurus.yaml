scientific_name: Alopecurus
family: Poaceae
common_names:
  de: Fuchsschwanzgräser
  en: Foxtails
intro:
  de: >-
    Ein- und mehrjährige Gräser feuchter Wiesen, Flutrasen und Äcker mit walzlichen, weichen Ährenrispen.
    Anders als bei den Lieschgräsern entspringt die Granne der Deckspelze, sodass jedes Ährchen
    nur eine trägt.
  en: >-
    Annual and perennial grasses of damp meadows, flooded turf and arable land, with soft, cylindrical
    heads. Unlike that of the cat's-tails, the awn arises from the lemma, so each spikelet has
    only one.
features:
  - organ: flower
    de: Dichte, walzliche Ährenrispe aus einblütigen Ährchen
    en: Dense, cylindrical head of one-flowered spikelets
  - organ: flower
    de: Hüllspelzen unbegrannt, unten verwachsen; eine Deckspelzengranne
    en: Glumes awnless, joined below; one lemma awn
