scientific_name: Sapindaceae
synonyms: []
common_names:
  de: Seifenbaumgewächse
  en: Soapberry family
intro:
  de: >-
    Zu dieser überwiegend tropischen Familie zählt man heute auch die Ahorne und die Rosskastanien,
    die in älteren Floren als Aceraceae und Hippocastanaceae geführt werden. Unsere Vertreter
    sind Bäume mit gegenständigen, handnervigen Blättern. Ihre Blüten bieten auf einer Scheibe
    Nektar an und sind oft funktionell eingeschlechtig. Der Name verweist auf schäumende Saponine.
  en: >-
    This mainly tropical family now includes the maples and horse-chestnuts, which older floras
    list as Aceraceae and Hippocastanaceae. Our representatives are trees with opposite, palmately
    veined leaves. Their flowers offer nectar on a disc and are often functionally unisexual.
    The family name refers to the foaming saponins that many members contain.
features:
  - organ: leaf
    de: Gehölze mit gegenständigen, handförmig gelappten oder gefingerten Blättern
    en: Woody plants with opposite, palmately lobed or digitate leaves
  - organ: flower
    de: Meist sieben oder acht Staubblätter und eine Nektarscheibe
    en: Usually seven or eight stamens and a nectar disc
  - organ: fruit
    de: Zweiflügelige Spaltfrucht oder großsamige Kapsel
    en: Two-winged splitting fruit or large-seeded capsule
