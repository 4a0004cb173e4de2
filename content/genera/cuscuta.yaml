scientific_name: Cuscuta
family: Convolvulaceae
common_names:
  de: Seiden, Teufelszwirn
  en: Dodders
intro:
  de: >-
    Seiden sind windende Vollschmarotzer, die nach der Keimung den Kontakt zum Boden aufgeben
    und die Leitbahnen fremder Stängel anzapfen. Früher bildeten sie die Familie Cuscutaceae.
    Die Wirtspflanze gibt oft den ersten Hinweis auf die Art.
  en: >-
    Dodders are twining total parasites that give up contact with the soil after germinating and
    tap the veins of other plants' stems. They once formed the family Cuscutaceae. The host is
    often the first clue to the species.
features:
  - organ: stem
    de: Stängel fadenförmig, gelb oder rot, ohne grüne Blätter
    en: Stem thread-like, yellow or red, without green leaves
  - organ: flower
    de: Blüten winzig, fleischig, in Knäueln
    en: Flowers tiny, fleshy, in tight clusters
