scientific_name: Avena
family: Poaceae
common_names:
  de: Hafer
  en: Oats
intro:
  de: >-
    Einjährige Rispengräser aus dem Mittelmeerraum und Vorderasien, darunter der Saat-Hafer und
    mehrere Ackerwildgräser. Die ausdauernden Verwandten der Wiesen haben kleinere, aufrechte
    Ährchen und stehen heute in eigenen Gattungen.
  en: >-
    Annual panicled grasses from the Mediterranean and western Asia, among them the cultivated
    oat and several arable weeds. Their perennial meadow relatives with smaller spikelets are
    now placed in separate genera.
features:
  - organ: flower
    de: Große, hängende Ährchen in lockerer Rispe
    en: Large, hanging spikelets in an open panicle
  - organ: flower
    de: Hüllspelzen vielnervig, die Blüten umschließend
    en: Glumes many-veined, enclosing the florets
