scientific_name: Scabiosa
family: Caprifoliaceae
common_names:
  de: Skabiosen
  en: Scabiouses
intro:
  de: >-
    Kräuter trockener Rasen, am artenreichsten im Mittelmeergebiet. Von den sehr ähnlichen Witwenblumen
    trennt man sie, indem man eine Einzelblüte herauszupft und die Kronzipfel zählt. Auch die
    Fruchtköpfchen sind kennzeichnend.
  en: >-
    Herbs of dry grassland, richest in species round the Mediterranean. To separate them from
    the very similar Knautia, pull out one flower and count the corolla lobes. The fruiting heads
    are also distinctive.
features:
  - organ: flower
    de: Krone fünfzipflig, Randblüten strahlend, Spreublätter vorhanden
    en: Corolla five-lobed, outer flowers radiating, scales present
  - organ: fruit
    de: Früchte mit häutigem Außenkelchsaum und fünf Borsten
    en: Fruits with a membranous epicalyx collar and five bristles
