scientific_name: Plantaginaceae
synonyms: []
common_names:
  de: Wegerichgewächse
  en: Plantain family
intro:
  de: >-
    Früher umfasste die Familie fast nur die windblütigen Wegeriche. Nach DNA-Untersuchungen kamen
    Ehrenpreis, Fingerhut und Leinkräuter aus den Scrophulariaceae hinzu, außerdem Kugelblumen
    (Globulariaceae), Wassersterne und Tannenwedel. Ein einziges gemeinsames Feldmerkmal gibt
    es deshalb nicht; am besten lernt man die Gattungen einzeln. Von den Lippenblütlern trennt
    sie die Frucht, von den Sommerwurzgewächsen die selbstständige Ernährung.
  en: >-
    The family once held little but the wind-pollinated plantains. DNA studies added speedwells,
    foxgloves and toadflaxes from Scrophulariaceae, along with globe daisies (Globulariaceae),
    water-starworts and mare's-tail. There is consequently no single shared field character, and
    the genera are best learnt one by one. The fruit separates them from the labiates, and their
    independent nutrition from the broomrape family.
features:
  - organ: flower
    de: 'Krone verwachsen: vierzipflig radförmig, gespornt, glockig oder trockenhäutig'
    en: 'Corolla fused: a four-lobed wheel, spurred, bell-shaped or papery'
  - organ: flower
    de: Zwei oder vier Staubblätter, ein Griffel
    en: Two or four stamens, one style
  - organ: fruit
    de: Meist zweifächerige, oberständige Kapsel
    en: Usually a two-chambered, superior capsule
  - organ: habit
    de: Meist Kräuter, nie schmarotzend, ohne Nebenblätter
    en: Mostly herbs, never parasitic, without stipules
