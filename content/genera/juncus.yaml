scientific_name: Juncus
family: Juncaceae
common_names:
  de: Binsen
  en: Rushes
intro:
  de: >-
    Kahle, grasähnliche Pflanzen meist nasser Böden. Leicht zu merken sind drei Gruppen: scheinbar
    blattlose mit seitlichem Blütenstand, solche mit quer gefächerten Blättern und solche mit
    schmalen, rinnigen Blättern.
  en: >-
    Hairless, grass-like plants mostly of wet ground. Three groups are easy to remember: seemingly
    leafless ones with a lateral inflorescence, those with cross-walled leaves, and those with
    narrow, channelled leaves.
features:
  - organ: leaf
    de: Blätter kahl, oft stielrund, Scheiden offen
    en: Leaves hairless, often cylindrical, sheaths open
  - organ: fruit
    de: Kapsel mit vielen winzigen Samen
    en: Capsule with many tiny seeds
