scientific_name: Convallaria
family: Asparagaceae
common_names:
  de: Maiglöckchen
  en: Lilies-of-the-valley
intro:
  de: >-
    Rhizomstauden der Laubwälder Eurasiens und Nordamerikas, je nach Auffassung eine oder drei
    Arten. Alle Teile enthalten stark giftige Herzglykoside. Linné zählte auch Weißwurz und Schattenblume
    zu dieser Gattung.
  en: >-
    Rhizomatous perennials of broadleaved woods in Eurasia and North America, regarded as either
    one species or three. All parts contain highly poisonous cardiac glycosides. Linnaeus also
    included Solomon's-seal and May Lily in this genus.
features:
  - organ: flower
    de: Verwachsene Glöckchen in einseitiger Traube auf blattlosem Schaft
    en: Fused bells in a one-sided raceme on a leafless scape
  - organ: fruit
    de: Rote Beeren
    en: Red berries
