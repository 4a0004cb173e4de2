scientific_name: Schoenus
family: Cyperaceae
common_names:
  de: Kopfriede, Kopfbinsen
  en: Bog-rushes
intro:
  de: >-
    Die meisten Arten leben in Australien; in Mitteleuropa wachsen nur zwei und ihr Bastard. Mit
    starren, dunkel bescheideten Horsten bilden sie die Kopfbinsenriede kalkreicher, nährstoffarmer
    Quellmoore.
  en: >-
    Most species live in Australia; only two and their hybrid grow in central Europe. With their
    stiff, dark-sheathed tussocks they dominate a special community of lime-rich, nutrient-poor
    spring fens.
features:
  - organ: flower
    de: Dunkle Ährchen in endständigem Kopf, Spelzen zweizeilig
    en: Dark spikelets in a terminal head, glumes in two rows
  - organ: leaf
    de: Blätter borstlich, alle grundständig
    en: Leaves bristle-like, all basal
