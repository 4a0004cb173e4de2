scientific_name: Sagina
family: Caryophyllaceae
common_names:
  de: Mastkraut
  en: Pearlworts
intro:
  de: >-
    Winzige, moosähnliche Kräuter offener, meist feuchter Böden, von Pflasterfugen bis zu Schneetälchen.
    Der Name, lateinisch für Mastfutter, wurde von einem Spergel übertragen, der als Viehfutter
    diente.
  en: >-
    Tiny, moss-like herbs of open, mostly damp ground, from pavement cracks to snowbeds. The name,
    Latin for fattening fodder, was transferred from a spurrey that was fed to livestock.
features:
  - organ: flower
    de: So viele Griffel wie Kelchblätter, vier oder fünf
    en: As many styles as sepals, four or five
  - organ: leaf
    de: Blätter pfriemlich, am Grund verbunden, ohne Nebenblätter
    en: Leaves awl-shaped, joined at the base, without stipules
