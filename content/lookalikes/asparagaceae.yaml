- species: [Convallaria majalis, Maianthemum bifolium]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: grundständig, elliptisch
        en: basal, elliptic
      second:
        de: stängelständig, herzförmig
        en: on the stem, heart-shaped
    - character:
        de: Blüten
        en: Flowers
      first:
        de: sechszipflige Glöckchen
        en: six-lobed bells
      second:
        de: vierzählige Sterne
        en: four-parted stars
- species: [Convallaria majalis, Polygonatum multiflorum]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: meist zwei, grundständig
        en: usually two, basal
      second:
        de: viele, zweizeilig am Stängel
        en: many, in two rows on the stem
    - character:
        de: Beeren
        en: Berries
      first:
        de: rot
        en: red
      second:
        de: blauschwarz
        en: blue-black
- species: [Convallaria majalis, Polygonatum odoratum]
  differences:
    - character:
        de: Blüten
        en: Flowers
      first:
        de: glockig, an blattlosem Schaft
        en: bell-shaped, on a leafless scape
      second:
        de: röhrig, in den Blattachseln
        en: tubular, in the leaf axils
- species: [Polygonatum multiflorum, Polygonatum odoratum]
  differences:
    - character:
        de: Stängel
        en: Stem
      first:
        de: rund
        en: round
      second:
        de: kantig
        en: angular
    - character:
        de: Blüten
        en: Flowers
      first:
        de: zu zwei bis fünf, geruchlos
        en: two to five together, scentless
      second:
        de: zu ein bis zwei, duftend
        en: one or two together, scented
- species: [Polygonatum multiflorum, Polygonatum verticillatum]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: wechselständig, elliptisch
        en: alternate, elliptic
      second:
        de: quirlständig, schmal
        en: whorled, narrow
