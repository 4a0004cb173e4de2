scientific_name: Homogyne
family: Asteraceae
common_names:
  de: Alpenlattiche
  en: Purple colt's-foots
intro:
  de: >-
    Nur drei Arten umfasst diese auf europäische Gebirge beschränkte Gattung. Die kleinen, wintergrünen
    Stauden sind mit Huflattich und Pestwurz verwandt und haben mit dem Lattich nichts zu tun;
    Milchsaft fehlt ihnen.
  en: >-
    This genus, confined to the European mountains, has only three species. The small, wintergreen
    perennials are related to Colt's-foot and the butterburs, but carry their leaves and their
    flowers at the same time.
features:
  - organ: leaf
    de: Blätter grundständig, klein, nierenförmig, ledrig
    en: Leaves basal, small, kidney-shaped, leathery
  - organ: flower
    de: Meist ein rötlicher Kopf ohne Zungen, Hülle einreihig
    en: Usually one reddish rayless head, bracts in one row
