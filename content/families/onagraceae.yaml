scientific_name: Onagraceae
synonyms: [Oenotheraceae]
common_names:
  de: Nachtkerzengewächse
  en: Willowherb family
intro:
  de: >-
    Die Familie hat ihren Schwerpunkt in Amerika, woher auch Nachtkerzen und Fuchsien stammen.
    Ihre vierzähligen Blüten erinnern an Kreuzblütler, haben aber acht Staubblätter und einen
    unterständigen Fruchtknoten, der oft wie ein Blütenstiel aussieht. Nur das Hexenkraut ist
    zweizählig. Der Pollen hängt an klebrigen Fäden zusammen und bleibt in Girlanden an Insekten
    haften.
  en: >-
    The family is centred on the Americas, home of evening-primroses and fuchsias. Its four-parted
    flowers recall crucifers but have eight stamens and an inferior ovary that often looks like
    a flower stalk. Only enchanter's-nightshade has its parts in twos. The pollen hangs together
    on sticky threads and clings to insects in garlands.
features:
  - organ: flower
    de: Vier Kronblätter und acht Staubblätter, selten je zwei
    en: Four petals and eight stamens, rarely two of each
  - organ: flower
    de: Fruchtknoten unterständig, oft lang und stielartig
    en: Ovary inferior, often long and stalk-like
  - organ: fruit
    de: Meist längliche, vierklappige Kapsel
    en: Usually an elongated, four-valved capsule
  - organ: leaf
    de: Kräuter mit ungeteilten Blättern
    en: Herbs with undivided leaves
