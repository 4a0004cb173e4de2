scientific_name: Vincetoxicum
family: Apocynaceae
common_names:
  de: Schwalbenwurzen
  en: Swallow-worts
intro:
  de: >-
    Diese aufrechten oder windenden Giftpflanzen vertreten bei uns die überwiegend tropischen
    Seidenpflanzen, die früher als Asclepiadaceae eine eigene Familie bildeten. Wie bei Orchideen
    wird ihr Pollen in ganzen Paketen übertragen.
  en: >-
    These upright or twining poisonous plants are our representatives of the mainly tropical milkweeds,
    which used to form their own family, Asclepiadaceae. As in orchids, their pollen is transferred
    in whole packets.
features:
  - organ: flower
    de: Blüten klein, sternförmig, mit fünflappiger Nebenkrone
    en: Flowers small, star-shaped, with a five-lobed corona
  - organ: fruit
    de: Spindelförmige Bälge voller Schopfsamen
    en: Spindle-shaped follicles full of plumed seeds
