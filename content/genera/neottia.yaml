scientific_name: Neottia
family: Orchidaceae
common_names:
  de: Nestwurzen
  en: Bird's-nest orchids
intro:
  de: >-
    Im engen Sinn umfasst die Gattung Waldorchideen ohne grüne Blätter, die sich vollständig von
    Pilzen ernähren lassen. In Europa wächst davon eine Art. Neottia ist das griechische Wort
    für Nest.
  en: >-
    In the narrow sense the genus comprises woodland orchids without green leaves that are fed
    entirely by fungi. One of these species grows in Europe. Neottia is the Greek word for nest.
features:
  - organ: habit
    de: Pflanze braun, nur mit Schuppenblättern
    en: Plant brown, with scale leaves only
  - organ: flower
    de: Spornlose Lippe mit zwei Lappen
    en: Spurless lip with two lobes
