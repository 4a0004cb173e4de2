scientific_name: Crepis
family: Asteraceae
common_names:
  de: Pippau
  en: Hawk's-beards
intro:
  de: >-
    Rund zweihundert milchende Kräuter mit meist gelben Zungenblüten, vom Ackerrand bis in den
    alpinen Schutt. Sie werden oft mit Habichtskräutern verwechselt; Hülle, Fruchtspitze und Pappus
    bringen die Entscheidung.
  en: >-
    Some two hundred milky herbs, mostly with yellow strap florets, found from field edges to
    alpine scree. They are often confused with hawkweeds; involucre, fruit tip and pappus decide
    the matter.
features:
  - organ: flower
    de: Hülle zweireihig, mit kürzerer Außenhülle
    en: Bracts in two rows, the outer shorter
  - organ: fruit
    de: Früchte nach oben verschmälert oder geschnäbelt
    en: Fruits narrowed or beaked at the top
  - organ: fruit
    de: Pappus ungefiedert, meist reinweiß und biegsam
    en: Pappus simple, usually pure white and pliable
