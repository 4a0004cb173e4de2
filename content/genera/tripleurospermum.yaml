scientific_name: Tripleurospermum
family: Asteraceae
common_names:
  de: Strandkamillen
  en: Scentless mayweeds
intro:
  de: >-
    Kamillenähnliche Kräuter der Nordhalbkugel, die lange zu Matricaria gerechnet wurden. Bei
    uns wächst eine Art auf Äckern und Schutt, eine zweite an den Küsten. Abgetrennt werden sie
    wegen des Baus ihrer Früchte.
  en: >-
    Chamomile-like herbs of the northern hemisphere that were long included in Matricaria. One
    species grows here on fields and waste ground and a second on the coast. The structure of
    their fruits sets them apart.
features:
  - organ: fruit
    de: Früchte mit drei kräftigen Rippen und zwei Öldrüsen
    en: Fruits with three strong ribs and two oil glands
  - organ: flower
    de: Köpfchenboden markig, ohne Spreublätter
    en: Receptacle solid, without scales
  - organ: leaf
    de: Blätter fädlich zerteilt, kaum riechend
    en: Leaves cut into threads, scarcely scented
