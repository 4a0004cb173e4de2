scientific_name: Maianthemum
family: Asparagaceae
common_names:
  de: Schattenblumen
  en: May lilies
intro:
  de: >-
    Waldstauden mit kriechendem Rhizom, die in Ostasien und Amerika artenreich sind. Europa besitzt
    nur eine kleine, giftige Art bodensaurer Wälder. Der wissenschaftliche Name bedeutet Maiblume.
  en: >-
    Woodland perennials with a creeping rhizome that are diverse in eastern Asia and the Americas.
    Europe has just one small, poisonous species of acid woods. The scientific name means May
    flower.
features:
  - organ: flower
    de: Kleine, bei uns vierzählige Blüten in endständiger Traube
    en: Small flowers, four-parted here, in a terminal raceme
  - organ: leaf
    de: Herzförmige, gestielte Stängelblätter
    en: Heart-shaped, stalked stem leaves
