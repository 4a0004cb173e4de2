scientific_name: Pseudotsuga
family: Pinaceae
common_names:
  de: Douglasien
  en: Douglas firs
intro:
  de: >-
    Die wenigen Arten stammen aus dem westlichen Nordamerika und aus Ostasien und sind trotz tannenähnlicher
    Nadeln am nächsten mit den Lärchen verwandt. Eine gepflanzte Douglasie gilt als höchster Baum
    Deutschlands.
  en: >-
    The few species come from western North America and East Asia and, despite their fir-like
    needles, are most closely related to the larches. A planted Douglas Fir is reckoned the tallest
    tree in Germany.
features:
  - organ: fruit
    de: Dreizipflige Deckschuppen ragen aus dem Zapfen
    en: Three-pointed bracts project from the cone
  - organ: stem
    de: Knospen lang, spitz, glänzend braun
    en: Buds long, pointed, glossy brown
