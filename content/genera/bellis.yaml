scientific_name: Bellis
family: Asteraceae
common_names:
  de: Gänseblümchen
  en: Daisies
intro:
  de: >-
    Etwa ein Dutzend kleiner Kräuter, überwiegend aus dem Mittelmeergebiet. Nur eine Art ist bei
    uns heimisch und mit dem Rasen um die Welt gereist. Der Name wird vom lateinischen bellus,
    hübsch, abgeleitet.
  en: >-
    About a dozen small herbs, mostly from the Mediterranean region. Only one is native here,
    and it has travelled round the world with the lawn. The name is traced to Latin bellus, pretty.
features:
  - organ: habit
    de: Rosette mit einköpfigen, blattlosen Schäften
    en: Rosette with one-headed, leafless scapes
  - organ: flower
    de: Köpfchenboden kegelförmig, Hüllblätter zweireihig
    en: Receptacle conical, bracts in two rows
  - organ: fruit
    de: Pappus fehlt
    en: Pappus absent
