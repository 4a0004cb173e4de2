scientific_name: Atropa
family: Solanaceae
common_names:
  de: Tollkirschen
  en: Deadly nightshades
intro:
  de: >-
    Die wenigen Arten sind große Stauden Europas, Nordafrikas und Asiens und gehören zu den gefährlichsten
    Giftpflanzen dieser Gebiete. Nach ihnen ist das Alkaloid Atropin benannt, das Pupillen weitet
    und Herzrasen sowie Verwirrung auslöst.
  en: >-
    The few species are large perennials of Europe, North Africa and Asia and rank among the most
    dangerous plants of those regions. They gave their name to the alkaloid atropine, which dilates
    the pupils and causes a racing heart and delirium.
features:
  - organ: flower
    de: Blüten einzeln, röhrig-glockig, mit getrennten Staubbeuteln
    en: Flowers solitary, tubular to bell-shaped, with separate anthers
  - organ: fruit
    de: Beere auf vergrößertem, ausgebreitetem Kelch
    en: Berry on an enlarged, spreading calyx
