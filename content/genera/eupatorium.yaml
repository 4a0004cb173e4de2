scientific_name: Eupatorium
family: Asteraceae
common_names:
  de: Wasserdoste
  en: Hemp-agrimonies
intro:
  de: >-
    Hohe Stauden Nordamerikas und Ostasiens mit nur einer europäischen Art. Ihre späten, nektarreichen
    Blütenschirme ziehen viele Falter an. Der Name erinnert an Mithridates Eupator, einen König
    von Pontos.
  en: >-
    Tall perennials of North America and East Asia with just one European species. Their late,
    nectar-rich flower clusters attract many butterflies. The name commemorates Mithridates Eupator,
    a king of Pontus.
features:
  - organ: leaf
    de: Blätter gegenständig, bei uns handförmig geteilt
    en: Leaves opposite, palmately divided in our species
  - organ: flower
    de: Wenigblütige Köpfchen ohne Zungen, Griffel weit vorragend
    en: Few-flowered rayless heads, styles far protruding
