scientific_name: Anthericum
family: Asparagaceae
common_names:
  de: Graslilien
  en: St Bernard's lilies
intro:
  de: >-
    Weiß blühende Stauden trockenwarmer Hänge und Säume mit fleischigen Wurzeln statt einer Zwiebel.
    Die zwei heimischen Arten unterscheiden sich in Verzweigung des Blütenstands, Blütengröße
    und Griffelform.
  en: >-
    White-flowered perennials of warm, dry slopes and woodland margins, with fleshy roots instead
    of a bulb. The two native species differ in the branching of the inflorescence, flower size
    and the shape of the style.
features:
  - organ: flower
    de: Weiße Sternblüten mit freien Perigonblättern auf gegliedertem Stiel
    en: White starry flowers with free tepals on jointed stalks
  - organ: leaf
    de: Grasartige Grundblätter
    en: Grass-like basal leaves
