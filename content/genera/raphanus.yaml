scientific_name: Raphanus
family: Brassicaceae
common_names:
  de: Rettich
  en: Radishes
intro:
  de: >-
    Kleine, ursprünglich mediterrane Gattung rauhaariger Kräuter, zu der Gartenrettich, Radieschen
    und der wilde Hederich gehören. Anders als bei den meisten Kreuzblütlern öffnen sich die Früchte
    nicht mit Klappen.
  en: >-
    A small, originally Mediterranean genus of roughly hairy herbs that includes the garden radishes
    and the wild one. Unlike those of most crucifers, the fruits do not open by valves.
features:
  - organ: fruit
    de: Geschnäbelte, nicht aufspringende, oft gegliederte Schote
    en: Beaked, indehiscent, often jointed pod
  - organ: flower
    de: Kronblätter dunkel geadert, Kelch aufrecht
    en: Petals dark-veined, sepals erect
