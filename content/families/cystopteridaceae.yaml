scientific_name: Cystopteridaceae
synonyms: []
common_names:
  de: Blasenfarngewächse
  en: Bladder-fern family
intro:
  de: >-
    Die kleine Familie mit knapp vierzig Arten wurde erst durch Erbgutvergleiche allgemein anerkannt;
    ältere Floren führen ihre Gattungen bei den Woodsiaceae, Athyriaceae oder Dryopteridaceae.
    Blasen- und Eichenfarne leben in kühlen Wäldern, Felsspalten und Schutthalden, vor allem im
    Gebirge, und ziehen im Herbst vollständig ein.
  en: >-
    This small family of nearly forty species gained general acceptance only through genetic studies;
    older floras list its genera under Woodsiaceae, Athyriaceae or Dryopteridaceae. Bladder-ferns
    and oak ferns live in cool woods, crevices and screes, above all in the mountains, and die
    back completely in autumn.
features:
  - organ: leaf
    de: Kleine, zarte, sommergrüne Wedel, zwei- bis dreifach gefiedert
    en: Small, delicate, deciduous fronds, twice to thrice pinnate
  - organ: stem
    de: Wedelstiel dünn, kaum beschuppt, mit zwei Leitbündeln
    en: Frond stalk thin, barely scaly, with two vascular bundles
  - organ: fruit
    de: Sori rund, nackt oder mit hinfälligem, gewölbtem Schleier
    en: Sori round, naked or with a short-lived, domed indusium
