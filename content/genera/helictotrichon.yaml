scientific_name: Helictotrichon
family: Poaceae
common_names:
  de: Wiesenhafer
  en: Perennial oat-grasses
intro:
  de: >-
    Ausdauernde, haferähnliche Horstgräser magerer Wiesen und Gebirgsrasen. Der Name bedeutet
    gedrehtes Haar und beschreibt die Granne. Neuere Bearbeitungen verteilen die heimischen Arten
    auch auf Avenula und Helictochloa.
  en: >-
    Perennial, oat-like tufted grasses of poor meadows and mountain turf. The name means twisted
    hair and describes the awn. Recent treatments also divide the native species between Avenula
    and Helictochloa.
features:
  - organ: flower
    de: Aufrechte, glänzende Ährchen über 1 cm
    en: Upright, shining spikelets over 1 cm
  - organ: flower
    de: Jede Blüte mit geknieter, gedrehter Rückengranne
    en: Every floret with a bent, twisted awn on its back
