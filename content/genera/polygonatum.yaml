scientific_name: Polygonatum
family: Asparagaceae
common_names:
  de: Weißwurzen, Salomonssiegel
  en: Solomon's-seals
intro:
  de: >-
    Giftige Waldstauden mit dickem, weißem, gegliedertem Rhizom, worauf der Name Vielknie anspielt.
    Die drei verbreiteten Arten lassen sich nach Blattstellung, Stängelquerschnitt und Blütenzahl
    leicht trennen.
  en: >-
    Poisonous woodland perennials with a thick, white, jointed rhizome, to which the name, many
    knees, alludes. The three widespread species are easily separated by leaf arrangement, stem
    section and number of flowers.
features:
  - organ: flower
    de: Weiße, grün gesäumte Röhrenblüten aus den Blattachseln hängend
    en: White, green-tipped tubular flowers hanging from the leaf axils
  - organ: stem
    de: Stängel unverzweigt, reich beblättert
    en: Stem unbranched, very leafy
