- species: [Allium schoenoprasum, Allium vineale]
  differences:
    - character:
        de: Dolde
        en: Umbel
      first:
        de: viele lila Blüten, keine Brutzwiebeln
        en: many lilac flowers, no bulbils
      second:
        de: Brutzwiebeln, wenige Blüten
        en: bulbils, few flowers
- species: [Allium ursinum, Arum maculatum]
  is_dangerous: true
  differences:
    - character:
        de: Blattnerven
        en: Leaf veins
      first:
        de: parallel
        en: parallel
      second:
        de: netzartig
        en: netted
    - character:
        de: Spreitengrund
        en: Blade base
      first:
        de: in den Stiel verschmälert
        en: tapering into the stalk
      second:
        de: pfeilförmig, jung oft noch ungelappt
        en: arrow-shaped, often unlobed when young
- species: [Allium ursinum, Colchicum autumnale]
  is_dangerous: true
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: einzeln, deutlich gestielt
        en: separate, clearly stalked
      second:
        de: ungestielt, zu mehreren ineinander
        en: stalkless, several nested together
    - character:
        de: Spreite
        en: Blade
      first:
        de: dünn, unterseits matt, mit Knoblauchgeruch
        en: thin, dull beneath, garlic-scented
      second:
        de: dicklich, beiderseits glänzend, geruchlos
        en: thickish, glossy on both sides, scentless
- species: [Allium ursinum, Convallaria majalis]
  is_dangerous: true
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: jedes mit eigenem Stiel
        en: each on its own stalk
      second:
        de: zu zweit, Stiele ineinandergerollt
        en: paired, stalks rolled together
    - character:
        de: Spreite
        en: Blade
      first:
        de: weich, unterseits matt, mit Knoblauchgeruch
        en: soft, dull beneath, garlic-scented
      second:
        de: fest, unterseits glänzend, geruchlos
        en: firm, glossy beneath, scentless
- species: [Galanthus nivalis, Leucojum vernum]
  differences:
    - character:
        de: Perigonblätter
        en: Tepals
      first:
        de: drei lange, drei kurze
        en: three long, three short
      second:
        de: sechs gleich lange
        en: six of equal length
    - character:
        de: Blätter
        en: Leaves
      first:
        de: blaugrün
        en: blue-green
      second:
        de: glänzend dunkelgrün
        en: glossy dark green
- species: [Narcissus poeticus aggr., Narcissus pseudonarcissus]
  differences:
    - character:
        de: Nebenkrone
        en: Corona
      first:
        de: kurze, rot gesäumte Schüssel
        en: short, red-rimmed bowl
      second:
        de: lange gelbe Trompete
        en: long yellow trumpet
