scientific_name: Vaccinium
family: Ericaceae
common_names:
  de: Heidelbeeren und Preiselbeeren
  en: Bilberries and cowberries
intro:
  de: >-
    Die sommer- oder immergrünen Zwergsträucher bedecken saure Wald-, Heide- und Moorböden; auch
    die Moosbeeren zählen dazu. Als einzige heimische Gattung der Familie haben sie einen unterständigen
    Fruchtknoten, weshalb der Kelch oben auf der Frucht sitzt.
  en: >-
    These deciduous or evergreen dwarf shrubs cover acid woodland, heath and bog soils, and include
    the cranberries. They are the only native genus of the family with an inferior ovary, which
    is why the calyx sits on top of the fruit.
features:
  - organ: fruit
    de: Vielsamige Beere, vom Kelchrest gekrönt
    en: Many-seeded berry crowned by the calyx remains
  - organ: leaf
    de: Blätter wechselständig, flächig, kurz gestielt
    en: Leaves alternate, broad, short-stalked
