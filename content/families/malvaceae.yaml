scientific_name: Malvaceae
synonyms: []
common_names:
  de: Malvengewächse
  en: Mallow family
intro:
  de: >-
    Neben den krautigen Malven umfasst die Familie heute auch die Linden, die früher als Tiliaceae
    galten, sowie Baumwolle und Kakao. Gemeinsam sind ihnen Schleimzellen, zähe Bastfasern und
    häufig Sternhaare. Die vielen Staubblätter sind bei den Malven zu einer Säule verwachsen,
    bei den Linden stehen sie fast frei in Bündeln.
  en: >-
    Besides the herbaceous mallows the family now includes the limes, formerly Tiliaceae, as well
    as cotton and cocoa. They share mucilage cells, tough bast fibres and frequently star-shaped
    hairs. In mallows the many stamens are fused into a column, while in limes they stand almost
    free in bundles.
features:
  - organ: flower
    de: Viele Staubblätter, zur Säule verwachsen oder gebündelt
    en: Many stamens, fused into a column or bundled
  - organ: leaf
    de: Blätter wechselständig, handnervig, mit Nebenblättern
    en: Leaves alternate, palmately veined, with stipules
  - organ: fruit
    de: Scheibenförmige Spaltfrucht oder Nüsschen mit Flügelblatt
    en: Disc-shaped splitting fruit, or nutlets with a wing-like bract
