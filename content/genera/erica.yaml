scientific_name: Erica
family: Ericaceae
common_names:
  de: Heiden
  en: Heaths
intro:
  de: >-
    Von den über achthundert Arten wachsen die allermeisten in Südafrika, nur etwa zwanzig in
    Europa. Ihre nach unten eingerollten Blätter schirmen die Spaltöffnungen ab. Bei uns gibt
    es eine alpine Frühlingsart und atlantische Sommerblüher.
  en: >-
    Of more than eight hundred species, the great majority grow in South Africa and only about
    twenty in Europe. Their leaves, rolled downwards, shield the stomata. Our area has one Alpine
    spring species and Atlantic summer-flowering ones.
features:
  - organ: leaf
    de: Blätter nadelförmig, in Quirlen zu drei bis vier
    en: Leaves needle-like, in whorls of three to four
  - organ: flower
    de: Krone krugförmig, vierzähnig, länger als der Kelch
    en: Corolla urn-shaped, four-toothed, longer than the calyx
