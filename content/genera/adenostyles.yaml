scientific_name: Adenostyles
family: Asteraceae
common_names:
  de: Alpendoste
  en: Adenostyles
intro:
  de: >-
    Eine kleine Gattung großblättriger Stauden der europäischen Gebirge. Die Blätter erinnern
    an Pestwurz, doch die rosa Blütenstände erscheinen erst im Sommer auf hohen, beblätterten
    Stängeln. Der Name bedeutet Drüsengriffel.
  en: >-
    A small genus of large-leaved perennials of the European mountains. The leaves recall butterbur,
    but the pink flower clusters appear only in summer, on tall, leafy stems. The name means glandular
    style.
features:
  - organ: flower
    de: Schmale, wenigblütige rosa Köpfchen ohne Zungen
    en: Narrow, few-flowered pink heads without rays
  - organ: leaf
    de: Blätter wechselständig, groß, herz- bis nierenförmig
    en: Leaves alternate, large, heart- to kidney-shaped
