scientific_name: Sibbaldia
family: Rosaceae
common_names:
  de: Gelbling
  en: Sibbaldias
intro:
  de: >-
    Die kleine Gattung kälteliebender Zwergstauden hat ihren Schwerpunkt in den Gebirgen Asiens.
    Ihre einzige Art in den Alpen sieht aus wie ein Fingerkraut mit verkümmerten Blüten.
  en: >-
    This small genus of cold-loving dwarf perennials is centred on the mountains of Asia. Its
    only species in the Alps looks like a cinquefoil with stunted flowers.
features:
  - organ: flower
    de: Winzige Kronblätter, meist nur fünf Staubblätter
    en: Tiny petals, usually only five stamens
  - organ: leaf
    de: Blätter dreizählig, Blättchen vorn dreizähnig
    en: Leaves trifoliate, leaflets three-toothed at the tip
