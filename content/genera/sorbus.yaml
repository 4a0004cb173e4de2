scientific_name: Sorbus
family: Rosaceae
common_names:
  de: Mehlbeere und Eberesche
  en: Whitebeams and rowans
intro:
  de: >-
    Die lichtbedürftigen Bäume und Sträucher haben gefiederte, gelappte oder ungeteilte Blätter.
    Aus Kreuzungen sind viele erbfeste Kleinarten entstanden. Neuere Werke teilen die Gattung
    auf, unter anderem in Aria und Torminalis.
  en: >-
    These light-demanding trees and shrubs have pinnate, lobed or undivided leaves. Crosses have
    produced many true-breeding microspecies. Recent works divide the genus into several, including
    Aria and Torminalis.
features:
  - organ: flower
    de: Viele kleine Blüten in Schirmrispen
    en: Many small flowers in corymbs
  - organ: fruit
    de: Kleine Apfelfrüchte an dornenlosen Zweigen
    en: Small pomes on thornless twigs
