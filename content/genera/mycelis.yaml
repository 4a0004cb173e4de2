scientific_name: Mycelis
family: Asteraceae
common_names:
  de: Mauerlattich
  en: Wall lettuces
intro:
  de: >-
    Die einzige Art dieser Gattung ist eine Schattenpflanze europäischer Wälder und wird oft auch
    zu Lactuca gestellt. Von den Lattichen im engeren Sinn weicht sie durch die zweireihige Hülle
    und den kurzen Fruchtschnabel ab.
  en: >-
    The only species of this genus is a shade plant of European woods and is often placed in Lactuca.
    It differs from lettuces in the strict sense by its two-rowed involucre and the short beak
    of its fruit.
features:
  - organ: flower
    de: Fünf gelbe Zungenblüten je Köpfchen
    en: Five yellow strap florets per head
  - organ: fruit
    de: Früchte schwärzlich, mit kurzem hellem Schnabel
    en: Fruits blackish, with a short pale beak
