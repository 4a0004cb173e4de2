scientific_name: Vicia
family: Fabaceae
common_names:
  de: Wicke
  en: Vetches
intro:
  de: >-
    Die meisten Wicken klettern mit Blattranken in Wiesen, Äckern und Säumen. Entscheidend beim
    Bestimmen ist, ob der Blütenstand lang gestielt ist oder fast sitzt. Die kleinblütigen Arten
    werden neuerdings als Ervum und Ervilia abgetrennt.
  en: >-
    Most vetches climb by leaf tendrils in meadows, fields and fringes. The deciding question
    is whether the inflorescence is long-stalked or almost sessile. The small-flowered species
    have lately been split off as Ervum and Ervilia.
features:
  - organ: leaf
    de: Meist viele Fiederpaare und eine Endranke
    en: Usually many leaflet pairs and a terminal tendril
  - organ: stem
    de: Stängel nie geflügelt
    en: Stem never winged
  - organ: flower
    de: Staubfadenröhre schief abgeschnitten
    en: Stamen tube cut off obliquely
