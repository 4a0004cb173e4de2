scientific_name: Asteraceae
synonyms: [Compositae]
common_names:
  de: Korbblütler
  en: Daisy family
intro:
  de: >-
    Mit rund 25 000 Arten gehören die Korbblütler zu den zwei größten Pflanzenfamilien, und in
    unserer Flora sind sie die artenreichste. Was wie eine Blüte aussieht, ist ein Köpfchen aus
    vielen Einzelblüten. Beim Bestimmen fragt man zuerst, ob es Röhrenblüten, Zungenblüten oder
    beides enthält; Arten mit ausschließlich Zungenblüten führen Milchsaft. Danach prüft man Hülle,
    Spreublätter und Pappus.
  en: >-
    With about 25,000 species this is one of the two largest plant families, and the largest in
    our flora. What looks like one flower is a head of many florets. The first question in identification
    is whether it holds tubular florets, strap florets or both; species with strap florets only
    have milky sap. Involucre, receptacle scales and pappus come next.
features:
  - organ: flower
    de: Viele kleine Blüten in einem Köpfchen mit gemeinsamer Hülle
    en: Many florets in a head with a common involucre
  - organ: flower
    de: Fünf Staubbeutel zu einer Röhre verbunden
    en: Five anthers joined into a tube
  - organ: flower
    de: Krone verwachsen, röhren- oder zungenförmig
    en: Corolla fused, tubular or strap-shaped
  - organ: fruit
    de: Unterständige Achäne, oft mit Pappus
    en: Achene from an inferior ovary, often with a pappus
