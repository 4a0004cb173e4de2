scientific_name: Epilobium
family: Onagraceae
common_names:
  de: Weidenröschen
  en: Willowherbs
intro:
  de: >-
    Weidenähnliche Blätter und rosa Blüten gaben diesen Stauden ihren Namen. Zum Bestimmen prüft
    man, ob die Narbe keulig oder vierteilig ist und ob der Stängel Leisten oder abstehende Haare
    trägt. Bastarde sind häufig.
  en: >-
    Willow-like leaves gave these pink-flowered perennials their name. To identify one, check
    whether the stigma is club-shaped or four-lobed and whether the stem has raised lines or spreading
    hairs. Hybrids are common.
features:
  - organ: fruit
    de: Lange, schmale Kapsel, Samen mit Haarschopf
    en: Long, narrow capsule, seeds with a tuft of hairs
  - organ: flower
    de: Vier rosa bis purpurne Kronblätter
    en: Four pink to purple petals
