scientific_name: Asparagaceae
synonyms: []
common_names:
  de: Spargelgewächse
  en: Asparagus family
intro:
  de: >-
    Die vielgestaltige Familie ist vor allem durch Erbgutvergleiche begründet und vereint Spargel,
    Maiglöckchen, Blausterne und Agaven. Ihre heimischen Gattungen standen früher bei den Liliengewächsen
    oder in kleinen Familien wie Convallariaceae, Hyacinthaceae und Anthericaceae. Viele sind
    giftig. Die Waldarten tragen meist Beeren, die Arten offener Standorte häufig Kapseln.
  en: >-
    This diverse family rests mainly on DNA comparisons and unites asparagus, Lily-of-the-valley,
    squills and agaves. Its native genera used to be placed in the lily family or in small families
    such as Convallariaceae, Hyacinthaceae and Anthericaceae. Many are poisonous. The woodland
    species mostly bear berries, those of open ground often capsules.
features:
  - organ: flower
    de: Blüten in Trauben oder blattachselständig, nicht in umhüllter Dolde
    en: Flowers in racemes or leaf axils, not in a sheathed umbel
  - organ: flower
    de: Meist sechs eher kleine, oft verwachsene Perigonblätter
    en: Usually six smallish, often fused tepals
  - organ: fruit
    de: Oberständiger Fruchtknoten, Beere oder schwarzsamige Kapsel
    en: Superior ovary, berry or black-seeded capsule
  - organ: habit
    de: Stauden mit Rhizom oder Zwiebel, ohne Lauchgeruch
    en: Perennials with a rhizome or bulb, no onion smell
