scientific_name: Amaranthaceae
synonyms: []
common_names:
  de: Fuchsschwanzgewächse
  en: Amaranth family
intro:
  de: >-
    Die Familie schließt heute die früheren Gänsefußgewächse, die Chenopodiaceae, ein und zählt
    so über 2000 Arten. Viele ertragen Salz, Trockenheit oder sehr viel Stickstoff und leben an
    Küsten, in Steppen und auf Äckern. Auch Zuckerrübe und Spinat gehören dazu. Die heimischen
    Arten sind überwiegend einjährig und blühen im Hochsommer.
  en: >-
    The family now includes the former goosefoot family, Chenopodiaceae, and so numbers over 2,000
    species. Many tolerate salt, drought or very high nitrogen and live on coasts, in steppes
    and in fields. Sugar beet and spinach belong here too. The species found here are mainly annuals
    flowering in high summer.
features:
  - organ: flower
    de: Blüten winzig, grünlich, mit einfacher Hülle, in Knäueln
    en: Flowers tiny, greenish, with a single perianth, in clusters
  - organ: leaf
    de: Blätter meist wechselständig, oft mehlig, ohne Nebenblattscheide
    en: Leaves mostly alternate, often mealy, without a stipular sheath
  - organ: fruit
    de: Früchte einsamig, mit linsenförmigem, meist schwarzem Samen
    en: Fruits one-seeded, the seed lens-shaped and usually black
