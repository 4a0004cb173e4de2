scientific_name: Ericaceae
synonyms: []
common_names:
  de: Heidekrautgewächse
  en: Heath family
intro:
  de: >-
    Dank besonderer Wurzelpilze beherrschen diese Zwergsträucher nährstoffarme, meist saure Böden
    in Heiden, Mooren, Nadelwäldern und über der Waldgrenze. Ihre derben, oft eingerollten Blätter
    leben lange und sparen so Nährstoffe. Der Pollen rieselt aus Poren der Staubbeutel auf besuchende
    Hummeln. Heute zählen auch Krähenbeeren (Empetraceae), Wintergrün (Pyrolaceae) und Fichtenspargel
    (Monotropaceae) zur Familie.
  en: >-
    Thanks to special root fungi, these dwarf shrubs dominate infertile, mostly acid soils in
    heaths, bogs and conifer woods and above the treeline. Their tough, often rolled leaves are
    long-lived and so conserve nutrients. Pollen trickles from pores in the anthers on to visiting
    bumblebees. Crowberries (Empetraceae), wintergreens (Pyrolaceae) and Yellow Bird's-nest (Monotropaceae)
    now belong to the family too.
features:
  - organ: habit
    de: Meist Zwergsträucher saurer Böden
    en: Mostly dwarf shrubs of acid soil
  - organ: leaf
    de: Blätter ungeteilt, oft immergrün, ledrig oder nadelförmig
    en: Leaves undivided, often evergreen, leathery or needle-like
  - organ: flower
    de: Meist krug- oder glockenförmig verwachsen, vier- bis fünfzählig
    en: Usually fused into an urn or bell, four- or five-parted
  - organ: flower
    de: Meist acht oder zehn Staubblätter, mit Poren öffnend
    en: Usually eight or ten stamens, opening by pores
