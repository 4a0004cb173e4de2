scientific_name: Calluna
family: Ericaceae
common_names:
  de: Besenheide
  en: Heather
intro:
  de: >-
    Die Gattung hat nur eine Art, die aber von der Atlantikküste bis über die Waldgrenze ganze
    Landschaften färbt. Im Handel wird sie oft Erika genannt, obwohl echte Erica-Arten Nadelblätter
    und einen kurzen Kelch haben.
  en: >-
    The genus has only one species, but that one colours whole landscapes from the Atlantic coast
    to above the treeline. Florists often sell it as erica, although true Erica species have needle
    leaves and a short calyx.
features:
  - organ: leaf
    de: Winzige, gegenständige, anliegende Schuppenblätter
    en: Minute, opposite, appressed scale leaves
  - organ: flower
    de: Kelch kronartig gefärbt, die tief geteilte Krone überragend
    en: Calyx coloured like petals, exceeding the deeply divided corolla
