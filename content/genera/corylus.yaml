scientific_name: Corylus
family: Betulaceae
common_names:
  de: Hasel
  en: Hazels
intro:
  de: >-
    Haseln blühen schon im Spätwinter und lassen ihre schweren Nüsse von Tieren verbreiten. Heimisch
    ist nur ein Strauch; als Straßenbaum sieht man häufig die südosteuropäische Baum-Hasel mit
    stark zerschlitzten Fruchthüllen.
  en: >-
    Hazels flower in late winter and rely on animals to spread their heavy nuts. Only one shrub
    is native; Turkish Hazel, with deeply slashed husks, is often seen as a street tree.
features:
  - organ: fruit
    de: Große Nuss in becherförmiger Blatthülle
    en: Large nut in a cup-shaped leafy husk
  - organ: flower
    de: Weibliche Blüten knospenartig mit roten Narben
    en: Female flowers bud-like, with red stigmas
