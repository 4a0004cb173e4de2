scientific_name: Arctium
family: Asteraceae
common_names:
  de: Kletten
  en: Burdocks
intro:
  de: >-
    Kräftige Zweijährige stickstoffreicher Wegränder und Waldschläge, deren Fruchtköpfe sich in
    Fell und Kleidung verhaken. Die Arten bastardieren leicht; zum Bestimmen braucht man Größe,
    Behaarung und Anordnung der Köpfe sowie einen Blattstiel.
  en: >-
    Stout biennials of nitrogen-rich waysides and clearings whose fruiting heads catch in fur
    and clothing. The species hybridise readily; naming them takes the size, hairiness and arrangement
    of the heads, and a leaf stalk.
features:
  - organ: flower
    de: Kugelige Köpfe mit hakigen Hüllblättern
    en: Globular heads with hooked bracts
  - organ: leaf
    de: Blätter sehr groß, herzförmig, ohne Stacheln
    en: Leaves very large, heart-shaped, without spines
