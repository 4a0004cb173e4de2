scientific_name: Coeloglossum
family: Orchidaceae
common_names:
  de: Hohlzungen
  en: Frog orchids
intro:
  de: >-
    Die einzige Art ist rund um die Nordhalbkugel in mageren Rasen verbreitet. Sie bastardiert
    mit den Fingerwurzen und wird aufgrund von Erbgutdaten oft zu Dactylorhiza gestellt.
  en: >-
    The only species is found in poor grassland all round the northern hemisphere. It hybridises
    with the marsh- and spotted-orchids and, on DNA evidence, is often placed in Dactylorhiza.
features:
  - organ: flower
    de: Grünliche Helmblüten mit zungenförmiger, dreizähniger Lippe
    en: Greenish hooded flowers with a strap-like, three-toothed lip
  - organ: flower
    de: Sporn sehr kurz, sackförmig
    en: Spur very short, pouch-like
