scientific_name: Arum
family: Araceae
common_names:
  de: Aronstäbe
  en: Lords-and-ladies
intro:
  de: >-
    Giftige Knollenstauden mit Schwerpunkt am Mittelmeer, deren Blütenstand als Kesselfalle kleine
    Fliegen und Mücken festhält. Der wintergrüne, weiß geaderte Italienische Aronstab verwildert
    zunehmend neben der heimischen Art.
  en: >-
    Poisonous tuberous perennials centred on the Mediterranean, whose inflorescence is a trap
    that detains small flies and midges. The winter-green, white-veined Italian species increasingly
    escapes alongside the native one.
features:
  - organ: flower
    de: Kolben mit nackter Keule in tütenförmigem Hüllblatt
    en: Spadix with a bare club inside a cowl-shaped bract
  - organ: leaf
    de: Pfeilförmige, netznervige Grundblätter
    en: Arrow-shaped, net-veined basal leaves
