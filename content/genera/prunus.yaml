scientific_name: Prunus
family: Rosaceae
common_names:
  de: Kirsche und Pflaume
  en: Cherries and plums
intro:
  de: >-
    Die Gattung vereint das Steinobst und seine wilden Verwandten. Ihre Bäume und Sträucher blühen
    meist früh und weiß. Die Samen, oft auch Rinde und Laub, setzen bei Verletzung giftige Blausäure
    frei.
  en: >-
    The genus unites the stone fruits and their wild relatives. Its trees and shrubs mostly flower
    early and white. The seeds, and often bark and foliage, release poisonous hydrogen cyanide
    when damaged.
features:
  - organ: fruit
    de: Steinfrucht mit einem Kern
    en: Drupe with one stone
  - organ: flower
    de: Ein Fruchtknoten frei im Blütenbecher, ein Griffel
    en: One ovary free in the floral cup, one style
  - organ: leaf
    de: Blätter ungeteilt, gesägt, oft mit Stieldrüsen
    en: Leaves undivided, serrate, often with stalk glands
