scientific_name: Veronica
family: Plantaginaceae
common_names:
  de: Ehrenpreis
  en: Speedwells
intro:
  de: >-
    Mehrere Dutzend Arten wachsen bei uns von Äckern und Bächen bis zu den Gipfeln. Beim Bestimmen
    fragt man zuerst, ob die Blüten einzeln, in endständiger Traube oder in seitlichen Trauben
    stehen, und betrachtet dann die Kapsel.
  en: >-
    Several dozen species grow here, from fields and brooks up to the summits. To identify one,
    first ask whether the flowers are solitary, in a terminal raceme or in lateral racemes, and
    then look at the capsule.
features:
  - organ: flower
    de: Blüten radförmig, vierzipflig, unterer Zipfel am schmalsten, meist blau
    en: Flowers wheel-shaped, four-lobed, lowest lobe narrowest, usually blue
  - organ: flower
    de: Nur zwei Staubblätter
    en: Only two stamens
  - organ: fruit
    de: Kapsel meist flach und herzförmig
    en: Capsule usually flat and heart-shaped
