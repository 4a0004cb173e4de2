scientific_name: Galinsoga
family: Asteraceae
common_names:
  de: Franzosenkräuter
  en: Gallant soldiers
intro:
  de: >-
    Frostempfindliche Einjährige aus Mittel- und Südamerika, auch Knopfkräuter genannt. Zwei Arten
    entkamen botanischen Gärten und wurden weltweit zu Unkräutern. Sie unterscheiden sich in der
    Behaarung und in der Form der Spreublätter.
  en: >-
    Frost-tender annuals from Central and South America. Two species escaped from botanic gardens
    and became weeds the world over. They differ in hairiness and in the shape of their receptacle
    scales.
features:
  - organ: flower
    de: Erbsengroße Köpfchen mit etwa fünf kurzen weißen Zungen
    en: Pea-sized heads with about five short white rays
  - organ: leaf
    de: Blätter gegenständig, eiförmig, gestielt
    en: Leaves opposite, ovate, stalked
