scientific_name: Quercus
family: Fagaceae
common_names:
  de: Eiche
  en: Oaks
intro:
  de: >-
    Von den über vierhundert Eichenarten sind nur wenige bei uns heimisch. Die langlebigen Lichtbäume
    bastardieren leicht miteinander. Zum Bestimmen vergleicht man Blattstiel, Blattgrund, Behaarung
    und Fruchtstiel an gut besonnten Zweigen.
  en: >-
    Of more than four hundred oaks only a few are native here. These long-lived, light-demanding
    trees hybridise readily. To identify them, compare leaf stalk, leaf base, hairs and fruit
    stalk on well-lit twigs.
features:
  - organ: fruit
    de: Eichel in schuppigem, offenem Becher
    en: Acorn in a scaly, open cup
  - organ: leaf
    de: Blätter bei unseren Arten fiederlappig
    en: Leaves pinnately lobed in our species
  - organ: stem
    de: Knospen an der Zweigspitze gehäuft
    en: Buds clustered at the twig tip
