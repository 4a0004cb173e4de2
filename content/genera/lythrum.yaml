scientific_name: Lythrum
family: Lythraceae
common_names:
  de: Blutweiderich
  en: Purple-loosestrifes
intro:
  de: >-
    Kräuter der Ufer und nassen Wiesen, benannt nach dem griechischen Wort für Blut. «Weiderich»
    verweist auf die weidenähnlichen Blätter; mit den Gilbweiderichen besteht keine nähere Verwandtschaft.
  en: >-
    Herbs of banks and wet meadows, named from a Greek word for blood. They have willow-like leaves,
    and despite the shared English name are not closely related to the yellow loosestrifes.
features:
  - organ: flower
    de: Meist sechs purpurne Kronblätter auf röhrigem Becher
    en: Usually six purple petals on a tubular cup
  - organ: leaf
    de: Blätter ganzrandig, sitzend
    en: Leaves entire, sessile
