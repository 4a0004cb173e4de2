scientific_name: Oxalidaceae
synonyms: []
common_names:
  de: Sauerkleegewächse
  en: Wood-sorrel family
intro:
  de: >-
    Die Familie mit etwa 600 Arten ist vor allem in den Tropen und auf der Südhalbkugel verbreitet;
    auch der Sternfruchtbaum gehört dazu. Gelenke an den Blättchen ermöglichen auffällige Schlafbewegungen.
    Mit dem echten Klee sind die oxalsäurereichen Pflanzen trotz ähnlicher Blätter nicht näher
    verwandt.
  en: >-
    This family of about 600 species is found mainly in the tropics and the southern hemisphere,
    and includes the star-fruit tree. Joints at the base of the leaflets allow conspicuous sleep
    movements. Rich in oxalic acid, the plants are not closely related to true clovers despite
    their similar leaves.
features:
  - organ: leaf
    de: Blätter dreizählig, Blättchen verkehrt herzförmig und faltbar
    en: Leaves trifoliate, leaflets heart-shaped and folding
  - organ: flower
    de: Blüten radiär, fünf Kronblätter, zehn Staubblätter, fünf Griffel
    en: Flowers radial, five petals, ten stamens, five styles
  - organ: fruit
    de: Fünfkantige Kapsel mit Schleudersamen
    en: Five-angled capsule with explosively ejected seeds
