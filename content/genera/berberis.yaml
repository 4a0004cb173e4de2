scientific_name: Berberis
family: Berberidaceae
common_names:
  de: Berberitze
  en: Barberries
intro:
  de: >-
    Mehrere hundert dornige Straucharten, vor allem in Asien und Südamerika. Nur eine ist in Mitteleuropa
    heimisch, doch werden viele rotlaubige und immergrüne Arten als Hecken gepflanzt.
  en: >-
    Several hundred species of spiny shrubs, chiefly in Asia and South America. Only one is native
    to Central Europe, though many red-leaved and evergreen kinds are planted as hedges.
features:
  - organ: stem
    de: Blattdornen an den Langtrieben, Holz gelb
    en: Leaf spines on the long shoots, wood yellow
  - organ: leaf
    de: Blätter ungeteilt, büschelig an Kurztrieben
    en: Leaves simple, tufted on short shoots
