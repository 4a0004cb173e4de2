scientific_name: Myosotis
family: Boraginaceae
common_names:
  de: Vergissmeinnicht
  en: Forget-me-nots
intro:
  de: >-
    Die weich behaarten Kräuter gelten in vielen Sprachen als Sinnbild der Treue. So leicht die
    Gattung zu erkennen ist, so ähnlich sind sich die Arten: Man braucht Fruchtkelche und eine
    Lupe, um gerade von hakigen Haaren zu unterscheiden.
  en: >-
    These softly hairy herbs stand for faithfulness in many languages. Easy as the genus is to
    recognise, its species are much alike: you need fruiting calyces and a lens to tell straight
    hairs from hooked ones.
features:
  - organ: flower
    de: Blüten klein, meist himmelblau, mit gelbem Schlundring
    en: Flowers small, usually sky-blue, with a yellow throat ring
  - organ: fruit
    de: Teilfrüchte glatt und glänzend
    en: Nutlets smooth and shiny
