scientific_name: Gypsophila
family: Caryophyllaceae
common_names:
  de: Gipskraut
  en: Baby's-breaths
intro:
  de: >-
    Meist kahle, blaugrüne Kräuter mit vielen kleinen Blüten, die vor allem in den Steppen Westasiens
    zu Hause sind. Mehrere wachsen auf Gips; bekannt ist das Schleierkraut der Blumensträuße.
  en: >-
    Mostly hairless, blue-green herbs with many small flowers, at home above all in the steppes
    of western Asia. Several grow on gypsum, and one is familiar from florists' bouquets.
features:
  - organ: flower
    de: Kelch glockig, mit trockenhäutigen Streifen, ohne Außenkelch
    en: Calyx bell-shaped with papery seams, no epicalyx
  - organ: flower
    de: Zwei Griffel, keine Nebenkrone
    en: Two styles, no coronal scales
