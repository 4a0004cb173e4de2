scientific_name: Polygalaceae
synonyms: []
common_names:
  de: Kreuzblumengewächse
  en: Milkwort family
intro:
  de: >-
    Die weltweit verbreitete Familie ist bei uns durch niedrige Stauden und einen Zwergstrauch
    magerer Standorte vertreten. Ihre Blüten ähneln denen der verwandten Schmetterlingsblütler,
    doch sind die Flügel hier Kelchblätter, und eine Fahne fehlt. Auch die einfachen Blätter ohne
    Nebenblätter trennen beide Familien. Mit den Kreuzblütlern hat sie trotz des Namens nichts
    zu tun.
  en: >-
    This worldwide family is represented here by low perennials and one dwarf shrub of infertile
    places. Its flowers resemble those of the related pea family, but here the wings are sepals
    and there is no standard. The simple leaves without stipules also separate the two families.
    Ants disperse the seeds.
features:
  - organ: flower
    de: Zwei der fünf Kelchblätter als große, farbige Flügel
    en: Two of the five sepals form large, coloured wings
  - organ: flower
    de: Unteres Kronblatt mit gefranstem oder gelapptem Anhängsel
    en: Lower petal with a fringed or lobed appendage
  - organ: leaf
    de: Blätter einfach, ganzrandig, ohne Nebenblätter
    en: Leaves simple, entire, without stipules
  - organ: fruit
    de: Flache, herzförmige, zweisamige Kapsel
    en: Flat, heart-shaped, two-seeded capsule
