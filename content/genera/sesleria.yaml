scientific_name: Sesleria
family: Poaceae
common_names:
  de: Blaugräser
  en: Blue moor-grasses
intro:
  de: >-
    Früh blühende Horstgräser der europäischen Gebirge, die meisten auf Kalk und besonders artenreich
    auf dem Balkan. Benannt sind sie nach dem venezianischen Arzt und Botaniker Leonardo Sesler.
  en: >-
    Early-flowering tufted grasses of the European mountains, mostly on limestone and especially
    diverse in the Balkans. They are named after the Venetian physician and botanist Leonardo
    Sesler.
features:
  - organ: flower
    de: Kurze, meist bläuliche Ährenrispe mit Schuppen am Grund
    en: Short, usually bluish head with scales at its base
  - organ: flower
    de: Deckspelzen mit drei bis fünf Zähnchen
    en: Lemmas with three to five small teeth
