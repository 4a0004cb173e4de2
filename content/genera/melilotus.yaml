scientific_name: Melilotus
family: Fabaceae
common_names:
  de: Steinklee
  en: Melilots
intro:
  de: >-
    Die hochwüchsigen, meist zweijährigen Pioniere besiedeln Schotter, Wegränder und Brachen.
    Getrocknet duften sie nach Cumarin. Ihre kleinen Blüten liefern viel Nektar, weshalb die Gattung
    in der Schweiz Honigklee heißt.
  en: >-
    These tall, mostly biennial pioneers colonise gravel, waysides and waste ground. When dried
    they smell of coumarin. Their small flowers yield much nectar, and in Switzerland the genus
    is called honey clover.
features:
  - organ: flower
    de: Kleine, hängende Blüten in langen, schmalen Trauben
    en: Small, hanging flowers in long, narrow racemes
  - organ: leaf
    de: Blätter dreizählig und gezähnt
    en: Leaves trifoliate and toothed
  - organ: fruit
    de: Kurze, eiförmige, runzelige Hülse
    en: Short, ovoid, wrinkled pod
