scientific_name: Teucrium
family: Lamiaceae
common_names:
  de: Gamander
  en: Germanders
intro:
  de: >-
    Gamander sind bittere Kräuter und Halbsträucher mit Schwerpunkt im Mittelmeergebiet; viele
    enthalten leberschädigende Stoffe. Ihre Oberlippe ist so tief gespalten, dass die Hälften
    zur Unterlippe gerückt sind und die Staubblätter frei stehen.
  en: >-
    Germanders are bitter herbs and subshrubs centred on the Mediterranean; many contain substances
    that damage the liver. Their upper lip is so deeply split that its halves have joined the
    lower lip, leaving the stamens exposed.
features:
  - organ: flower
    de: Scheinbar nur eine fünflappige Unterlippe
    en: Seemingly just one five-lobed lower lip
  - organ: flower
    de: Krone abfallend, innen ohne Haarring
    en: Corolla falling, without a hair ring inside
