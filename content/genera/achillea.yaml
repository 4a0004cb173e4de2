scientific_name: Achillea
family: Asteraceae
common_names:
  de: Schafgarben
  en: Yarrows
intro:
  de: >-
    Über hundert meist würzig riechende Stauden Eurasiens, benannt nach dem griechischen Helden
    Achilles. Ihre kleinen Köpfchen stehen so dicht, dass man sie für Einzelblüten einer Dolde
    halten kann. In den Alpen leben mehrere niedrige Schuttspezialisten.
  en: >-
    More than a hundred mostly aromatic Eurasian perennials, named after the Greek hero Achilles.
    Their small heads stand so close that they can be taken for single flowers of an umbel. Several
    low scree specialists live in the Alps.
features:
  - organ: flower
    de: Kleine Köpfchen in Doldenrispen
    en: Small heads in corymbs
  - organ: flower
    de: Wenige kurze, rundliche, meist weiße Zungen
    en: Few short, roundish, usually white rays
  - organ: fruit
    de: Spreublätter vorhanden, Pappus fehlend
    en: Receptacle scales present, pappus absent
