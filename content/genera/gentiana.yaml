scientific_name: Gentiana
family: Gentianaceae
common_names:
  de: Enziane
  en: Gentians
intro:
  de: >-
    Enziane sind bittere, überwiegend im Gebirge lebende Kräuter, benannt nach dem illyrischen
    König Genthios. Die Schweizer Liste schließt die kurzlebigen Arten mit bärtigem Schlund ein,
    die in Deutschland als Kranzenziane (Gentianella) abgetrennt werden.
  en: >-
    Gentians are bitter, mostly mountain herbs named after the Illyrian king Gentius. The Swiss
    checklist includes the short-lived species with a bearded throat, which the German one separates
    as Gentianella.
features:
  - organ: flower
    de: Blüten glockig bis stieltellerförmig, selten sternförmig; blau, violett oder gelb
    en: Flowers bell- to salver-shaped, rarely starry; blue, purple or yellow
  - organ: flower
    de: Zwischen den Kronzipfeln meist Falten, sonst Schlund oft bärtig
    en: Usually pleats between the lobes, otherwise throat often bearded
