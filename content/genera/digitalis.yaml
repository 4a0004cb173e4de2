scientific_name: Digitalis
family: Plantaginaceae
common_names:
  de: Fingerhüte
  en: Foxgloves
intro:
  de: >-
    Fingerhüte sind hohe Rosettenpflanzen der Waldlichtungen, die alle lebensgefährliche Herzglykoside
    enthalten. In Mitteleuropa wachsen eine rote und zwei gelbe Arten. Ihre Trauben blühen von
    unten nach oben auf und werden von Hummeln bestäubt.
  en: >-
    Foxgloves are tall rosette plants of woodland clearings, all containing life-threatening cardiac
    glycosides. Central Europe has one purple and two yellow species. Their racemes open from
    the bottom upwards and are pollinated by bumblebees.
features:
  - organ: flower
    de: Blüten hängende, ungespornte Röhrenglocken mit schiefem Saum
    en: Flowers hanging, unspurred tubular bells with an oblique rim
  - organ: habit
    de: Lange, einseitswendige Traube über wechselständigen Blättern
    en: Long, one-sided raceme above alternate leaves
