scientific_name: Dennstaedtiaceae
synonyms: []
common_names:
  de: Adlerfarngewächse
  en: Bracken family
intro:
  de: >-
    Die vorwiegend tropische Familie zählt etwa 250 Arten und ist nach dem Thüringer Botaniker
    August Wilhelm Dennstedt benannt. Viele besiedeln als Pioniere Lichtungen und bilden dort
    Dickichte. Bei uns vertritt sie allein der giftige Adlerfarn, den ältere Floren unter den
    Hypolepidaceae führen.
  en: >-
    This mainly tropical family has about 250 species and is named after the Thuringian botanist
    August Wilhelm Dennstedt. Many colonise clearings as pioneers and form thickets there. Its
    only representative here is the poisonous Bracken, which older floras list under Hypolepidaceae.
features:
  - organ: habit
    de: Große Einzelwedel aus weit kriechendem Rhizom
    en: Large single fronds from a far-creeping rhizome
  - organ: fruit
    de: Sori randständig, vom Blattrand bedeckt
    en: Sori marginal, covered by the leaf edge
  - organ: stem
    de: Mit Haaren statt Spreuschuppen
    en: With hairs instead of scales
