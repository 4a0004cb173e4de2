scientific_name: Melampyrum
family: Orobanchaceae
common_names:
  de: Wachtelweizen
  en: Cow-wheats
intro:
  de: >-
    Diese einjährigen Halbschmarotzer leben in Wäldern, Säumen und Äckern; einige tragen leuchtend
    gefärbte Hochblätter. Der griechische Name bedeutet schwarzer Weizen und bezieht sich auf
    die großen, kornähnlichen, dunkel werdenden Samen.
  en: >-
    These annual hemiparasites live in woods, wood margins and fields; some have brilliantly coloured
    bracts. The Greek name means black wheat and refers to the large, grain-like seeds, which
    darken with age.
features:
  - organ: leaf
    de: Blätter gegenständig, ganzrandig; nur Tragblätter oft gezähnt
    en: Leaves opposite, entire; only the bracts often toothed
  - organ: fruit
    de: Kapsel mit höchstens vier großen Samen
    en: Capsule with at most four large seeds
  - organ: flower
    de: Blüten röhrig, Oberlippe seitlich zusammengedrückt
    en: Flowers tubular, upper lip flattened from the sides
