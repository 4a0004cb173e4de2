scientific_name: Iris
family: Iridaceae
common_names:
  de: Schwertlilien
  en: Irises
intro:
  de: >-
    Prächtige, giftige Stauden, die nach der griechischen Göttin des Regenbogens benannt sind.
    Die heimischen Sumpfarten haben bartlose Blüten, viele Garten- und Felsarten dagegen einen
    Haarstreifen auf den Hängeblättern.
  en: >-
    Showy, poisonous perennials named after the Greek goddess of the rainbow. The native marsh
    species have beardless flowers, whereas many garden and rock species have a strip of hairs
    on the falls.
features:
  - organ: flower
    de: Drei Hängeblätter und drei aufrechte innere Perigonblätter
    en: Three falls and three upright inner tepals
  - organ: flower
    de: Kronblattartige Griffeläste decken die Staubblätter
    en: Petal-like style branches cover the stamens
