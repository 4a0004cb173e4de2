scientific_name: Prenanthes
family: Asteraceae
common_names:
  de: Hasenlattich
  en: Purple lettuces
intro:
  de: >-
    Die einst weit gefasste Gattung ist nach genetischen Untersuchungen auf eine Art der mittel-
    und südeuropäischen Bergwälder zusammengeschrumpft. Unter unseren milchenden Korbblütlern
    ist sie an den hängenden, purpurnen Köpfchen sofort zu erkennen.
  en: >-
    Genetic studies have shrunk this once broad genus to one species of mountain woods in central
    and southern Europe. Among our composites with milky sap it is known at once by its hanging,
    purple heads.
features:
  - organ: flower
    de: Nickende Köpfchen aus höchstens fünf purpurnen Zungenblüten
    en: Nodding heads of at most five purple strap florets
  - organ: fruit
    de: Früchte ungeschnäbelt, mit weißem Haarpappus
    en: Fruits beakless, with a white pappus of hairs
