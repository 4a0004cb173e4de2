scientific_name: Colchicum
family: Colchicaceae
common_names:
  de: Zeitlosen
  en: Autumn crocuses
intro:
  de: >-
    Tödlich giftige Knollenpflanzen, die meist im Herbst ohne Blätter blühen und im Frühling fruchten.
    Ihr Alkaloid Colchicin hemmt die Zellteilung. Mit den ähnlichen Krokussen sind sie nicht näher
    verwandt.
  en: >-
    Deadly poisonous plants with corms that mostly flower leafless in autumn and fruit in spring.
    Their alkaloid colchicine blocks cell division. They are not closely related to the similar
    true crocuses.
features:
  - organ: flower
    de: Langröhrige Blüten direkt aus dem Boden
    en: Long-tubed flowers rising straight from the ground
  - organ: flower
    de: Sechs Staubblätter und drei Griffel
    en: Six stamens and three styles
