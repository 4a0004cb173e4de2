- species: [Acer campestre, Acer opalus]
  differences:
    - character:
        de: Blattstiel
        en: Leaf stalk
      first:
        de: mit Milchsaft
        en: with milky sap
      second:
        de: ohne Milchsaft
        en: without milky sap
    - character:
        de: Fruchtflügel
        en: Fruit wings
      first:
        de: waagrecht gespreizt
        en: spread horizontally
      second:
        de: spitz- bis rechtwinklig
        en: at an acute to right angle
- species: [Acer campestre, Acer platanoides]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: klein, Lappen stumpf
        en: small, lobes blunt
      second:
        de: groß, Lappen fein zugespitzt
        en: large, lobes finely pointed
- species: [Acer campestre, Acer pseudoplatanus]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: stumpf gelappt, mit Milchsaft
        en: bluntly lobed, with milky sap
      second:
        de: grob gesägt, ohne Milchsaft
        en: coarsely serrate, no milky sap
    - character:
        de: Fruchtflügel
        en: Fruit wings
      first:
        de: waagrecht gespreizt
        en: spread horizontally
      second:
        de: etwa rechtwinklig
        en: at about a right angle
- species: [Acer opalus, Acer pseudoplatanus]
  differences:
    - character:
        de: Blattlappen
        en: Leaf lobes
      first:
        de: kurz, stumpf
        en: short, blunt
      second:
        de: tief getrennt, spitz
        en: deeply separated, pointed
    - character:
        de: Blütenstand
        en: Inflorescence
      first:
        de: Büschel, vor oder mit dem Laub
        en: cluster, before or with leaves
      second:
        de: lange Rispe, nach dem Laub
        en: long panicle, after the leaves
- species: [Acer platanoides, Acer pseudoplatanus]
  differences:
    - character:
        de: Blatt
        en: Leaf
      first:
        de: wenige spitze Zähne, mit Milchsaft
        en: few pointed teeth, milky sap
      second:
        de: grob gesägt, ohne Milchsaft
        en: coarsely serrate, no milky sap
    - character:
        de: Knospen
        en: Buds
      first:
        de: rotbraun
        en: red-brown
      second:
        de: grün
        en: green
