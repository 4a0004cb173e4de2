scientific_name: Daphne
family: Thymelaeaceae
common_names:
  de: Seidelbast
  en: Daphnes
intro:
  de: >-
    Die kleinen eurasischen Sträucher duften meist stark und sind sämtlich sehr giftig; die heimischen
    Arten stehen in Deutschland unter Schutz. Daphne ist das griechische Wort für den Lorbeer,
    dem das Laub einiger Arten ähnelt.
  en: >-
    These small Eurasian shrubs are mostly strongly scented and all highly poisonous; the native
    species are protected in Germany. Daphne is the Greek word for the bay laurel, which some
    species resemble in leaf.
features:
  - organ: flower
    de: Gefärbte, vierzipflige Kelchröhre ohne Kronblätter
    en: Coloured, four-lobed calyx tube without petals
  - organ: fruit
    de: Einsamige Steinfrucht
    en: One-seeded drupe
