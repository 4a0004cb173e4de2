scientific_name: Parnassia
family: Celastraceae
common_names:
  de: Herzblatt
  en: Grasses-of-Parnassus
intro:
  de: >-
    Die Gattung ist in den Gebirgen Asiens vielgestaltig, in Europa wächst nur eine Art. Benannt
    ist sie nach dem griechischen Musenberg Parnass. Ältere Floren stellen sie zu den Steinbrechgewächsen
    oder in eine eigene Familie.
  en: >-
    The genus is diverse in the mountains of Asia, while Europe has only one species. It is named
    after Parnassus, the Greek mountain of the Muses. Older floras place it among the saxifrages
    or in its own family.
features:
  - organ: flower
    de: Fünf gefranste, unfruchtbare Staubblätter neben fünf fruchtbaren
    en: Five fringed sterile stamens beside five fertile ones
  - organ: habit
    de: Kahle Rosettenstaude mit einblütigen Stängeln
    en: Hairless rosette perennial with one-flowered stems
