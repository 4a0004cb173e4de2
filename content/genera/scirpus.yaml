scientific_name: Scirpus
family: Cyperaceae
common_names:
  de: Simsen
  en: Club-rushes
intro:
  de: >-
    Früher ein Sammelbecken für viele zwitterblütige Sauergräser, umfasst die Gattung heute nur
    noch hohe, beblätterte Sumpfpflanzen mit reich verzweigtem Blütenstand. Teich-, Sumpf- und
    Haarsimsen wurden abgetrennt.
  en: >-
    Once a catch-all for many sedge relatives with bisexual flowers, the genus now holds only
    tall, leafy marsh plants with a much-branched inflorescence. Schoenoplectus, Eleocharis and
    Trichophorum have been split off.
features:
  - organ: flower
    de: Viele kleine Ährchen in ausladender Spirre
    en: Many small spikelets in a spreading inflorescence
  - organ: stem
    de: Stängel dreikantig, mit breiten Blättern und Hüllblättern
    en: Stem triangular, with broad leaves and bracts
