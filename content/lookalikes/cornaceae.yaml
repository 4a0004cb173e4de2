- species: [Cornus mas, Cornus sanguinea]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: gelb, vor dem Laub
        en: yellow, before the leaves
      second:
        de: weiß, nach dem Laub
        en: white, after the leaves
    - character:
        de: Frucht
        en: Fruit
      first:
        de: rot, länglich
        en: red, oblong
      second:
        de: blauschwarz, kugelig
        en: blue-black, globular
