scientific_name: Ophrys
family: Orchidaceae
common_names:
  de: Ragwurzen
  en: Bee orchids
intro:
  de: >-
    Vorwiegend mediterrane Knollenorchideen, deren Blüten Insektenweibchen in Duft, Form und Behaarung
    nachahmen. Jede Art lockt Männchen bestimmter Bienen oder Wespen an. Bei uns wachsen wenige
    Arten in Kalkmagerrasen.
  en: >-
    Mainly Mediterranean tuberous orchids whose flowers imitate female insects in scent, shape
    and hairiness. Each species attracts the males of particular bees or wasps. A few grow here
    in poor limestone grassland.
features:
  - organ: flower
    de: Lippe samtig, insektenähnlich, mit kahlem Mal
    en: Lip velvety, insect-like, with a smooth patch
  - organ: flower
    de: Wenige spornlose Blüten in lockerer Ähre
    en: Few spurless flowers in a loose spike
