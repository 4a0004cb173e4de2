scientific_name: Fragaria
family: Rosaceae
common_names:
  de: Erdbeere
  en: Strawberries
intro:
  de: >-
    Die niedrigen Rosettenstauden wandern mit Ausläufern durch Säume und Lichtungen. Die drei
    heimischen Arten unterscheidet man an der Behaarung der Blütenstiele und daran, ob der Kelch
    der Frucht anliegt.
  en: >-
    These low rosette perennials travel through fringes and clearings on runners. The three native
    species are separated by the hairs of the flower stalks and by whether the calyx clasps the
    fruit.
features:
  - organ: fruit
    de: Nüsschen auf fleischigem, rotem Blütenboden
    en: Achenes on a fleshy red receptacle
  - organ: leaf
    de: Dreizählige Grundblätter, dazu weiße Blüten mit Außenkelch
    en: Trifoliate basal leaves, and white flowers with an epicalyx
