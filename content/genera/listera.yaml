scientific_name: Listera
family: Orchidaceae
common_names:
  de: Zweiblätter
  en: Twayblades
intro:
  de: >-
    Unauffällige Rhizomorchideen mit einem einzigen Blattpaar, benannt nach dem englischen Naturforscher
    Martin Lister. Ihre Blüten gleichen im Bau denen der Nestwurz, mit der sie heute oft vereinigt
    werden.
  en: >-
    Inconspicuous rhizomatous orchids with a single pair of leaves, named after the English naturalist
    Martin Lister. Their flowers are built like those of the Bird's-nest Orchid, with which they
    are now often united.
features:
  - organ: leaf
    de: Zwei fast gegenständige Stängelblätter
    en: Two almost opposite stem leaves
  - organ: flower
    de: Lippe lang, zweispaltig, ohne Sporn
    en: Lip long, forked, without a spur
