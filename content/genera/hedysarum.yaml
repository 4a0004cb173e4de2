scientific_name: Hedysarum
family: Fabaceae
common_names:
  de: Süßklee
  en: Sweetvetches
intro:
  de: >-
    Die Stauden der Gebirge und Steppen der Nordhalbkugel sind in den Alpen mit wenigen Arten
    vertreten. Blühend erinnern sie an Tragant oder Esparsette, doch die kettenartige Frucht verrät
    sie sofort.
  en: >-
    These perennials of northern mountains and steppes have few species in the Alps. In flower
    they recall milk-vetch or sainfoin, but the chain-like fruit gives them away at once.
features:
  - organ: fruit
    de: Flache Gliederhülse mit rundlichen Abschnitten
    en: Flat, jointed pod with roundish segments
  - organ: flower
    de: Purpurne Trauben über unpaarig gefiederten Blättern
    en: Purple racemes above odd-pinnate leaves
