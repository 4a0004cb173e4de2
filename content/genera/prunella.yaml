scientific_name: Prunella
family: Lamiaceae
common_names:
  de: Braunellen
  en: Selfheals
intro:
  de: >-
    Braunellen sind niedrige, geruchlose Stauden der Wiesen und Magerrasen. Die drei mitteleuropäischen
    Arten unterscheiden sich in Blütengröße, Farbe und Blattschnitt. Nach dem Verblühen bleiben
    ihre Köpfe als braune Zäpfchen stehen.
  en: >-
    Selfheals are low, scentless perennials of meadows and unimproved grassland. The three Central
    European species differ in flower size, colour and leaf lobing. After flowering their heads
    remain standing like little brown cones.
features:
  - organ: flower
    de: Dichter endständiger Blütenkopf mit breiten, rundlichen Tragblättern
    en: Dense terminal flower head with broad, rounded bracts
  - organ: flower
    de: Kelch zweilippig, abgeflacht, zur Fruchtzeit geschlossen
    en: Calyx two-lipped, flattened, closed in fruit
