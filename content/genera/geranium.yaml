scientific_name: Geranium
family: Geraniaceae
common_names:
  de: Storchschnabel
  en: Crane's-bills
intro:
  de: >-
    Die Gattung umfasst großblütige Stauden der Wiesen und Säume sowie kleinblütige Einjährige
    der Äcker und Wege. Bei den kleinen Arten entscheiden die Stängelhaare, die Spitze der Kronblätter
    und die Oberfläche der Früchte.
  en: >-
    The genus includes large-flowered perennials of meadows and fringes and small-flowered annuals
    of fields and paths. Among the small species the stem hairs, petal tips and fruit surface
    decide.
features:
  - organ: leaf
    de: Blätter handförmig gelappt oder geteilt
    en: Leaves palmately lobed or divided
  - organ: flower
    de: Blüten meist paarweise, mit zehn Staubblättern
    en: Flowers usually in pairs, with ten stamens
  - organ: fruit
    de: Grannen rollen sich bogig nach oben
    en: Awns curl upwards in an arc
