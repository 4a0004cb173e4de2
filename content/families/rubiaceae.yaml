scientific_name: Rubiaceae
synonyms: []
common_names:
  de: Rötegewächse
  en: Bedstraw family
intro:
  de: >-
    Mit über 13 000 Arten gehört die Familie zu den größten überhaupt; die meisten sind tropische
    Gehölze wie der Kaffeestrauch. Die heimischen Vertreter sind dagegen kleinblütige Kräuter.
    Ihre Quirle bestehen eigentlich aus zwei gegenständigen Blättern und gleich gestalteten Nebenblättern,
    weshalb je Knoten höchstens zwei Äste entspringen. Der Name erinnert an den roten Wurzelfarbstoff
    des Krapps.
  en: >-
    With over 13,000 species this is one of the largest of all families; most are tropical woody
    plants such as coffee. The native members, by contrast, are small-flowered herbs. Their whorls
    really consist of two opposite leaves plus identical-looking stipules, which is why at most
    two branches arise from a node. The name recalls the red root dye of madder.
features:
  - organ: leaf
    de: Blätter ungeteilt, ganzrandig, scheinbar in Quirlen
    en: Leaves undivided, entire, apparently in whorls
  - organ: stem
    de: Stängel meist vierkantig, oft rau
    en: Stem usually square, often rough
  - organ: flower
    de: Blüten klein, verwachsen, meist vierzipflig, Fruchtknoten unterständig
    en: Flowers small, fused, usually four-lobed, ovary inferior
  - organ: fruit
    de: In zwei kugelige Teilfrüchte zerfallend
    en: Splitting into two globular halves
