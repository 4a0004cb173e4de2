scientific_name: Buddleja
family: Scrophulariaceae
common_names:
  de: Sommerflieder
  en: Butterfly-bushes
intro:
  de: >-
    Die rund hundert Arten sind Gehölze Asiens, Afrikas und Amerikas; in Europa ist keine heimisch.
    Mit dem echten Flieder sind sie nicht näher verwandt. Früher führte man sie als eigene Familie
    Buddlejaceae.
  en: >-
    The hundred or so species are woody plants of Asia, Africa and the Americas; none is native
    to Europe. They are not closely related to true lilac and were formerly given their own family,
    Buddlejaceae.
features:
  - organ: habit
    de: Sträucher mit meist gegenständigen, unterseits filzigen Blättern
    en: Shrubs with usually opposite leaves, felted beneath
  - organ: flower
    de: Blüten regelmäßig vierzipflig, engröhrig, mit vier Staubblättern
    en: Flowers regularly four-lobed, narrow-tubed, with four stamens
