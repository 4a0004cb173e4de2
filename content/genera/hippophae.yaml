scientific_name: Hippophae
family: Elaeagnaceae
common_names:
  de: Sanddorn
  en: Sea-buckthorns
intro:
  de: >-
    Die wenigen Arten dieser Dornsträucher stammen aus den Gebirgen Innerasiens; eine reicht bis
    an die Küsten Europas. Sie sind windblütig, äußerst lichtbedürftig und werden oft zur Festigung
    von Böschungen gepflanzt.
  en: >-
    The few species of these thorny shrubs come from the mountains of inner Asia, one extending
    to the coasts of Europe. They are wind-pollinated, need full light and are often planted to
    stabilise banks.
features:
  - organ: flower
    de: Blüten zweihäusig, unscheinbar, mit zwei Kelchzipfeln
    en: Flowers dioecious, inconspicuous, with two calyx lobes
  - organ: fruit
    de: Frucht orange, saftig, einsamig
    en: Fruit orange, juicy, one-seeded
