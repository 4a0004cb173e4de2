scientific_name: Hypericum
family: Hypericaceae
common_names:
  de: Johanniskräuter, Hartheu
  en: St John's-worts
intro:
  de: >-
    Die fast weltweit verbreitete Gattung ist bei uns mit etwa einem Dutzend Kräutern vertreten.
    Hartheu heißen sie wegen ihrer zähen Stängel. Deren Querschnitt sowie Form und Drüsen der
    Kelchblätter führen zur Art.
  en: >-
    This almost worldwide genus is represented here by about a dozen herbs. Their tough stems
    make poor hay, hence the German name Hartheu. The stem's cross-section and the shape and glands
    of the sepals lead to the species.
features:
  - organ: flower
    de: Blüten gelb, fünfzählig, Staubblätter in Büscheln
    en: Flowers yellow, five-parted, stamens in bundles
  - organ: leaf
    de: Blätter gegenständig, ganzrandig, mit hellen oder schwarzen Drüsen
    en: Leaves opposite, entire, with clear or black glands
