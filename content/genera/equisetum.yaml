scientific_name: Equisetum
family: Equisetaceae
common_names:
  de: Schachtelhalm
  en: Horsetails
intro:
  de: >-
    Die einzige lebende Gattung ihrer Familie zählt weniger als zwanzig Arten, meist auf feuchten
    Böden. Equisetum heißt «Pferdeborste». Bestimmt wird nach Scheidenzähnen, Ästen und dem Querschnitt
    des Stängels.
  en: >-
    The only living genus of its family has fewer than twenty species, mostly on damp soil. Equisetum
    means 'horse bristle'. They are identified by sheath teeth, branches and the cross-section
    of the stem.
features:
  - organ: stem
    de: Stängel gegliedert, gerippt, an den Knoten auseinanderziehbar
    en: Stem jointed, ribbed, pulling apart at the nodes
  - organ: leaf
    de: Zu gezähnten Scheiden verwachsen
    en: Fused into toothed sheaths
  - organ: fruit
    de: Endständige, zapfenartige Sporenähre
    en: Terminal, cone-like spore spike
