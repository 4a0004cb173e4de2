scientific_name: Gymnocarpium
family: Cystopteridaceae
common_names:
  de: Eichenfarn
  en: Oak ferns
intro:
  de: >-
    Zierliche, sommergrüne Farne, die mit kriechenden Rhizomen lockere Herden bilden. Der Name
    bedeutet «Nacktfrucht». Eine heimische Art ist kahl und meidet Kalk, die andere ist drüsig
    und lebt im Kalkschutt.
  en: >-
    Dainty, deciduous ferns forming loose colonies by creeping rhizomes. The name means 'naked
    fruit'. One native species is hairless and avoids lime; the other is glandular and lives on
    limestone scree.
features:
  - organ: leaf
    de: Dreieckige Spreite auf langem, dünnem Stiel
    en: Triangular blade on a long, thin stalk
  - organ: fruit
    de: Runde Sori ohne Schleier
    en: Round sori without an indusium
