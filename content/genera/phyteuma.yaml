scientific_name: Phyteuma
family: Campanulaceae
common_names:
  de: Teufelskrallen
  en: Rampions
intro:
  de: >-
    Rund zwei Dutzend rein europäische Stauden mit Schwerpunkt in den Alpen, in der Schweiz Rapunzeln
    genannt. Man teilt sie in Arten mit kugeligen Köpfen und solche mit länglichen Ähren ein.
  en: >-
    About two dozen exclusively European perennials, centred on the Alps, many of them with thickened
    roots. They fall into species with globular heads and species with elongated spikes.
features:
  - organ: flower
    de: Blüten sitzend, in Köpfen oder dichten Ähren
    en: Flowers sessile, in heads or dense spikes
  - organ: flower
    de: Bandförmige Kronzipfel anfangs an der Spitze verbunden
    en: Ribbon-like corolla lobes at first joined at the tip
