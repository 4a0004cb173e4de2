scientific_name: Nymphaea
family: Nymphaeaceae
common_names:
  de: Seerosen
  en: White water-lilies
intro:
  de: >-
    Etwa fünfzig Arten in stillen Gewässern fast der ganzen Welt, benannt nach den Nymphen der
    griechischen Sage. Ihre Blüten zeigen lehrbuchhaft alle Übergänge zwischen Kron- und Staubblättern.
    Gartenhybriden werden oft ausgesetzt.
  en: >-
    About fifty species of quiet waters almost worldwide, named after the nymphs of Greek myth.
    Their flowers show every transition between petal and stamen in textbook fashion. Garden hybrids
    are often planted in the wild.
features:
  - organ: flower
    de: Vier grüne Kelchblätter, viele große Kronblätter
    en: Four green sepals, many large petals
  - organ: leaf
    de: Blätter rundlich, Nerven am Rand netzig verbunden
    en: Leaves roundish, veins joined in a net at the margin
