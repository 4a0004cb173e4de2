scientific_name: Nigritella
family: Orchidaceae
common_names:
  de: Kohlröschen, Männertreu
  en: Vanilla orchids
intro:
  de: >-
    Kleine, nach Vanille duftende Orchideen europäischer Gebirge mit schwarzroten bis rosa Blütenköpfen.
    Mehrere Kleinarten bilden Samen ohne Befruchtung. Mit den Händelwurzen kreuzen sie sich und
    werden oft zu diesen gezählt.
  en: >-
    Small, vanilla-scented orchids of European mountains with blackish-red to pink heads. Several
    microspecies set seed without fertilisation. They cross with the fragrant orchids and are
    often classed with them.
features:
  - organ: flower
    de: Dichter, kurzer Kopf, Lippe nach oben weisend
    en: Short, dense head, lip pointing upwards
  - organ: leaf
    de: Zahlreiche grasartige Blätter
    en: Numerous grass-like leaves
