scientific_name: Leucanthemopsis
family: Asteraceae
common_names:
  de: Alpenmargeriten
  en: Alpine moon daisies
intro:
  de: >-
    Wenige zwergige Gebirgsstauden, die meisten auf der Iberischen Halbinsel, eine in den Alpen.
    Früher zählte man sie zu Chrysanthemum oder Tanacetum. Von den echten Margeriten weichen sie
    in Blattschnitt und Fruchtbau ab.
  en: >-
    A few dwarf mountain perennials, most in the Iberian Peninsula and one in the Alps. They were
    once included in Chrysanthemum or Tanacetum. They differ from the true oxeye daisies in leaf
    cutting and fruit structure.
features:
  - organ: leaf
    de: Blätter kammförmig fiederspaltig, am Grund gehäuft
    en: Leaves cut like a comb, crowded at the base
  - organ: habit
    de: Niedrig, rasig, Stängel einköpfig
    en: Low and mat-forming, stems one-headed
  - organ: fruit
    de: Alle Früchte mit häutigem Krönchen
    en: All fruits with a membranous crown
