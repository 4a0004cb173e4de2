scientific_name: Geum
family: Rosaceae
common_names:
  de: Nelkenwurz
  en: Avens
intro:
  de: >-
    Die Rosettenstauden heißen nach dem Nelkengeruch ihrer Rhizome. Ihre Griffel bleiben an der
    Frucht: Bei den Tieflandarten werden sie zu Kletthaken, bei den Gebirgsarten zu federigen
    Flugorganen.
  en: >-
    The rhizomes of these rosette perennials smell of cloves. Their styles stay on the fruit,
    becoming hooks in the lowland species and feathery organs of flight in the mountain ones.
features:
  - organ: fruit
    de: Nüsschen mit langem, hakigem oder federigem Griffel
    en: Achenes with a long, hooked or feathery style
  - organ: leaf
    de: Grundblätter leierförmig gefiedert
    en: Basal leaves lyrate-pinnate
