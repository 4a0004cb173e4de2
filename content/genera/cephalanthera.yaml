scientific_name: Cephalanthera
family: Orchidaceae
common_names:
  de: Waldvöglein
  en: Cephalanthera helleborines
intro:
  de: >-
    Rhizomorchideen lichter Wälder auf Kalk, bei uns mit zwei weiß und einer rosa blühenden Art.
    Geöffnete Blüten erinnern an einen fliegenden Vogel. Nektar bieten sie nicht; gelbliche Lippenleisten
    täuschen Pollen vor.
  en: >-
    Rhizomatous orchids of open woods on limestone, with two white-flowered species here and one
    pink. Open flowers suggest a bird in flight. They offer no nectar, and yellowish ridges on
    the lip imitate pollen.
features:
  - organ: flower
    de: Blüten aufrecht, sitzend, Perigon zusammenneigend
    en: Flowers upright, stalkless, tepals converging
  - organ: flower
    de: Lippe zweigliedrig, mit Längsleisten, ohne Sporn
    en: Lip in two parts, ridged lengthways, without a spur
