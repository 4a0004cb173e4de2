scientific_name: Amaryllidaceae
synonyms: []
common_names:
  de: Amaryllisgewächse
  en: Amaryllis family
intro:
  de: >-
    Die auch Narzissengewächse genannte Familie umfasst Zwiebelpflanzen, von denen viele im zeitigen
    Frühjahr blühen. Schneeglöckchen, Knotenblumen und Narzissen haben einen unterständigen Fruchtknoten
    und enthalten giftige Alkaloide. Die Lauche mit oberständigem Fruchtknoten und typischem Geruch
    wurden früher als Alliaceae abgetrennt oder zu den Liliengewächsen gezählt.
  en: >-
    This family consists of bulbous plants, many of which flower in early spring. Snowdrops, snowflakes
    and daffodils have an inferior ovary and contain poisonous alkaloids. The onions, with a superior
    ovary and their characteristic smell, were formerly separated as Alliaceae or counted among
    the lily family.
features:
  - organ: flower
    de: Blüten einzeln oder doldig, anfangs in häutiger Hülle
    en: Flowers solitary or in umbels, at first in a papery spathe
  - organ: habit
    de: Zwiebelpflanzen mit meist blattlosem Schaft
    en: Bulbous plants, usually with a leafless scape
  - organ: flower
    de: Sechs Perigonblätter und sechs Staubblätter
    en: Six tepals and six stamens
  - organ: fruit
    de: Dreifächerige Kapsel
    en: Three-celled capsule
