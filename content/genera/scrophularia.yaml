scientific_name: Scrophularia
family: Scrophulariaceae
common_names:
  de: Braunwurzen
  en: Figworts
intro:
  de: >-
    Die namengebende Gattung der Familie umfasst unangenehm riechende Stauden der Wälder, Ufer
    und Schuttfluren. Ihre unscheinbaren Blüten werden vor allem von Wespen besucht. Stängelflügel
    und die Form des unfruchtbaren Staubblatts trennen die Arten.
  en: >-
    The genus that gives the family its name consists of ill-smelling perennials of woods, banks
    and screes. Their modest flowers are visited chiefly by wasps. Stem wings and the shape of
    the sterile stamen separate the species.
features:
  - organ: flower
    de: Blüten klein, bauchig, meist braunrot, kurz zweilippig
    en: Flowers small, pot-bellied, usually brownish red, shortly two-lipped
  - organ: stem
    de: Stängel vierkantig, mit gegenständigen Blättern
    en: Stem square, with opposite leaves
