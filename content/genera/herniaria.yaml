scientific_name: Herniaria
family: Caryophyllaceae
common_names:
  de: Bruchkraut
  en: Ruptureworts
intro:
  de: >-
    Flach dem Boden anliegende Kräuter sandiger und kiesiger Plätze, die man kaum für Nelkengewächse
    hält. Der Name geht auf den alten Irrglauben zurück, sie hülfen bei Leistenbrüchen.
  en: >-
    Ground-hugging herbs of sandy and gravelly places that hardly look like members of the pink
    family. The name goes back to an old, mistaken belief concerning hernias.
features:
  - organ: flower
    de: Blüten winzig, grün, in achselständigen Knäueln
    en: Flowers minute, green, in axillary clusters
  - organ: leaf
    de: Blätter elliptisch, mit kleinen häutigen Nebenblättern
    en: Leaves elliptic, with small papery stipules
