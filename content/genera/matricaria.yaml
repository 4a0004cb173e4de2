scientific_name: Matricaria
family: Asteraceae
common_names:
  de: Kamillen
  en: Mayweeds
intro:
  de: >-
    Eine kleine Gattung duftender Einjähriger auf Äckern und Trittstellen. Ihre Namen wurden mehrfach
    umgestellt, sodass ältere Bücher sie als Chamomilla führen. Den sichersten Hinweis gibt ein
    längs halbiertes Köpfchen.
  en: >-
    A small genus of scented annuals of fields and trodden ground. Their names have been rearranged
    several times, so that older books list them as Chamomilla. A head cut in half lengthwise
    gives the surest clue.
features:
  - organ: flower
    de: Köpfchenboden kegelförmig, hohl, ohne Spreublätter
    en: Receptacle conical, hollow, without scales
  - organ: leaf
    de: Blätter kahl, fein zerteilt, aromatisch
    en: Leaves hairless, finely cut, aromatic
