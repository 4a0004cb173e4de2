scientific_name: Sonchus
family: Asteraceae
common_names:
  de: Gänsedisteln
  en: Sow-thistles
intro:
  de: >-
    Saftige, stark milchende Kräuter, deren stachelig gezähnte Blätter an Disteln erinnern. Drei
    Arten sind verbreitete Ackerunkräuter, auf den Kanaren wachsen dagegen strauchige Verwandte.
    Wichtigstes Artmerkmal ist die Form der Blattöhrchen.
  en: >-
    Succulent, very milky herbs whose prickly-toothed leaves suggest thistles. Three species are
    widespread arable weeds, whereas shrubby relatives grow in the Canaries. The shape of the
    leaf auricles is the chief character for telling species apart.
features:
  - organ: leaf
    de: Blätter stachelig gezähnt, geöhrt stängelumfassend
    en: Leaves prickly-toothed, clasping with auricles
  - organ: flower
    de: Gelbe Zungenblüten in krugförmiger Hülle
    en: Yellow strap florets in a flask-shaped involucre
  - organ: fruit
    de: Früchte flach, ungeschnäbelt, Pappus weich und weiß
    en: Fruits flat, beakless, pappus soft and white
