scientific_name: Primula
family: Primulaceae
common_names:
  de: Primeln, Schlüsselblumen
  en: Primroses and cowslips
intro:
  de: >-
    Rund fünfhundert Arten leben vor allem in den Gebirgen der Nordhalbkugel. Bei uns stehen runzelblättrige
    Wiesen- und Waldarten den glattblättrigen Felsarten gegenüber. An ihren lang- und kurzgriffligen
    Blüten erforschte Darwin die Verschiedengriffligkeit.
  en: >-
    About five hundred species live mainly in the mountains of the northern hemisphere. Here,
    wrinkle-leaved meadow and woodland species contrast with smooth-leaved rock dwellers. Darwin
    studied heterostyly in their long-styled and short-styled flowers.
features:
  - organ: flower
    de: Lange Kronröhre mit fünf meist ausgerandeten Zipfeln
    en: Long corolla tube with five usually notched lobes
  - organ: habit
    de: Grundrosette, Blüten meist doldig auf blattlosem Schaft
    en: Basal rosette, flowers usually in an umbel on a leafless stalk
