scientific_name: Veratrum
family: Melanthiaceae
common_names:
  de: Germer
  en: False-helleborines
intro:
  de: >-
    Hohe, durch Steroidalkaloide sehr giftige Stauden der Bergwiesen der Nordhalbkugel. Ihre Blatttriebe
    gleichen denen großer Enziane, doch stehen die Blätter wechselständig, was für die Unterscheidung
    lebenswichtig ist.
  en: >-
    Tall perennials of northern mountain meadows, very poisonous owing to steroid alkaloids. Their
    leafy shoots resemble those of the large gentians, but the leaves are alternate, a distinction
    that can be a matter of life and death.
features:
  - organ: leaf
    de: Breite, längs gefaltete Blätter in drei Zeilen
    en: Broad, pleated leaves in three ranks
  - organ: flower
    de: Vielblütige Rispe sechszähliger Sternblüten
    en: Many-flowered panicle of six-parted starry flowers
