scientific_name: Tulipa
family: Liliaceae
common_names:
  de: Tulpen
  en: Tulips
intro:
  de: >-
    Zwiebelpflanzen der Steppen und Gebirge Zentralasiens und des Mittelmeerraums, seit dem 16.
    Jahrhundert in Europas Gärten. Der Name geht auf ein Wort für Turban zurück. Ihr Saft kann
    die Haut reizen.
  en: >-
    Bulbous plants of the steppes and mountains of central Asia and the Mediterranean, grown in
    European gardens since the sixteenth century. The name goes back to a word for turban. Their
    sap can irritate the skin.
features:
  - organ: flower
    de: Meist eine große, aufrechte, glockige Blüte
    en: Usually one large, upright, bell-shaped flower
  - organ: flower
    de: Narbe ohne Griffel auf dem Fruchtknoten sitzend
    en: Stigma sitting on the ovary without a style
