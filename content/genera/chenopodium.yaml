scientific_name: Chenopodium
family: Amaranthaceae
common_names:
  de: Gänsefuß
  en: Goosefoots
intro:
  de: >-
    Überwiegend einjährige Stickstoffzeiger mit unscheinbaren Blütenknäueln, benannt nach der
    Blattform mancher Arten. Neuere Floren verteilen sie auf mehrere Gattungen, darunter Blitum
    und Lipandra. Oft entscheiden erst die Samen.
  en: >-
    Mainly annual nitrogen indicators with inconspicuous flower clusters, named after the leaf
    shape of some species. Recent floras split them among several genera, including Blitum and
    Lipandra. Often only the seeds are decisive.
features:
  - organ: flower
    de: Blüten meist zwittrig, mit krautiger Hülle, ohne Vorblätter
    en: Flowers mostly bisexual, with a green perianth, without bracteoles
  - organ: leaf
    de: Blätter flach, gestielt, oft mehlig
    en: Leaves flat, stalked, often mealy
