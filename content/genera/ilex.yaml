scientific_name: Ilex
family: Aquifoliaceae
common_names:
  de: Stechpalmen
  en: Hollies
intro:
  de: >-
    Mehrere Hundert Bäume und Sträucher, überwiegend in den Tropen und Subtropen, darunter der
    südamerikanische Mate-Strauch. Nur eine Art ist in Mitteleuropa heimisch. Bei den Römern bezeichnete
    ilex die ähnlich belaubte Stein-Eiche.
  en: >-
    Several hundred trees and shrubs, mostly tropical and subtropical, among them the South American
    maté. Only one species is native to Central Europe. To the Romans, ilex meant the holm oak,
    which has similar foliage.
features:
  - organ: leaf
    de: Blätter wechselständig, ledrig, oft stachelig gezähnt
    en: Leaves alternate, leathery, often spiny-toothed
  - organ: fruit
    de: Steinfrucht mit meist vier Kernen, nur an weiblichen Pflanzen
    en: Drupe, usually with four stones, on female plants only
