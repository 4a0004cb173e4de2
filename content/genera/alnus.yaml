scientific_name: Alnus
family: Betulaceae
common_names:
  de: Erle
  en: Alders
intro:
  de: >-
    Erlen leben mit stickstoffbindenden Frankia-Bakterien zusammen und erschließen nasse oder
    rohe Böden. Die drei heimischen Arten teilen sich die Höhenstufen: Bruchwald im Tiefland,
    Flussschotter in den Bergen und Lawinenhänge an der Waldgrenze.
  en: >-
    Alders live with nitrogen-fixing Frankia bacteria and open up wet or raw soils. The three
    native species share out the altitudes: swamp in the lowlands, river shingle in the mountains
    and avalanche slopes at the tree line.
features:
  - organ: fruit
    de: Verholzte Zäpfchen bleiben lange am Zweig
    en: Woody little cones stay long on the twig
  - organ: stem
    de: Knospen bei den Baumarten gestielt
    en: Buds stalked in the tree species
