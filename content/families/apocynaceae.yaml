scientific_name: Apocynaceae
synonyms: []
common_names:
  de: Hundsgiftgewächse
  en: Dogbane family
intro:
  de: >-
    Von den rund 5000 meist tropischen Arten erreichen nur wenige Mitteleuropa; als Kübelpflanze
    ist der Oleander bekannt. Fast alle sind giftig, und die meisten führen Milchsaft, der bei
    den heimischen Arten allerdings klar und unauffällig ist. Die Seidenpflanzengewächse (Asclepiadaceae)
    mit ihren komplizierten Klemmfallenblüten werden heute als Unterfamilie eingeschlossen.
  en: >-
    Of some 5000 mostly tropical species, only a few reach Central Europe; Oleander is familiar
    as a tub plant. Nearly all are poisonous and most contain latex, although in the native species
    this is clear and inconspicuous. The milkweeds (Asclepiadaceae), with their intricate pinch-trap
    flowers, are now included as a subfamily.
features:
  - organ: leaf
    de: Blätter gegenständig, ungeteilt, ganzrandig
    en: Leaves opposite, undivided, entire
  - organ: flower
    de: Blüten fünfzählig, verwachsen, in der Knospe gedreht
    en: Flowers five-parted, fused, twisted in bud
  - organ: flower
    de: Staubbeutel liegen einem verdickten Griffelkopf an
    en: Anthers pressed against a thickened style head
  - organ: fruit
    de: Ein oder zwei Bälge, Samen oft mit Haarschopf
    en: One or two follicles, seeds often plumed
