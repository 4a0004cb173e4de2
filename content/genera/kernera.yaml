scientific_name: Kernera
family: Brassicaceae
common_names:
  de: Kugelschötchen
  en: Kerneras
intro:
  de: >-
    Eine auf die Gebirge Mittel- und Südeuropas beschränkte Gattung mit einer einzigen verbreiteten
    Art. Sie lebt in Kalkfelsspalten und wurde früher zu den Löffelkräutern gerechnet.
  en: >-
    A genus confined to the mountains of central and southern Europe, with just one widespread
    species. It lives in limestone crevices and was formerly counted among the scurvygrasses.
features:
  - organ: fruit
    de: Fast kugeliges, kahles Schötchen
    en: Almost spherical, hairless fruit
  - organ: flower
    de: Blüten weiß, längere Staubfäden knieförmig gebogen
    en: Flowers white, the longer filaments sharply bent
