scientific_name: Bidens
family: Asteraceae
common_names:
  de: Zweizähne
  en: Bur-marigolds
intro:
  de: >-
    Eine große, vorwiegend amerikanische Gattung, bei uns mit einjährigen Pionieren schlammiger
    Ufer vertreten. Neben den heimischen Arten breiten sich eingeschleppte aus. Alle lassen ihre
    Früchte von Tieren und Menschen forttragen.
  en: >-
    A large, mainly American genus represented here by annual pioneers of muddy shores. Introduced
    species are spreading alongside the native ones. All have their fruits carried away by animals
    and people.
features:
  - organ: fruit
    de: Früchte mit zwei bis vier widerhakigen Grannen
    en: Fruits with two to four barbed awns
  - organ: leaf
    de: Blätter gegenständig
    en: Leaves opposite
  - organ: flower
    de: Äußere Hüllblätter laubartig, Zungen oft fehlend
    en: Outer bracts leafy, rays often absent
