scientific_name: Drosera
family: Droseraceae
common_names:
  de: Sonnentau
  en: Sundews
intro:
  de: >-
    Fleischfressende Pflanzen nährstoffarmer Moore, die mit Klebfallen kleine Insekten fangen.
    Die drei heimischen Arten unterscheiden sich in der Blattform und sind durch Entwässerung
    und Torfabbau stark zurückgegangen.
  en: >-
    Carnivorous plants of nutrient-poor bogs that catch small insects on sticky traps. The three
    native species differ in leaf shape and have declined sharply through drainage and peat cutting.
features:
  - organ: leaf
    de: In Rosetten, mit beweglichen roten Klebtentakeln
    en: In rosettes, with mobile, sticky red tentacles
  - organ: flower
    de: Blüten klein, weiß, auf blattlosem Schaft
    en: Flowers small, white, on a leafless scape
