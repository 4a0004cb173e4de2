id: 266
scientific_name: Equisetum sylvaticum
author: L.
synonyms: []
common_names:
  de: Wald-Schachtelhalm
  de_ch: Wald-Schachtelhalm
  en: Wood Horsetail
levels: [L3, SILVER]
height_cm: [15, 60]
flowering_months: [4, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Gilt als giftig für das Vieh.
  en: Considered poisonous to livestock.
key_features:
  - organ: habit
    de: Äste nochmals verzweigt, fein, bogig überhängend
    en: Branches branched again, fine, gracefully drooping
  - organ: leaf
    de: Scheidenzähne zu wenigen rotbraunen Lappen verwachsen
    en: Sheath teeth fused into a few red-brown lobes
morphology:
  de: >-
    Die hellgrünen Triebe tragen etagenartige Quirle haarfeiner, überhängender Äste, die ihrerseits
    quirlig verzweigt sind. An den bauchigen Scheiden sind die Zähne zu drei bis fünf häutigen,
    rotbraunen Lappen verbunden. Die Ährentriebe erscheinen zunächst bleich und astlos, ergrünen
    aber nach der Sporenreife und bilden dann ebenfalls Äste.
  en: >-
    The light green shoots carry tiered whorls of hair-fine, drooping branches, which are themselves
    branched in whorls. On the inflated sheaths the teeth are united into three to five papery,
    red-brown lobes. Cone-bearing shoots are pale and unbranched at first, but turn green and
    grow branches after shedding their spores.
facts:
  de: >-
    Kein anderer heimischer Schachtelhalm verzweigt seine Äste so regelmäßig; Bestände wirken
    wie ein Wald winziger Lärchen. Er zeigt saure, vernässte Stellen in Fichten- und Tannenwäldern
    an.
  en: >-
    No other native horsetail divides its branches so regularly, and a stand looks like a forest
    of tiny larches. It indicates acid, waterlogged spots in spruce and fir woods.
traits:
  plant_group: [horsetail]
  growth_form: [upright]
  leaf_arrangement: [whorled]
  leaf_persistence: [deciduous]
  horsetail_branches: [branched]
  horsetail_cone: [pale_shoot]
  habitat: [forest]
  altitude: [montane, subalpine]
  soil_moisture: [damp, wet]
  soil_reaction: [acidic]
  light: [shade, half_shade]
