scientific_name: Securigera
family: Fabaceae
common_names:
  de: Beilwicke
  en: Crown vetches
intro:
  de: >-
    Die kleine, vorwiegend mediterrane Gattung wurde von den Kronwicken der Gattung Coronilla
    abgetrennt. Ihr Name bedeutet beiltragend und beschreibt die Hülse einer südlichen Art. Bei
    uns wächst nur eine Art wild.
  en: >-
    This small, mainly Mediterranean genus was split from Coronilla. Its name means axe-bearing
    and describes the pod of a southern species. Only one species grows wild here.
features:
  - organ: flower
    de: Vielblütige, kranzförmige Dolden, bei uns rosa-weiß
    en: Many-flowered, crown-like umbels, pink and white here
  - organ: stem
    de: Stängel krautig, kantig gerillt, mit rankenlosen Fiederblättern
    en: Stem herbaceous, ridged, with pinnate leaves lacking tendrils
