scientific_name: Caltha
family: Ranunculaceae
common_names:
  de: Dotterblume
  en: Marsh-marigolds
intro:
  de: >-
    Sumpfstauden der kühlen Zonen beider Erdhälften, bei uns mit einer formenreichen Art. Von
    gelben Hahnenfüßen unterscheiden sie sich durch den fehlenden Kelch und die mehrsamigen Früchtchen.
  en: >-
    Marsh perennials of the cool zones of both hemispheres, with one variable species here. They
    differ from yellow buttercups in having no calyx and in their many-seeded fruitlets.
features:
  - organ: flower
    de: Einfache gelbe Hülle ohne Nektarblätter
    en: Single yellow perianth without honey-leaves
  - organ: leaf
    de: Blätter ungeteilt, herz- bis nierenförmig
    en: Leaves undivided, heart- to kidney-shaped
  - organ: fruit
    de: Mehrere Bälge
    en: Several follicles
