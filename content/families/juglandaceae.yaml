scientific_name: Juglandaceae
synonyms: []
common_names:
  de: Walnussgewächse
  en: Walnut family
intro:
  de: >-
    Vor den Eiszeiten war die Familie mit Hickory und Flügelnuss in Mitteleuropa reich vertreten;
    heute wächst hier vor allem die vom Menschen geförderte Walnuss. Es sind windblütige Bäume
    mit drüsigen, würzig riechenden Fiederblättern. Die grüne Fruchthülle entsteht unter Beteiligung
    von Hochblättern, weshalb die Frucht teils als Nuss, teils als Steinfrucht gedeutet wird.
  en: >-
    Before the ice ages the family was well represented in central Europe by hickories and wingnuts;
    today it is chiefly the Walnut, spread by people, that grows here. They are wind-pollinated
    trees with glandular, spicy-smelling pinnate leaves. Bracts help to form the green husk, so
    the fruit is interpreted sometimes as a nut and sometimes as a drupe.
features:
  - organ: leaf
    de: Bäume mit wechselständigen, aromatischen Fiederblättern
    en: Trees with alternate, aromatic, pinnate leaves
  - organ: flower
    de: Einhäusig, männliche Blüten in dicken Hängekätzchen
    en: Monoecious, male flowers in thick hanging catkins
  - organ: fruit
    de: Hartschalige Frucht in fleischiger grüner Hülle
    en: Hard-shelled fruit in a fleshy green husk
