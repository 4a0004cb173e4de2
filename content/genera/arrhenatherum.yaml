scientific_name: Arrhenatherum
family: Poaceae
common_names:
  de: Glatthafer
  en: False oat-grasses
intro:
  de: >-
    Hohe, ausdauernde Horstgräser mit Schwerpunkt im Mittelmeergebiet. Bei uns wächst nur eine
    Art, die den Fettwiesen der Tieflagen ihr Gepräge gibt; eine Unterart hat perlschnurartig
    verdickte Halmbasen.
  en: >-
    Tall, perennial tufted grasses centred on the Mediterranean. Only one species grows here,
    giving lowland hay meadows their character; one subspecies has culm bases swollen like a string
    of beads.
features:
  - organ: flower
    de: Ährchen zweiblütig, untere Blüte männlich
    en: Spikelets two-flowered, the lower floret male
  - organ: flower
    de: Meist nur eine lange, gekniete Granne je Ährchen
    en: Usually only one long, bent awn per spikelet
