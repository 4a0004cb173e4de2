scientific_name: Arnica
family: Asteraceae
common_names:
  de: Arnika
  en: Arnicas
intro:
  de: >-
    Von den rund dreißig Arten leben die meisten im westlichen Nordamerika, in Mitteleuropa nur
    eine einzige. Die drüsigen, aromatischen Stauden fallen unter den Korbblütlern durch ihre
    gegenständigen Blätter auf.
  en: >-
    Most of the thirty or so species live in western North America, and only one in Central Europe.
    These glandular, aromatic perennials stand out among composites for their opposite leaves.
features:
  - organ: leaf
    de: Stängelblätter gegenständig und ungeteilt
    en: Stem leaves opposite and undivided
  - organ: flower
    de: Große gelbe Köpfe mit Zungen und Haarpappus
    en: Large yellow heads with rays and a pappus of hairs
