scientific_name: Verbena
family: Verbenaceae
common_names:
  de: Eisenkräuter
  en: Vervains
intro:
  de: >-
    Fast alle Arten stammen aus Amerika, darunter beliebte Zierpflanzen wie Verbena bonariensis,
    die gelegentlich verwildert. In Mitteleuropa ist nur eine unscheinbare Art seit vorgeschichtlicher
    Zeit an Siedlungen und Wegen eingebürgert.
  en: >-
    Nearly all the species are American, including popular ornamentals such as Verbena bonariensis,
    which occasionally escapes. In Central Europe just one inconspicuous species has been established
    around settlements and tracks since prehistoric times.
features:
  - organ: flower
    de: Blüten klein, stieltellerförmig, schwach zweilippig, in Ähren
    en: Flowers small, salver-shaped, faintly two-lipped, in spikes
  - organ: fruit
    de: Früchte in vier einsamige Teile zerfallend
    en: Fruits splitting into four one-seeded parts
